import { mayLocate } from '@device/locationAccess';
import { createStore } from '@store/index';
import { askForLocation, followRider } from '@store/rider/followRider';

jest.mock('@device/locationAccess', () => ({
  mayLocate: jest.fn(),
  locator: {},
}));

const launch = async () => {
  const { store, persistor } = createStore();
  await new Promise<void>((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve())
  );
  return store;
};

test("Android's permission dialog, which sends the app to the background, is not shown twice and is still answered", async () => {
  const asks = jest.mocked(mayLocate).mockResolvedValue(false);
  const store = await launch();

  store.dispatch(followRider())();
  const stop = store.dispatch(followRider());
  expect(asks.mock.calls).toEqual([[true], [false]]);

  const outcome = store.dispatch(askForLocation());
  stop();
  const stopAgain = store.dispatch(followRider());
  await expect(outcome).resolves.toBe('denied');
  stopAgain();
});
