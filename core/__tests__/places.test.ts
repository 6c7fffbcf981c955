import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceKm, isInBox } from '../src/places';

describe('isInBox', () => {
  it.each([
    [43, 3, true],
    [42, 2, true],
    [44, 4, true],
    [41.9, 3, false],
    [44.1, 3, false],
    [43, 1.9, false],
    [43, 4.1, false],
  ])('judges %d, %d as %s, edges included', (lat, lon, inside) => {
    expect(isInBox({ lat, lon }, [2, 42, 4, 44])).toBe(inside);
  });

  it.each([
    [175, true],
    [-175, true],
    [0, false],
  ])('judges longitude %i as %s across the antimeridian', (lon, inside) => {
    expect(isInBox({ lat: 0, lon }, [170, -10, -170, 10])).toBe(inside);
  });
});

describe('distanceKm', () => {
  it('measures a degree as 111 km, and half that eastwards at 60° north', () => {
    expect(distanceKm({ lat: 43, lon: 3 }, { lat: 44, lon: 3 })).toBeCloseTo(
      111.2,
      0
    );
    expect(distanceKm({ lat: 60, lon: 3 }, { lat: 60, lon: 4 })).toBeCloseTo(
      55.6,
      0
    );
  });

  it('is the same both ways, and 0 on the spot', () => {
    const degrees = (min: number, max: number) =>
      fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
    const position = fc.record({ lat: degrees(41, 58), lon: degrees(-6, 20) });
    fc.assert(
      fc.property(position, position, (here, there) => {
        expect(distanceKm(here, there)).toBeCloseTo(distanceKm(there, here), 2);
        expect(distanceKm(here, here)).toBe(0);
      })
    );
  });
});
