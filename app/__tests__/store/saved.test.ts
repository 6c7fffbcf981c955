import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { z } from 'zod';

import { unitChosen } from '@store/preferences/slice';
import { homeChanged } from '@store/account/profile';
import { savedAs } from '@store/saved';

import { KASTRUP, VEDBAEK } from '../doubles/coast';
import { pass, resetPhone } from '../doubles/phone';
import { runStore } from '../doubles/runStore';
import { startWindServer } from '../doubles/windServer';

beforeEach(resetPhone);

it.each([
  ['cut short', '{"byId":"{\\"dmi-'],
  ['of the wrong shape', JSON.stringify({ byId: '7', latest: '[null]' })],
  ['null', 'null'],
])(
  "starts when the saved stations are %s, and keeps the rider's choices",
  async (_, damaged) => {
    // redux-persist logs what it cannot read.
    jest.spyOn(console, 'log').mockImplementation(() => {});
    startWindServer();
    const before = await runStore();
    before.store.dispatch(unitChosen('m/s'));
    before.store.dispatch(homeChanged(VEDBAEK.id));
    await before.quit();
    await AsyncStorage.setItem('persist:stations', damaged);

    const app = await runStore();
    expect(app.persistor.getState().bootstrapped).toBe(true);
    expect(app.standing(KASTRUP).live).toBe(true);
    expect(app.store.getState()).toMatchObject({
      preferences: { unit: 'm/s' },
      account: { profile: { homeStationId: VEDBAEK.id } },
    });
  }
);

it('brings a slice saved in an older format up to date', async () => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  await AsyncStorage.setItem(
    'persist:spot',
    JSON.stringify({ name: '"Leucate"', _persist: '{"version":1}' })
  );
  const store = configureStore({
    reducer: savedAs('spot', (state = { names: [] }) => state, {
      schema: z.object({ names: z.array(z.string()) }),
      migrations: {
        2: (old) => old && { ...old, names: [Reflect.get(old, 'name')] },
      },
    }),
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  persistStore(store);
  await pass(100);
  expect(store.getState()).toMatchObject({ names: ['Leucate'] });
});
