import { type Handover, HOUR, MINUTE, SECOND } from '@livewind/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';

import { FACE } from '@assets/watchTheme';

import { launchWatch } from '../../src/watch/launchWatch';
import { KASTRUP, NOON, SKAGEN, stationAt, VEDBAEK } from '../doubles/coast';
import { secrets } from '../doubles/keychain';
import { moveAppTo, pass, resetPhone } from '../doubles/phone';
import { handoverItem, stored } from '../doubles/watchLinks';
import { startWatchServer } from '../doubles/watchServer';

const kite = (size: number) =>
  ({
    id: `00000000-0000-4000-8000-${String(size).padStart(12, '0')}`,
    kind: 'kite',
    size,
    unit: 'm2',
    label: '',
    updatedAt: new Date(NOON).toISOString(),
    deleted: false,
  }) as const;
const near = ({ id }: { id: string }) => ({ id, distanceKm: 3, far: false });
const OLD_KASTRUP = stationAt('Kastrup', 55.61, 12.64, 18, 45);

let server: ReturnType<typeof startWatchServer>;
let issuedAt = 0;

const handOver = async (fields: Partial<Handover> = {}) => {
  const handover: Handover = {
    issuedAt: ++issuedAt,
    server: 'https://wind.test',
    token: 'token-a',
    unit: 'kt',
    demo: false,
    stations: [KASTRUP, VEDBAEK].map(near),
    ...fields,
  };
  await act(() => handoverItem.put(JSON.stringify(handover)));
  await pass(0);
};

const open = async () => {
  const Root = launchWatch();
  render(<Root />);
  await pass(0);
  fireEvent(screen.getByTestId('watch-pager'), 'layout', {
    nativeEvent: { layout: { width: 192, height: 192 } },
  });
  await pass(0);
};

/** Lets the last save finish first. */
const close = async () => {
  screen.unmount();
  await pass(100);
};

const pair = async (fields?: Partial<Handover>) => {
  await handOver(fields);
  await open();
};

const wind = () => screen.getByTestId('wind-page');
const gear = () => screen.getByTestId('gear-page');
const isLive = () => screen.queryByTestId('glance-live') !== null;
const keptSecrets = () => [...secrets.values()].join();

beforeEach(async () => {
  await resetPhone();
  stored.handovers = [];
  server = startWatchServer();
  server.gearByToken = { 'token-a': [kite(9)], 'token-b': [kite(12)] };
});
afterEach(() => pass(100));

describe('the wind page', () => {
  it('asks for the phone app until there is a hand-over', async () => {
    await open();
    expect(screen.getAllByText('Open Live Wind on your phone')).toHaveLength(2);
    expect(server.asked).toEqual([]);

    await handOver({ unit: 'km/h' });

    expect(wind()).toHaveTextContent(/^Kastrup33 km\/hgusts 435 min ago/);
    expect(
      screen.getByLabelText(
        /^Kastrup, 33 kilometres.*from the west, 5 min ago$/
      )
    ).toBeVisible();
    expect(server.asked).toEqual([
      'https://wind.test/stations/dmi-kastrup',
      'https://wind.test/me/gear',
    ]);
  });

  it('skips a stale and an unknown station, and says that the live one is far', async () => {
    server.stations = [OLD_KASTRUP, SKAGEN];
    await pair({
      stations: [
        ...[KASTRUP, VEDBAEK].map(near),
        { id: SKAGEN.id, distanceKm: 266, far: true },
      ],
    });
    expect(wind()).toHaveTextContent(/^Skagen266 km away27 kt/);
    expect(isLive()).toBe(true);
  });

  it('shows the first station when none is live, with its age in red', async () => {
    server.stations = [OLD_KASTRUP, stationAt('Vedbaek', 55, 12, 9, 31)];
    await pair();
    expect(wind()).toHaveTextContent(/^Kastrup/);
    expect(screen.getByText('45 min · stale')).toHaveStyle({
      color: FACE.warning,
    });
    expect(isLive()).toBe(false);
  });

  it.each([[[]], [[near({ id: 'gone' })]]])(
    'sends the rider to the phone with the stations %j',
    async (stations) => {
      await pair({ stations });
      expect(wind()).toHaveTextContent(/^Pin a spot or allow location/);
    }
  );

  it("goes by the server's clock", async () => {
    jest.setSystemTime(NOON - HOUR);
    server.clockLead = HOUR + 26 * MINUTE;
    await pair();
    expect(screen.getByText('31 min · stale')).toBeVisible();
  });

  it('turns grey after two minutes with no answer, goes on ageing, and recovers', async () => {
    await pair();
    server.reachable = false;
    await pass(2 * MINUTE);
    expect(isLive()).toBe(true);
    await pass(SECOND);
    expect(isLive()).toBe(false);
    expect(screen.getByText('7 min · offline')).toBeVisible();

    server.reachable = true;
    await pass(30 * SECOND);
    expect(isLive()).toBe(true);
  });

  it('is grey and asks nothing while out of view, and wakes grey', async () => {
    await pair();
    await moveAppTo('background');
    server.asked = [];
    await pass(2 * HOUR);
    expect([isLive(), server.asked]).toEqual([false, []]);

    server.delay = 5 * SECOND;
    await moveAppTo('active');
    expect(screen.getByText('2 h · stale')).toBeVisible();
    expect(isLive()).toBe(false);
  });

  it('keeps its last answer and its gear for a launch with no connection', async () => {
    await pair();
    await close();
    jest.setSystemTime(NOON + 10 * MINUTE);
    server.reachable = false;
    await open();
    expect(wind()).toHaveTextContent(/^Kastrup18 kt.*15 min · offline/);
    expect(isLive()).toBe(false);
    expect(gear()).toHaveTextContent(/Kite 9 m²/);
  });

  it('is grey, and no younger, once the clock has moved back', async () => {
    await pair();
    jest.setSystemTime(NOON - HOUR);
    await pass(SECOND);
    expect(screen.getByText('5 min ago')).toBeVisible();
    expect(isLive()).toBe(false);
  });

  it.each([
    { stations: [near(SKAGEN)] },
    { server: 'https://other.test' },
    { demo: true },
  ])('drops its answer on being handed %j', async (change) => {
    await pair();
    server.reachable = false;
    await handOver(change);
    expect(wind()).toHaveTextContent(/No connection/);
  });

  it('marks made-up wind, even when the phone took the server for real', async () => {
    server.demo = true;
    await pair();
    for (const page of [wind(), gear()])
      expect(within(page).getByText('Demo data')).toBeVisible();
  });

  it('follows the newest of two phones', async () => {
    await handOver();
    const [older] = stored.handovers;
    await handOver({ stations: [near(SKAGEN)] });
    stored.handovers = [older, ...stored.handovers, older];
    await open();
    expect(wind()).toHaveTextContent(/^Skagen/);
  });
});

