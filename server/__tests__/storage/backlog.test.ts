import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Backlog, MOST_WAITING_READINGS } from '../../src/storage/backlog';
import { readingAt } from '../support/wind';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const setUp = () => {
  const database = { away: false, saved: [], duringSave: () => {} };
  const lines = [];
  const backlog = new Backlog(
    async ({ readings }) => {
      if (database.away) throw new Error('disk full');
      database.duringSave();
      database.saved.push(...readings);
    },
    (line) => lines.push(line)
  );
  const add = (readings) => backlog.add({ stations: [], readings });
  return { database, lines, backlog, add };
};

it('retries by itself, and logs an outage once', async () => {
  const { database, lines, backlog, add } = setUp();
  database.away = true;
  await add([readingAt(1)]);
  await add([readingAt(1, { gustKt: 30 }), readingAt(2)]);
  await vi.advanceTimersByTimeAsync(60_000);
  database.away = false;
  await vi.advanceTimersByTimeAsync(2000);
  expect(database.saved).toEqual([readingAt(1, { gustKt: 30 }), readingAt(2)]);
  expect(backlog.failing).toBe(false);
  expect(lines).toEqual([
    expect.stringContaining('disk full'),
    expect.stringContaining('is back'),
  ]);
});

it('keeps a correction that comes in while the earlier version is being saved', async () => {
  const { database, add } = setUp();
  const correction = readingAt(1, { gustKt: 30 });
  database.duringSave = vi.fn().mockImplementationOnce(() => add([correction]));
  await add([readingAt(1)]);
  expect(database.saved).toEqual([readingAt(1), correction]);
});

it('lets the oldest readings go in an endless outage', async () => {
  const { database, backlog, add } = setUp();
  database.away = true;
  await add([readingAt(0)]);
  await add(
    Array.from({ length: MOST_WAITING_READINGS }, (_, n) => readingAt(n + 1))
  );
  database.away = false;
  await backlog.close();
  expect(database.saved.length).toBe(MOST_WAITING_READINGS);
  expect(database.saved[0]).toEqual(readingAt(1));
});
