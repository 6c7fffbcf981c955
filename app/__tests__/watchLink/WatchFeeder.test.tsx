import {
  appleHandoverSchema,
  handoverSchema,
  MINUTE,
  SECOND,
  shownAge,
  type User,
} from '@livewind/core';
import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { Provider } from 'react-redux';

import { SERVER_URL } from '@config/server';
import { startTranslations } from '@i18n/index';
import { homeChanged } from '@store/account/profile';
import { signedIn, signedOut } from '@store/accountEvents';
import { createStore, type WindStore } from '@store/index';
import { unitChosen } from '@store/preferences/slice';
import { riderFound } from '@store/rider/slice';

import { WatchFeeder } from '../../src/watchLink/WatchFeeder';
import { KASTRUP, NOON, RIDER, SKAGEN, VEDBAEK } from '../doubles/coast';
import { moveAppTo, pass, resetPhone } from '../doubles/phone';
import { runStore } from '../doubles/runStore';
import { handoverItem, stored, watchConnectivity } from '../doubles/watchLinks';
import { startWindServer } from '../doubles/windServer';

const USER: User = {
  id: 'rider',
  provider: 'google',
  email: null,
  createdAt: new Date(NOON).toISOString(),
  homeStationId: null,
};
const onIos = Platform.OS === 'ios';
const send = onIos
  ? watchConnectivity.updateApplicationContext
  : handoverItem.put;

const handed = () => handoverSchema.parse(JSON.parse(stored.handovers[0]));

const mount = (store: WindStore) =>
  render(
    <Provider store={store}>
      <WatchFeeder />
    </Provider>
  );

const feed = async () => {
  const { store } = await runStore();
  store.dispatch(riderFound(RIDER));
  mount(store);
  await pass(0);
  return (action: Parameters<WindStore['dispatch']>[0]) =>
    act(async () => void store.dispatch(action));
};

beforeEach(async () => {
  await resetPhone();
  startTranslations();
  startWindServer();
  stored.handovers = [];
});

it('hands over nothing until the keychain is read', async () => {
  mount(createStore().store);
  expect(send).not.toHaveBeenCalled();
  await pass(100);
  expect(send).toHaveBeenCalledTimes(1);
});

it('hands over the server, the unit and the nearest stations, with no null', async () => {
  await feed();
  expect(handed()).toEqual({
    issuedAt: expect.any(Number),
    server: SERVER_URL,
    unit: 'kt',
    demo: false,
    stations: [
      { id: KASTRUP.id, distanceKm: 3, far: false },
      { id: VEDBAEK.id, distanceKm: 25, far: false },
      { id: SKAGEN.id, distanceKm: 266, far: true },
    ],
  });
  expect(stored.handovers[0]).not.toContain('null');
});

it('renews it at sign-in, a pin, a new unit and sign-out, each time under a new stamp', async () => {
  const dispatch = await feed();
  const stamps = new Set([handed().issuedAt]);
  const handedAfter = async (action: Parameters<typeof dispatch>[0]) => {
    await dispatch(action);
    stamps.add(handed().issuedAt);
    return handed();
  };
  expect(
    await handedAfter(signedIn({ token: 'token-a', user: USER }))
  ).toMatchObject({ token: 'token-a' });
  expect(await handedAfter(homeChanged(SKAGEN.id))).toMatchObject({
    stations: [{ id: SKAGEN.id, far: false }],
  });
  expect(await handedAfter(unitChosen('m/s'))).toMatchObject({ unit: 'm/s' });
  expect(await handedAfter(signedOut())).not.toHaveProperty('token');
  expect(stamps.size).toBe(5);
});

it('leaves it alone as time passes and the rider walks, but not after a drive', async () => {
  const dispatch = await feed();
  await pass(2 * MINUTE);
  await dispatch(riderFound({ ...RIDER, lon: RIDER.lon + 0.0005 }));
  expect(send).toHaveBeenCalledTimes(1);

  await dispatch(riderFound(VEDBAEK));
  expect(handed().stations[0].id).toBe(VEDBAEK.id);
});

if (onIos) {
  const report = (event: string, payload: unknown) =>
    DeviceEventEmitter.emit(`wc:${event}`, payload);

  it('adds the figures and the words that the Apple Watch draws with', async () => {
    await (
      await feed()
    )(unitChosen('m/s'));
    const apple = appleHandoverSchema.parse(JSON.parse(stored.handovers[0]));
    expect(apple).toMatchObject({
      knotsPerUnit: 1.94384,
      pollSeconds: 30,
      offlineAfterSeconds: 120,
      texts: {
        unit: 'm/s',
        gusts: 'gusts #',
        minutesAgo: '# min ago',
        hoursAgo: '# h ago',
        distanceAway: '# km away',
      },
    });
    expect(apple.bands[2]).toEqual({
      fromKt: 15,
      paint: { fill: 0xffdd33, ink: 0x101113 },
    });
    expect(apple.spokenFrom[6]).toBe('from the west');
    const unitAt = (minutes: number) =>
      shownAge({ observedAt: USER.createdAt }, NOON + minutes * MINUTE, 'stale')
        .unit;
    expect([-1, 0].map((step) => unitAt(apple.hoursFromMinute + step))).toEqual(
      ['minutes', 'hours']
    );
  });

  it('sets the context again until the session is active, and when the watch app is installed', async () => {
    await feed();
    report('application-context-error', { error: { code: 7004 } });
    await pass(SECOND);
    expect(send).toHaveBeenCalledTimes(2);

    // No watch is paired.
    report('application-context-error', { error: { code: 7005 } });
    report('installed', false);
    await pass(2 * MINUTE);
    expect(send).toHaveBeenCalledTimes(2);

    report('installed', true);
    expect(send).toHaveBeenCalledTimes(3);

    report('application-context-error', { error: { code: 7004 } });
    screen.unmount();
    await pass(MINUTE);
    expect(send).toHaveBeenCalledTimes(3);
  });
} else {
  it('tries again on return to the app, only if the data layer had refused', async () => {
    handoverItem.put.mockRejectedValueOnce(new Error('API_UNAVAILABLE'));
    await feed();
    expect(stored.handovers).toEqual([]);
    for (const state of [
      'background',
      'active',
      'background',
      'active',
    ] as const)
      await moveAppTo(state);
    expect(send).toHaveBeenCalledTimes(2);
    expect(handed().server).toBe(SERVER_URL);
  });
}
