import {
  DAY,
  FEED_IDS,
  feedOf,
  HOUR,
  MINUTE,
  SECOND,
  toIso,
} from '@livewind/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { DEMO_SPOTS } from '../../../standin/src/madeUp/spots';
import { demoStationsAt } from '../../../standin/src/madeUp/stations';
import { answerRequest, routeFor } from '../../../standin/src/route';
import { STANDIN_ROUTES } from '../../../standin/src/routes';
import { UpstreamError } from '../../src/upstream/failure';
import { meteofranceRow, NOON } from './fixtures';
import { startPolling } from './recordedPolling';

const START = NOON + 20 * MINUTE + 7 * SECOND;
const LIVE_PATHS = {
  meteofrance: /6m$/,
  dmi: /observation\/items/,
  arso: /si_latest/,
  dhmz: /hrvatska/,
  openwindmap: /live/,
};
const madeUpStations = demoStationsAt(START + 50 * MINUTE, START + DAY).filter(
  ({ readings }) => readings[0].observedAt < START + HOUR
);

let requests, stations, intercept, polling;

/** The stand-in's routes without a socket, so that the clock can be moved. */
const connect = (origin) => ({
  text: async ({ path, query = {}, headers, credentials }, encoding) => {
    const url = new URL(`${origin}${path}?${new URLSearchParams(query)}`);
    const route = routeFor(STANDIN_ROUTES, url);
    const request = {
      feed: route.service,
      path,
      query,
      headers,
      at: Date.now(),
    };
    requests.push(request);
    const intercepted = await intercept(request);
    if (intercepted) return intercepted;
    const { status, body } = await answerRequest(route, {
      url,
      headers: { ...credentials },
      stations,
      now: Date.now(),
    });
    if (status >= 300) throw new UpstreamError(`HTTP ${status}`, status);
    return body.toString(encoding);
  },
});
const start = (options = {}) =>
  (polling = startPolling('http://127.0.0.1', { connect, ...options }));
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);
const asked = (pattern) => requests.filter(({ path }) => pattern.test(path));
const gapsOf = (calls) =>
  calls.slice(1).map(({ at }, index) => (at - calls[index].at) / SECOND);
const failing =
  (pattern, error = new UpstreamError('HTTP 503', 503)) =>
  ({ path }) => {
    if (pattern.test(path)) throw error;
  };
const firstTaken = (stationId, observedAt) =>
  polling.measurements.find(
    (each) => each.stationId === stationId && each.observedAt === observedAt
  );
/** The readings of the given span, in feeds with a history, that were never handed in. */
const missed = (from, to) =>
  stations
    .filter(({ id }) => feedOf(id) !== 'dhmz')
    .flatMap(({ id, readings }) =>
      readings
        .filter(
          ({ observedAt, publishedAt }) =>
            observedAt >= from &&
            publishedAt <= to &&
            !firstTaken(id, observedAt)
        )
        .map(({ observedAt }) => `${id} ${toIso(observedAt)}`)
    );

beforeEach(() => {
  vi.useFakeTimers({ now: START });
  requests = [];
  stations = madeUpStations;
  intercept = () => undefined;
});

afterEach(async () => {
  await polling.stop();
  expect(vi.getTimerCount()).toBe(0);
  vi.useRealTimers();
});

