import { distanceKm } from '@livewind/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { WaterBodies } from '../../src/geo/waterBodies';

const square = (lon: number, lat: number, side: number) => [
  [lon, lat],
  [lon + side, lat],
  [lon + side, lat + side],
  [lon, lat + side],
  [lon, lat],
];

const lakeWithIsland = new WaterBodies([
  square(10, 55, 1),
  square(10.25, 55.25, 0.5),
]);

describe('WaterBodies', () => {
  it('holds the water, and neither its island nor the land around', () => {
    expect(lakeWithIsland.contain({ lat: 55.5, lon: 10.1 })).toBe(true);
    expect(lakeWithIsland.contain({ lat: 55.5, lon: 10.5 })).toBe(false);
    expect(lakeWithIsland.contain({ lat: 55.5, lon: 9.9 })).toBe(false);
  });

  it('is not misled by a corner due east of the position', () => {
    expect(lakeWithIsland.contain({ lat: 55.25, lon: 10.1 })).toBe(true);
    expect(lakeWithIsland.contain({ lat: 55, lon: 9.9 })).toBe(false);
  });

  it('measures to the middle of a long shore as the great circle does', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 55, max: 56, noNaN: true }),
        fc.double({ min: 9.5, max: 9.98, noNaN: true }),
        (lat, lon) => {
          const km = distanceKm({ lat, lon }, { lat, lon: 10 });
          const isWithin = (limit: number) =>
            lakeWithIsland.haveShoreWithin({ lat, lon }, limit);
          expect([isWithin(km * 0.99), isWithin(km * 1.01)]).toEqual([
            false,
            true,
          ]);
        }
      )
    );
  });
});
