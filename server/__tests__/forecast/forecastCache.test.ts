import { HOUR, MINUTE, SECOND, toIso } from '@livewind/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  FAILURE_KEPT_FOR,
  ForecastCache,
  RENEW_AFTER,
} from '../../src/forecast/forecastCache';
import { MOST_QUEUED } from '../../src/forecast/pacedQueue';
import { UpstreamError } from '../../src/upstream/failure';

const NOON = Date.parse('2026-07-04T12:00:00Z');
const PLACE = { lat: 56.007, lon: 8.141 };

const runFrom = (firstHour: number, speedKt: number) =>
  Array.from({ length: 61 }, (_, step) => ({
    ...PLACE,
    validAt: toIso(NOON + (firstHour + step) * HOUR),
    speedKt,
    gustKt: null,
    directionDeg: 270,
  }));

const fetchRun = vi.fn();
let lines: string[];
let cache: ForecastCache;

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
/** The speeds that are served within the time, null for none, or 'waiting'. */
const speedsWithin = async (ms: number, place = PLACE) => {
  const points = cache.pointsAt(place);
  const outcome = await Promise.race([points, pass(ms).then(() => 'waiting')]);
  return Array.isArray(outcome)
    ? outcome.map(({ speedKt }) => speedKt)
    : outcome;
};
const speedsAtOnce = (place = PLACE) => speedsWithin(10, place);

beforeEach(() => {
  vi.useFakeTimers({ now: NOON + 20 * MINUTE });
  fetchRun.mockReset().mockResolvedValue(runFrom(-3, 10));
  lines = [];
  cache = new ForecastCache({
    fetchRun,
    log: (line) => lines.push(line),
    signal: new AbortController().signal,
  });
});
afterEach(() => void vi.useRealTimers());

it('gives the hours around the window, and asks once for neighbours that come together or later', async () => {
  const answers = [PLACE, { lat: 56.011, lon: 8.138 }].map((place) =>
    cache.pointsAt(place)
  );
  await pass(HOUR);
  for (const points of await Promise.all(answers))
    expect(points!.map(({ validAt }) => validAt.slice(11, 13))).toEqual([
      '09',
      '10',
      '11',
      '12',
      '13',
      '14',
    ]);
  await speedsAtOnce();
  expect(fetchRun.mock.calls).toEqual([[{ lat: 56.01, lon: 8.14 }]]);
});

it('serves the old run at once while it is renewed, and keeps the hours that the new one lacks', async () => {
  await speedsAtOnce();
  await pass(RENEW_AFTER);
  fetchRun.mockResolvedValue(runFrom(3, 20));
  expect(await speedsAtOnce()).toEqual([10, 10, 10, 10, 10, 10]);
  await pass(SECOND);
  expect(await speedsAtOnce()).toEqual([10, 10, 10, 20, 20, 20]);
});

it('serves the last good run for as long as it reaches, and logs an outage once', async () => {
  await speedsAtOnce();
  fetchRun.mockRejectedValue(new UpstreamError('HTTP 500'));
  for (const hours of [24, 24]) {
    await pass(hours * HOUR);
    expect(await speedsAtOnce()).toContain(10);
  }
  await pass(24 * HOUR);
  expect(await speedsAtOnce()).toBeNull();
  expect(lines).toEqual(["DMI's forecast is failing: HTTP 500."]);
});

it.each([
  ['a failure', () => Promise.reject(new UpstreamError('HTTP 500'))],
  ['a run of other days', async () => runFrom(-100, 10)],
  ['a run with no wind', async () => []],
])('remembers %s briefly, and then asks again', async (_, failing) => {
  fetchRun.mockImplementationOnce(failing);
  expect(await speedsAtOnce()).toBeNull();
  await pass(FAILURE_KEPT_FOR - SECOND);
  expect(await speedsAtOnce()).toBeNull();
  expect(fetchRun).toHaveBeenCalledTimes(1);
  await pass(SECOND);
  expect(await speedsAtOnce()).toContain(10);
  expect(lines.at(-1)).toBe("DMI's forecast works again.");
});

it("gives up within the app's timeout, and has the late answer for the next try", async () => {
  fetchRun.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 20 * SECOND, runFrom(-3, 10)))
  );
  expect(await speedsWithin(9 * SECOND)).toBeNull();
  await pass(20 * SECOND);
  expect(await speedsAtOnce()).toContain(10);
  expect(fetchRun).toHaveBeenCalledTimes(1);
});

it('refuses at once while the queue is full, and takes the place later', async () => {
  for (let n = 0; n < MOST_QUEUED; n += 1)
    void cache.pointsAt({ lat: 43, lon: n });
  expect(await speedsAtOnce()).toBeNull();
  await pass(MINUTE);
  expect(fetchRun).toHaveBeenCalledTimes(MOST_QUEUED);
  expect(await speedsAtOnce()).toContain(10);
});

it('refuses at once while DMI has asked to be left alone', async () => {
  fetchRun.mockRejectedValueOnce(
    new UpstreamError('HTTP 429', 429, 2 * MINUTE)
  );
  void cache.pointsAt({ lat: 43, lon: 3 });
  await pass(SECOND);
  expect(await speedsAtOnce()).toBeNull();
  expect(cache.retryAfter / SECOND).toBeCloseTo(119, 0);
  expect(fetchRun).toHaveBeenCalledTimes(1);
});
