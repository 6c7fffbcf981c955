import { MINUTE } from '@livewind/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  selectSessionRefused,
  selectSessionToken,
  selectUser,
} from '@store/account/selectors';
import { chooseHome, syncAccount } from '@store/account/syncAccount';
import { changeGear } from '@store/gear/changeGear';
import { selectGearList } from '@store/gear/selectors';
import type { WindState, WindThunk } from '@store/index';
import { signIn } from '@store/session/signIn';
import { deleteAccount, signOut } from '@store/session/signOut';
import { selectHomeStationId, selectTracked } from '@store/tracking/selectors';

import {
  type AccountServer,
  SLOW_ANSWER,
  startAccountServer,
} from '../../doubles/accountServer';
import { SKAGEN, VEDBAEK } from '../../doubles/coast';
import { secrets, setGenericPassword } from '../../doubles/keychain';
import { pass, resetPhone } from '../../doubles/phone';
import { runStore } from '../../doubles/runStore';

const KITE_ID = '00000000-0000-4000-8000-000000000001';
const KITE = { kind: 'kite', size: 9, unit: 'm2', label: 'Storm' } as const;

let server: AccountServer;
beforeEach(async () => {
  await resetPhone();
  server = startAccountServer();
});

const launch = async () => {
  const { store, quit } = await runStore();
  const run = async (thunk: WindThunk<unknown>) => {
    const result = store.dispatch(thunk);
    await pass(10);
    return result;
  };
  return {
    store,
    run,
    quit,
    read: <T>(select: (state: WindState) => T) => select(store.getState()),
    signInAs: (identityToken: string) =>
      run(signIn({ provider: 'google', identityToken })),
  };
};

/** A rider with a pin and a kite, both synced, on token-1. */
const launchSignedIn = async () => {
  const app = await launch();
  await app.signInAs('first');
  await app.run(chooseHome(SKAGEN.id));
  await app.run(changeGear(KITE_ID, KITE));
  return app;
};

const savedState = async () =>
  JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));

it('keeps the token in the keychain alone, and sends it on every call', async () => {
  await (await launchSignedIn()).quit();
  expect(await savedState()).not.toContain('token-1');
  expect(secrets.get('session')).toContain('token-1');

  const app = await launch();
  await pass(MINUTE);
  expect(app.read(selectSessionToken)).toBe('token-1');
  expect(server.tokensOnWindCalls.at(-1)).toBe('Bearer token-1');
});

it('starts signed out after a reinstall, though the keychain has lasted', async () => {
  await (await launchSignedIn()).quit();
  await AsyncStorage.clear();

  expect((await launch()).read(selectSessionToken)).toBeNull();
  expect(secrets.has('session')).toBe(false);
});

it("never uses another user's token with the saved account", async () => {
  await (await launchSignedIn()).quit();
  secrets.set('session', JSON.stringify({ token: 'other', userId: 'second' }));

  const app = await launch();
  expect(app.read(selectSessionToken)).toBeNull();
  expect(app.read(selectUser)).toBeNull();
});

it('stays signed out and says so when the keychain refuses the token', async () => {
  const app = await launch();
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore'));
  expect(await app.signInAs('first')).toBe('notKept');
  expect(app.read(selectUser)).toBeNull();
});

it.each([
  ['signing out', signOut, undefined],
  ['signing out offline', signOut, 'down'],
  ['deleting the account', deleteAccount, undefined],
] as const)('leaves nothing of the user after %s', async (_, leave, link) => {
  const app = await launchSignedIn();
  server.links.set('token-1', link);
  await app.run(leave());
  await pass(MINUTE);

  expect(app.read(selectHomeStationId)).toBeNull();
  expect(await savedState()).not.toMatch(/first|Storm/);
  expect(secrets.has('session')).toBe(false);
  expect(server.tokensOnWindCalls.at(-1)).toBeUndefined();
});

it('keeps the account when the server does not confirm its deletion', async () => {
  const app = await launchSignedIn();
  server.links.set('token-1', 'down');
  expect(await app.run(deleteAccount())).toBe(false);
  expect(app.read(selectGearList)).toHaveLength(1);
});

it("keeps one user's late answer from the next", async () => {
  const app = await launchSignedIn();
  server.links.set('token-1', 'slow');
  void app.store.dispatch(syncAccount({ gear: true }));
  await pass(SLOW_ANSWER + 100);
  void app.store.dispatch(signOut());
  await app.signInAs('second');
  await pass(3 * SLOW_ANSWER);

  expect(app.read(selectUser)?.id).toBe('second');
  expect(app.read(selectGearList)).toEqual([]);
  expect(app.read(selectHomeStationId)).toBeNull();
});

describe('after a 401 with a change unsent', () => {
  const lapse = async () => {
    const app = await launchSignedIn();
    server.sessions.clear();
    await app.run(changeGear(KITE_ID, { ...KITE, size: 12 }));
    expect(app.read(selectSessionRefused)).toBe(true);
    expect(await savedState()).not.toContain('example.org');
    await app.quit();
    return launch();
  };

  it('sends it when the same user returns', async () => {
    await (await lapse()).signInAs('first');
    expect(server.accounts.get('first')?.gear).toMatchObject([{ size: 12 }]);
  });

  it('drops it when another user signs in', async () => {
    const app = await lapse();
    await app.signInAs('second');
    expect(server.accounts.get('second')?.gear).toEqual([]);
    expect(await savedState()).not.toMatch(/first|Storm/);
  });
});

describe('the home spot', () => {
  it('is tracked at once offline, and sent after a relaunch', async () => {
    const before = await launchSignedIn();
    server.links.set('token-1', 'down');
    await before.run(chooseHome(VEDBAEK.id));
    expect(before.read(selectTracked)?.stationId).toBe(VEDBAEK.id);
    await before.quit();

    server.links.clear();
    await launch();
    expect(server.accounts.get('first')?.homeStationId).toBe(VEDBAEK.id);
  });

  it('keeps a newer choice when the answer to an older one arrives', async () => {
    const app = await launchSignedIn();
    server.links.set('token-1', 'slow');
    await app.run(chooseHome(VEDBAEK.id));
    await app.run(chooseHome(null));
    for (let step = 0; step < 4; step++) {
      await pass(SLOW_ANSWER);
      expect(app.read(selectHomeStationId)).toBeNull();
    }
    expect(server.accounts.get('first')?.homeStationId).toBeNull();
  });

  it("goes back to the server's when the station is unknown there", async () => {
    const app = await launchSignedIn();
    await app.run(chooseHome('unknown'));
    expect(app.read(({ account }) => account.profile)).toMatchObject({
      homeStationId: SKAGEN.id,
      homeState: 'refused',
    });
  });
});

it('sends only the edits that are pending', async () => {
  const app = await launchSignedIn();
  await app.run(syncAccount({ gear: true }));
  await app.run(syncAccount({ gear: true }));
  expect(server.gearWrites).toBe(1);
});
