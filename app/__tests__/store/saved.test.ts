import AsyncStorage from '@react-native-async-storage/async-storage';

import { unitChosen } from '@store/preferences/slice';
import { homeChanged } from '@store/account/profile';

import { KASTRUP, VEDBAEK } from '../doubles/coast';
import { resetPhone } from '../doubles/phone';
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
