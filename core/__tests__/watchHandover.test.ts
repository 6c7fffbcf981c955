import fc from 'fast-check';
import { expect, it } from 'vitest';

import { stationsForWatch } from '../src';

const nearbyAt = (distances: number[]) =>
  distances.map((distanceKm, rank) => ({ id: `s${rank}`, distanceKm }));
const NEARBY = nearbyAt([0.3, 2.6, 10, 50, 50.2, 70, 120.5]);
const closest = (stationId: string) =>
  ({ stationId, reason: 'closest' }) as const;

it('hands over the pin alone', () => {
  expect(
    stationsForWatch({ stationId: 's6', reason: 'pinned' }, NEARBY)
  ).toEqual([{ id: 's6', far: false }]);
});

it('hands over the five nearest and then the tracked one, far by the unrounded distance', () => {
  expect(stationsForWatch(closest('s6'), NEARBY)).toEqual([
    { id: 's0', distanceKm: 0, far: false },
    { id: 's1', distanceKm: 3, far: false },
    { id: 's2', distanceKm: 10, far: false },
    { id: 's3', distanceKm: 50, far: false },
    { id: 's4', distanceKm: 50, far: true },
    { id: 's6', distanceKm: 121, far: true },
  ]);
});

it('hands over nothing with no pin and no position', () => {
  expect(stationsForWatch(null, [])).toEqual([]);
});

it('names the tracked station once, among six at most', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30 }), fc.nat(), (count, pick) => {
      const tracked = `s${pick % count}`;
      const ids = stationsForWatch(
        closest(tracked),
        nearbyAt([...Array(count).keys()])
      ).map(({ id }) => id);
      expect(ids.filter((id) => id === tracked)).toHaveLength(1);
      expect(ids.length).toBeLessThanOrEqual(6);
    })
  );
});
