import { MINUTE, RADAR_BOXES, SECOND } from '@livewind/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import type { RadarFile } from '../../src/radar/decoding/radarFile';
import type { RadarPicture } from '../../src/radar/picture';
import { PictureKeeper } from '../../src/radar/pictureKeeper';
import { UpstreamError } from '../../src/upstream/failure';
import { TAKEN_AT } from './pictures';

beforeEach(() => void vi.useFakeTimers({ now: TAKEN_AT + MINUTE }));
afterEach(() => void vi.useRealTimers());

const pictureAt = (takenAt: number, box = RADAR_BOXES.dmi) =>
  ({ takenAt, lattice: { box } }) as RadarPicture;

const startKeeper = () => {
  const times = [TAKEN_AT - 10 * MINUTE, TAKEN_AT];
  const list = vi.fn(async () =>
    times.map((listedAt) => ({
      listedAt,
      download: async () => ({ takenAt: listedAt }) as RadarFile,
    }))
  );
  const decode = vi.fn(async (file) => pictureAt(file.takenAt));
  const [log, onRelease] = [vi.fn(), vi.fn()];
  const keeper = new PictureKeeper({
    id: 'dmi',
    list,
    decode,
    log,
    onRelease,
    signal: new AbortController().signal,
  });
  const ask = async (since = 0) => {
    await keeper.use(since);
    return keeper.held(since)?.takenAt;
  };
  const askFor = async (minutes: number) => {
    for (let minute = 0; minute < minutes; minute += 1) {
      await vi.advanceTimersByTimeAsync(MINUTE);
      await ask();
    }
    await vi.advanceTimersByTimeAsync(0);
  };
  return { times, list, decode, log, onRelease, keeper, ask, askFor };
};

test('decodes each picture once, however many ask', async () => {
  const { times, decode, ask, askFor } = startKeeper();
  expect(await Promise.all([ask(), ask(), ask()])).toEqual(
    Array(3).fill(TAKEN_AT)
  );
  await askFor(9);
  expect(decode).toHaveBeenCalledTimes(1);
  times.push(TAKEN_AT + 10 * MINUTE);
  await askFor(2);
  expect(await ask()).toBe(TAKEN_AT + 10 * MINUTE);
  expect(decode).toHaveBeenCalledTimes(2);
});

test('fetches nothing while nobody asks, and lets the picture go', async () => {
  const { list, onRelease, keeper, ask } = startKeeper();
  await ask();
  await vi.advanceTimersByTimeAsync(6 * MINUTE);
  expect([
    list.mock.calls.length,
    onRelease.mock.calls.length,
    keeper.held(0),
  ]).toEqual([1, 1, undefined]);
  expect(await ask()).toBe(TAKEN_AT);
});

test('keeps the last picture through a failure up to 45 minutes, and logs once', async () => {
  const { list, log, ask, askFor } = startKeeper();
  await ask();
  list.mockRejectedValue(new UpstreamError('HTTP 500'));
  await askFor(44);
  expect(await ask()).toBe(TAKEN_AT);
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(await ask()).toBeUndefined();
  expect(log.mock.calls).toEqual([["DMI's radar is not available: HTTP 500"]]);
});

test('leaves a service alone for as long as it asks, and then recovers', async () => {
  const { list, log, ask, askFor } = startKeeper();
  list.mockRejectedValueOnce(new UpstreamError('HTTP 429', 429, 3 * MINUTE));
  await ask();
  await askFor(2);
  expect(list).toHaveBeenCalledTimes(1);
  await askFor(1);
  expect(await ask()).toBe(TAKEN_AT);
  expect(log).toHaveBeenLastCalledWith("DMI's radar is back");
});

test('catches up with a picture that another server has named', async () => {
  const { times, ask } = startKeeper();
  await ask();
  times.push(TAKEN_AT + MINUTE);
  await vi.advanceTimersByTimeAsync(2 * SECOND);
  expect(await ask(TAKEN_AT + MINUTE)).toBe(TAKEN_AT + MINUTE);
});

test('passes over a listed time in the future', async () => {
  const { times, ask } = startKeeper();
  times.push(TAKEN_AT + 10 * MINUTE);
  expect(await ask()).toBe(TAKEN_AT);
});

test.each([
  ['in the future', pictureAt(TAKEN_AT + 10 * MINUTE)],
  ['too old', pictureAt(TAKEN_AT - 50 * MINUTE)],
  ['of another place', pictureAt(TAKEN_AT, RADAR_BOXES.arso)],
])('refuses a file that is %s', async (why, picture) => {
  const { decode, log, ask } = startKeeper();
  decode.mockResolvedValue(picture);
  expect(await ask()).toBeUndefined();
  expect(log).toHaveBeenCalledWith(expect.stringContaining(why));
});

test("stops waiting for a hanging service within the app's 10 s", async () => {
  const { list, ask } = startKeeper();
  list.mockReturnValue(new Promise(() => {}));
  const answered = vi.fn();
  void ask().then(answered);
  await vi.advanceTimersByTimeAsync(8 * SECOND);
  expect(answered).toHaveBeenCalledWith(undefined);
  expect(await ask()).toBeUndefined();
});
