import { FEED_IDS, feedOf, HOUR, MINUTE, WIND_SOURCES } from '@livewind/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { startStandinFeeds } from '../../../standin/src/standinFeeds';
import { connectUpstream } from '../../src/upstream/client';
import { startPolling } from './recordedPolling';

const PATIENCE = { timeout: 20_000, interval: 10 };
const PLACES = [
  {
    id: 'meteofrance-11900001',
    name: 'Étang du Nord',
    lat: 42.9,
    lon: 3.05,
    elevation: 42,
  },
  { id: 'dmi-06900', name: 'Røde Fyr', lat: 56, lon: 8.14, elevation: 3 },
  {
    id: 'arso-POMOL',
    name: 'Črni <pomol> & boja',
    lat: 45.55,
    lon: 13.72,
    elevation: 0,
    cadenceMin: 30,
  },
  { id: 'dhmz-zuti-rt', name: 'Žuti rt', lat: 43.5, lon: 16.4 },
  { id: 'openwindmap-9001', name: 'Plage Nord', lat: 42.94, lon: 3.04 },
];
let feeds, polling, observedAt;

const settled = (ids = FEED_IDS) =>
  vi.waitFor(
    () =>
      ids.forEach((id) =>
        expect(polling.statuses[id].state).not.toBe('starting')
      ),
    PATIENCE
  );
const takenOf = (id) =>
  polling.measurements.filter(({ stationId }) => stationId === id);

beforeEach(async () => {
  observedAt = Math.floor(Date.now() / MINUTE) * MINUTE - 5 * MINUTE;
  const readings = [observedAt - 90 * MINUTE, observedAt].map((at) => ({
    observedAt: at,
    speedKt: 22,
    gustKt: 29,
    directionDeg: 315,
  }));
  feeds = await startStandinFeeds({
    stations: PLACES.map((place) => ({ ...place, readings })),
  });
});

afterEach(async () => {
  await polling.stop();
  await feeds.close();
});

it("reads back the stand-in's stations and wind in all five formats", async () => {
  polling = startPolling(feeds.origin);
  await settled();
  for (const place of PLACES) {
    const isHourly = feedOf(place.id) === 'dhmz';
    expect(polling.stations.get(place.id)).toMatchObject(place);
    expect(takenOf(place.id)[0]).toMatchObject({
      observedAt: isHourly ? Math.floor(observedAt / HOUR) * HOUR : observedAt,
      speedKt: expect.closeTo(22),
      gustKt: isHourly ? null : expect.closeTo(29),
      directionDeg: 315,
    });
  }
});

it.each(['dmi-06900', 'arso-POMOL', 'openwindmap-9001'])(
  'reads back the history of %s',
  async (id) => {
    polling = startPolling(feeds.origin);
    await vi.waitFor(
      () =>
        expect(takenOf(id).map((each) => each.observedAt)).toContain(
          observedAt - 90 * MINUTE
        ),
      PATIENCE
    );
  }
);

describe.each(FEED_IDS)('with %s', (feed) => {
  const others = FEED_IDS.filter((id) => id !== feed);
  const expectOnlyOthers = () => {
    expect(others.map((id) => polling.statuses[id].state)).toEqual(
      Array(4).fill('ok')
    );
    expect([...polling.stations.keys()].map(feedOf).sort()).toEqual(
      [...others].sort()
    );
  };

  it.each([
    ['down', 'no connection'],
    ['failing', 'HTTP 503'],
    ['empty', 'empty'],
    ['truncated', /truncated|no rows/],
    ['html', 'HTML page'],
    ['oversized', 'larger than 32 MB'],
    ['rateLimited', 'HTTP 429'],
  ])('%s, the others go on and one line says why', async (fault, problem) => {
    feeds.setFault(feed, fault);
    polling = startPolling(feeds.origin);
    await settled();
    expectOnlyOthers();
    expect(polling.statuses[feed]).toMatchObject({
      state: 'failing',
      problem: expect.stringMatching(problem),
    });
    const wait =
      fault === 'rateLimited' ? 120 : feed === 'openwindmap' ? 60 : 15;
    expect(polling.lines).toEqual([
      `${WIND_SOURCES[feed].name}: ${polling.statuses[feed].problem}; trying again in ${wait} s`,
    ]);
  });

  it('hanging, the others go on and the polling still ends, quietly', async () => {
    feeds.setFault(feed, 'hanging');
    polling = startPolling(feeds.origin);
    await settled(others);
    expectOnlyOthers();
    await polling.stop();
    expect(polling.lines).toEqual([]);
  });

  it('hanging past the limit, the poll fails', async () => {
    feeds.setFault(feed, 'hanging');
    polling = startPolling(feeds.origin, {
      connect: (origin, options) =>
        connectUpstream(origin, { ...options, timeoutMs: 50 }),
    });
    await settled([feed]);
    expect(polling.statuses[feed].problem).toBe('no full answer in 0.05 s');
  });
});
