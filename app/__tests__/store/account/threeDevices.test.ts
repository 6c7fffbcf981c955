import { GEAR_LIMIT, listedGear, MINUTE } from '@livewind/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { newRandomId } from '@device/randomId';
import { syncAccount } from '@store/account/syncAccount';
import { clockTicked } from '@store/connection/slice';
import { changeGear } from '@store/gear/changeGear';
import {
  selectGearIsFull,
  selectGearList,
  selectGearRefusals,
  selectUnsentGear,
} from '@store/gear/selectors';
import { createStore, type WindStore } from '@store/index';
import { signIn } from '@store/session/signIn';

import { SLOW_ANSWER, startAccountServer } from '../../doubles/accountServer';
import { resetPhone } from '../../doubles/phone';

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

const step = fc.record({
  device: fc.nat(2),
  deed: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', 'link', 'read'),
  link: fc.constantFrom(undefined, 'down', 'down', 'losesAnswers', 'slow'),
  pick: fc.nat(),
  pause: fc.constantFrom(0, 1, 900, SLOW_ANSWER),
});

const newDevice = async (): Promise<WindStore> => {
  const { store, persistor } = createStore();
  await wait(10);
  persistor.pause();
  await AsyncStorage.clear();
  await store.dispatch(signIn({ provider: 'google', identityToken: 'rider' }));
  return store;
};

const kiteOf = (pick: number) =>
  ({ kind: 'kite', size: 1 + (pick % 300), unit: 'm2', label: '' }) as const;

it('three devices with random offline edits converge, never pass 15, and lose no add unsaid', async () => {
  let refusalsSeen = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 20, maxLength: 60, size: 'max' }),
      fc.tuple(...[0, 1, 2].map(() => fc.integer({ min: -2000, max: 2000 }))),
      async (steps, clockErrors) => {
        await resetPhone();
        const server = startAccountServer();
        const devices = [
          await newDevice(),
          await newDevice(),
          await newDevice(),
        ];
        const listOn = (store: WindStore) => selectGearList(store.getState());
        const listOnServer = () =>
          listedGear(server.accounts.get('rider')?.gear ?? []);
        const undeleted = new Set<string>();
        for (let size = 0; size < 9; size++)
          devices[0].dispatch(changeGear(newRandomId(), kiteOf(size)));

        for (const { device, deed, link, pick, pause } of steps) {
          const store = devices[device];
          store.dispatch(clockTicked(Date.now() + clockErrors[device]));
          const picked = listOn(store)[pick % listOn(store).length]?.id;
          if (deed === 'link') server.links.set(`token-${device + 1}`, link);
          if (deed === 'read') void store.dispatch(syncAccount({ gear: true }));
          if (deed === 'add' && !selectGearIsFull(store.getState())) {
            const id = newRandomId();
            undeleted.add(id);
            store.dispatch(changeGear(id, kiteOf(pick)));
          }
          if (deed === 'edit' && picked)
            store.dispatch(changeGear(picked, kiteOf(pick)));
          if (deed === 'delete' && picked) {
            undeleted.delete(picked);
            store.dispatch(changeGear(picked, null));
          }
          await wait(pause);
          for (const list of [listOnServer(), ...devices.map(listOn)])
            expect(list.length).toBeLessThanOrEqual(GEAR_LIMIT);
        }

        server.links.clear();
        await wait(MINUTE);
        for (const store of [...devices, ...devices])
          await store.dispatch(syncAccount({ gear: true }));

        const refused = devices.flatMap((store) =>
          selectGearRefusals(store.getState()).map(({ item }) => item)
        );
        refusalsSeen += refused.length;
        for (const store of devices) {
          expect(listOn(store)).toEqual(listOnServer());
          expect(selectUnsentGear(store.getState())).toEqual([]);
        }
        expect([...listOnServer(), ...refused].map(({ id }) => id)).toEqual(
          expect.arrayContaining([...undeleted])
        );
      }
    ),
    { seed: 15, numRuns: 40 }
  );
  expect(refusalsSeen).toBeGreaterThan(0);
});