describe('the schedule', () => {
  it.each(FEED_IDS)(
    "takes in each of %s's readings within a minute, or two for DHMZ",
    async (feed) => {
      stations = FEED_IDS.map((id) =>
        madeUpStations.find((station) => feedOf(station.id) === id)
      );
      start();
      await pass(50 * MINUTE);
      const { id, readings } = stations[FEED_IDS.indexOf(feed)];
      const delays = readings
        .filter(
          ({ publishedAt }) =>
            publishedAt > START && publishedAt <= START + 48 * MINUTE
        )
        .map(
          ({ observedAt, publishedAt }) =>
            firstTaken(id, observedAt).takenAt - publishedAt
        );
      expect(delays).not.toEqual([]);
      expect(Math.max(...delays)).toBeLessThanOrEqual(
        (feed === 'dhmz' ? 2 : 1) * MINUTE
      );
      expect(polling.lines).toEqual([]);
    }
  );

  it('never asks OpenWindMap for live data twice in a minute, well or failing', async () => {
    start();
    await pass(2 * MINUTE);
    intercept = failing(LIVE_PATHS.openwindmap);
    await pass(3 * MINUTE);
    expect(Math.min(...gapsOf(asked(LIVE_PATHS.openwindmap)))).toBe(60);
  });

  it('fetches a whole Météo-France package once in each of its three rounds, and twice for late rows', async () => {
    const slot = NOON + 24 * MINUTE;
    const whole = JSON.stringify(
      Array(1000).fill(meteofranceRow({ ff: null }))
    );
    stations = FEED_IDS.map((id) =>
      madeUpStations.find((station) => feedOf(station.id) === id)
    );
    const isOut = ({ query, at }) =>
      query.date === toIso(slot) && at >= slot + 186 * SECOND;
    intercept = (request) => isOut(request) && whole;
    start();
    await pass(85 * MINUTE);
    expect(
      requests.filter(isOut).map(({ at }) => (at - slot) / MINUTE)
    ).toEqual([3.25, 9.25, 15.25, 30.25, expect.closeTo(66.25, 1)]);
  });

  it("takes in Météo-France's rows that come up to an hour late, also a whole slot of them", async () => {
    const station = madeUpStations.find(({ id }) => id === DEMO_SPOTS[0].id);
    const lateBy = (id, minutes) => ({
      ...station,
      id,
      readings: Array.from({ length: 12 }, (_, n) => {
        const observedAt = NOON + (12 + 6 * n) * MINUTE;
        const publishedAt = observedAt + (minutes[n] ?? 3) * MINUTE;
        return { observedAt, speedKt: 10, publishedAt };
      }),
    });
    stations = [
      lateBy('meteofrance-11000001', [3, 21, 57, 45]),
      lateBy('meteofrance-11000002', [3, 3, 3, 45]),
    ];
    start();
    await pass(80 * MINUTE);
    expect(missed(NOON, Date.now())).toEqual([]);
  });

  it('takes a refusal of the newest slot for "not out yet"', async () => {
    intercept = ({ query }) => {
      if (query.date === toIso(NOON + 18 * MINUTE))
        throw new UpstreamError('HTTP 400', 400);
    };
    start();
    await pass(SECOND);
    expect(polling.statuses.meteofrance.state).toBe('ok');
  });

  it('refreshes a station list daily, and keeps the old one when that fails', async () => {
    start();
    await pass(5 * MINUTE);
    expect(asked(/station\/items/)).toHaveLength(1);
    stations = demoStationsAt(START + DAY + 6 * MINUTE);
    intercept = failing(/station\/items/);
    vi.setSystemTime(START + DAY + MINUTE);
    await pass(2 * MINUTE);
    expect(asked(/station\/items/).length).toBeGreaterThan(1);
    expect(polling.statuses.dmi.state).toBe('ok');
    expect(polling.stations.get('dmi-06058').name).toBe('Hvide Sande');
  });

  it("does not pass DHMZ's unchanged file for October's second 02:00", async () => {
    const [first, second] = ['00', '01'].map((hour) =>
      Date.parse(`2026-10-25T${hour}:00Z`)
    );
    vi.setSystemTime(second - 5 * MINUTE);
    const readings = [
      { observedAt: first, speedKt: 10 },
      { observedAt: second, speedKt: 20, publishedAt: second + 10 * MINUTE },
    ];
    stations = [{ id: 'dhmz-rt', name: 'Rt', lat: 43.5, lon: 16.4, readings }];
    start();
    await pass(20 * MINUTE);
    expect(firstTaken('dhmz-rt', second).speedKt).toBeCloseTo(20);
  });
});

describe('a failing feed', () => {
  it('is asked less and less often, and at its usual pace once it answers', async () => {
    intercept = failing(LIVE_PATHS.arso);
    start();
    await pass(13 * MINUTE);
    expect(polling.statuses.arso).toEqual({
      id: 'arso',
      state: 'failing',
      problem: 'HTTP 503',
      lastSuccessAt: null,
    });
    intercept = () => undefined;
    await pass(6 * MINUTE);
    expect(gapsOf(asked(LIVE_PATHS.arso))).toEqual([
      15, 30, 60, 120, 240, 300, 300, 60,
    ]);
    expect(polling.statuses.arso).toMatchObject({
      state: 'ok',
      problem: null,
      lastSuccessAt: toIso(START + 1125 * SECOND),
    });
    expect(polling.lines).toHaveLength(8);
    expect([polling.lines[0], polling.lines[7]]).toEqual([
      'ARSO: HTTP 503; trying again in 15 s',
      'ARSO: answering again',
    ]);
  });

  it.each([
    [420, 420],
    [0, 60],
  ])(
    'that answers 429 with a Retry-After of %i s is left alone for %i s',
    async (seconds, gap) => {
      intercept = failing(
        LIVE_PATHS.dhmz,
        new UpstreamError('HTTP 429', 429, seconds * SECOND)
      );
      start();
      await pass(gap * SECOND);
      expect(gapsOf(asked(LIVE_PATHS.dhmz))).toEqual([gap]);
    }
  );

  it.each(['wind_max', 'wind_dir'])(
    'hands in nothing of DMI when only %s fails',
    async (parameter) => {
      intercept = ({ query }) =>
        query.parameterId === parameter && '{"features":[';
      start();
      await pass(MINUTE);
      expect(
        polling.measurements.filter(
          ({ stationId }) => feedOf(stationId) === 'dmi'
        )
      ).toEqual([]);
      expect(polling.statuses.dmi.state).toBe('failing');
    }
  );

  it('is one that has published nothing for half an hour', async () => {
    stations = madeUpStations.map((station) => ({ ...station, readings: [] }));
    start();
    await pass(SECOND);
    expect(polling.statuses.meteofrance.problem).toMatch(
      'nothing is published'
    );
  });

  it('loses nothing when its readings could not be stored', async () => {
    start().storeFault = new Error('the disk\nis full');
    await pass(SECOND);
    expect(polling.statuses.dhmz.problem).toBe('the disk is full');
    polling.storeFault = null;
    await pass(2 * MINUTE);
    expect(missed(START - HOUR, START)).toEqual([]);
  });
});

