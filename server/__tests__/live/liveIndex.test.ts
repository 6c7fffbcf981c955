import { DAY, MINUTE, timeOf } from '@livewind/core';
import { expect, it } from 'vitest';

import { LiveIndex } from '../../src/live/liveIndex';
import { LEUCATE, readingAt } from '../support/wind';

const indexWithLeucate = () => {
  const index = new LiveIndex();
  index.place(LEUCATE);
  return index;
};

it("holds the two hours before the replay's first frame, and not much more", () => {
  const index = indexWithLeucate();
  for (let now = 0; now <= DAY; now += 10 * MINUTE)
    index.add([readingAt(now)], now);
  const { history } = index.find(LEUCATE.id);
  expect(DAY - timeOf(history[0])).toBeGreaterThanOrEqual(230 * MINUTE);
  expect(history).toHaveLength(25);
});

it('lets a station lapse after a day, and keeps its last reading', () => {
  const index = indexWithLeucate();
  index.add([readingAt(0)], 0);
  expect(index.activeStations(DAY - 1)).toHaveLength(1);
  expect(index.activeStations(DAY)).toEqual([]);
  expect(index.find(LEUCATE.id).latest).toEqual(readingAt(0));
});

it("takes another server's copy of a reading, or an earlier version, as no news", () => {
  const index = indexWithLeucate();
  const held = readingAt(0, { receivedAt: '1970-01-01T00:01:00Z' });
  index.add([held], 0);
  const before = index.activeStations(0);
  index.add([{ ...held, receivedAt: '1970-01-01T00:02:00Z' }], 0);
  index.add([readingAt(0, { speedKt: 3 })], 0);
  expect(index.activeStations(0)).toBe(before);
});