describe('the gear page', () => {
  it('shows a new size at the next poll, in order and without the deleted', async () => {
    await pair();
    server.gearByToken['token-a'] = [
      kite(9),
      { ...kite(7), deleted: true },
      { ...kite(5), label: 'Storm' },
    ];
    await pass(30 * SECOND);
    expect(gear()).toHaveTextContent(/GearKite 5 m²StormKite 9 m²$/);
  });

  it('keeps the token in the keychain alone, and sends it only for the gear', async () => {
    await pair();
    await pass(100);
    const saved = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(saved)).toContain('Kastrup');
    expect(JSON.stringify(saved)).not.toContain('token-a');
    expect(keptSecrets()).toContain('token-a');
    expect(server.tokensSeen).toEqual(['token-a']);
  });

  it('learns of a sign-out that came while it was closed, and still shows wind', async () => {
    await pair();
    await close();
    await pair({ token: undefined });
    expect(gear()).toHaveTextContent(/Sign in on your phone$/);
    expect(keptSecrets()).not.toMatch(/token-a|kite/);
    expect(isLive()).toBe(true);
  });

  it.each([{ token: 'token-b' }, { server: 'https://other.test' }])(
    'clears the list at once on being handed %j',
    async (change) => {
      await pair();
      server.delay = SECOND;
      await handOver(change);
      expect(gear()).toHaveTextContent(/Loading…$/);
      expect(keptSecrets()).not.toContain('kite');
    }
  );

  it.each([
    ['list', [kite(9)]],
    ['401', undefined],
  ])(
    'drops late wind and a late %s for an earlier account',
    async (_, items) => {
      server.gearByToken['token-a'] = items;
      server.delay = 5 * SECOND;
      await pair();
      server.delay = 0;
      await handOver({ token: 'token-b', stations: [near(SKAGEN)] });
      await pass(6 * SECOND);
      expect(gear()).toHaveTextContent(/GearKite 12 m²$/);
      expect(wind()).toHaveTextContent(/^Skagen/);
    }
  );

  it('gives up the token and the list at a 401, also for the next launch', async () => {
    await pair();
    server.gearByToken['token-a'] = undefined;
    await pass(30 * SECOND);
    expect(gear()).toHaveTextContent(/Sign in on your phone$/);
    expect(keptSecrets()).not.toMatch(/token-a|kite/);

    server.tokensSeen = [];
    await pass(30 * SECOND);
    await close();
    await open();
    expect(server.tokensSeen).toEqual([]);

    await handOver({ token: 'token-b' });
    expect(gear()).toHaveTextContent(/Kite 12 m²/);
  });

  it('sends no token over plain HTTP in a release build', async () => {
    await open();
    const release = jest.replaceProperty(
      globalThis as never as { __DEV__: boolean },
      '__DEV__',
      false
    );
    await handOver({ server: 'http://wind.test' });
    release.restore();
    expect(server.asked).toEqual(['http://wind.test/stations/dmi-kastrup']);
    expect(keptSecrets()).not.toContain('token-a');
  });
});