describe('the Météo-France key', () => {
  it('turns the feed off when it is not set', async () => {
    start({ key: '' });
    await pass(MINUTE);
    expect(polling.statuses.meteofrance).toMatchObject({
      state: 'off',
      problem: 'METEOFRANCE_API_KEY is not set',
    });
    expect(asked(/DPPaquetObs/)).toEqual([]);
  });

  it('is named, and not shown, when it is refused', async () => {
    start({ key: 'wrong-secret' });
    await pass(SECOND);
    expect(polling.statuses.meteofrance.problem).toMatch(
      /401.*METEOFRANCE_API_KEY/
    );
    expect(JSON.stringify([polling.lines, polling.statuses])).not.toMatch(
      'wrong-secret'
    );
  });
});

describe('the backfill', () => {
  it('fills two hours after the newest readings, with one call a station, one a second', async () => {
    start();
    await pass(10 * MINUTE);
    expect(missed(START - 2 * HOUR, START)).toEqual([]);
    expect(
      polling.measurements.find(
        ({ stationId }) => stationId === DEMO_SPOTS[0].id
      ).observedAt
    ).toBe(NOON + 12 * MINUTE);
    const community = stations.filter(({ id }) => feedOf(id) === 'openwindmap');
    expect(gapsOf(asked(/archive/))).toEqual(
      Array(community.length - 1).fill(1)
    );
  });

  it('asks only for kept stations, and only for the start of a file', async () => {
    start({ isKept: (id) => id === 'arso-TRZAS-ZAL' });
    await pass(MINUTE);
    expect(asked(/archive|history/)).toMatchObject([
      {
        path: expect.stringMatching('_TRZAS-ZAL_history'),
        headers: { Range: 'bytes=0-149999' },
      },
    ]);
  });

  it('reaches a station that the first answer left out', async () => {
    stations = madeUpStations.filter(({ id }) => !id.includes('KOPER'));
    start();
    await pass(30 * SECOND);
    stations = madeUpStations;
    await pass(MINUTE);
    expect(missed(START - 2 * HOUR, START)).toEqual([]);
  });

  it('never delays a poll', async () => {
    intercept = ({ path }) =>
      /archive/.test(path) &&
      new Promise((resolve) => setTimeout(resolve, 29 * SECOND));
    start();
    await pass(8 * MINUTE);
    expect(gapsOf(asked(LIVE_PATHS.openwindmap))).toEqual(Array(8).fill(60));
  });

  it.each([
    [503, 3, ['OpenWindMap: no history for station 9001: HTTP 503']],
    [404, 1, []],
  ])(
    'tries a station that answers %i %i times, at no cost to the rest',
    async (status, tries, lines) => {
      intercept = failing(
        /archive\/9001/,
        new UpstreamError(`HTTP ${status}`, status)
      );
      start();
      await pass(6 * MINUTE);
      expect(asked(/archive\/9001/)).toHaveLength(tries);
      expect(asked(/archive\/9002/)).toHaveLength(1);
      expect(polling.lines).toEqual(lines);
      expect(polling.statuses.openwindmap.state).toBe('ok');
    }
  );

  it('honours Retry-After', async () => {
    intercept = failing(
      /archive\/9001/,
      new UpstreamError('HTTP 429', 429, 90 * SECOND)
    );
    start();
    await pass(90 * SECOND);
    expect(gapsOf(asked(/archive/))).toEqual([90]);
  });

  it('fills the hole that an outage left', async () => {
    start();
    await pass(MINUTE);
    intercept = failing(/./);
    await pass(42 * MINUTE);
    intercept = () => undefined;
    await pass(7 * MINUTE);
    expect(missed(START, START + 43 * MINUTE)).toEqual([]);
  });
});

it('asks for nothing once it has ended, and can be started again', async () => {
  start();
  await pass(3 * SECOND);
  await polling.stop();
  requests = [];
  await pass(10 * MINUTE);
  expect(requests).toEqual([]);
  start();
  await pass(SECOND);
  expect(Object.values(polling.statuses).map(({ state }) => state)).toEqual(
    Array(5).fill('ok')
  );
});
