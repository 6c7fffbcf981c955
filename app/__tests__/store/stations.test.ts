import { MINUTE, SECOND } from '@livewind/core';

import { loadHistory } from '@store/history/loadHistory';
import { selectActiveStations } from '@store/stations/selectors';

import { KASTRUP, NOON, readingOf, stationAt, VEDBAEK } from '../doubles/coast';
import { openStreams } from '../doubles/eventStream';
import { pass, resetPhone } from '../doubles/phone';
import { runStore } from '../doubles/runStore';
import { startWindServer, type WindServer } from '../doubles/windServer';

let server: WindServer;

beforeEach(async () => {
  await resetPhone();
  server = startWindServer();
});

it('never lets a late answer replace a newer reading', async () => {
  const app = await runStore();
  server.delay = 5 * SECOND;
  await pass(MINUTE);
  const newer = readingOf(KASTRUP.id, 25, -1);
  openStreams()[0].send('readings', [newer]);
  await pass(5 * SECOND);
  expect(app.store.getState().connection.lastFetchAt).toBe(NOON + MINUTE);
  expect(app.latest(KASTRUP)).toEqual(newer);
});

it('adds an older reading to the history alone, and takes a correction', async () => {
  const app = await runStore();
  await app.store.dispatch(loadHistory(KASTRUP.id));
  const older = readingOf(KASTRUP.id, 9, 15);
  const corrected = {
    ...KASTRUP.latest,
    gustKt: 30,
    receivedAt: new Date(NOON).toISOString(),
  };
  openStreams()[0].send('readings', [corrected, older]);
  expect(app.latest(KASTRUP)).toEqual(corrected);
  expect(app.store.getState().history.cached[0].readings).toEqual([
    older,
    corrected,
  ]);
});

it('fetches the list when the stream names a new station, and lets go of those that left', async () => {
  const app = await runStore();
  const newcomer = stationAt('Gedser', 54.57, 11.94, 14);
  server.stations = [KASTRUP, newcomer];
  openStreams()[0].send('readings', [newcomer.latest]);
  await pass(0);
  expect(
    selectActiveStations(app.store.getState()).map(({ name }) => name)
  ).toEqual(['Kastrup', 'Gedser']);
});

it.each([
  ['a demo to the real server', true, undefined],
  ['the real server to a demo', undefined, true],
] as const)(
  'drops all held wind on a swap from %s',
  async (_, before, after) => {
    server.demo = before;
    const app = await runStore();
    await app.store.dispatch(loadHistory(VEDBAEK.id));
    const latest = readingOf(KASTRUP.id, 3, 20);
    Object.assign(server, { demo: after, stations: [{ ...KASTRUP, latest }] });
    await pass(MINUTE);
    const { stations, history } = app.store.getState();
    expect(stations.latest).toEqual({ [KASTRUP.id]: latest });
    expect(Object.keys(stations.byId)).toEqual([KASTRUP.id]);
    expect(history.cached).toEqual([]);
  }
);
