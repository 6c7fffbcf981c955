import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { forecastAt, mergeRuns } from '../src/forecast';
import type { Wind } from '../src/measurement';
import { HOUR, MINUTE, toIso } from '../src/time';
import { NOW } from './readings';

const pointAt = (hour: number, wind: Partial<Wind> = {}) => ({
  lat: 56,
  lon: 8.14,
  validAt: toIso(NOW + hour * HOUR),
  speedKt: 10,
  gustKt: 14,
  directionDeg: 270,
  ...wind,
});
const between = (from: Partial<Wind>, to: Partial<Wind>, minutes = 30) =>
  forecastAt([pointAt(0, from), pointAt(1, to)], NOW + minutes * MINUTE)!;
const apart = (a: number, b: number) =>
  Math.min(Math.abs(a - b), 360 - Math.abs(a - b));

describe('forecastAt', () => {
  it('goes in a straight line from hour to hour', () => {
    const later = { speedKt: 22, gustKt: 32, directionDeg: 300 };
    expect(between({}, later, 20)).toEqual({
      speedKt: 14,
      gustKt: 20,
      directionDeg: 280,
    });
    expect(between({}, later, 60)).toEqual(later);
  });

  it.each([
    [350, 10, 0],
    [10, 350, 0],
    [340, 0, 350],
    [100, 200, 150],
  ])('turns from %i° to %i° through %i°', (from, to, halfway) => {
    expect(
      between({ directionDeg: from }, { directionDeg: to }).directionDeg
    ).toBe(halfway);
  });

  it('leaves out what either hour lacks, but not on the hour that has it', () => {
    const lacking = { gustKt: null, directionDeg: null };
    expect(between(lacking, {})).toEqual({ speedKt: 10, ...lacking });
    expect(between(lacking, {}, 60)).toMatchObject({
      gustKt: 14,
      directionDeg: 270,
    });
  });

  it('has nothing before the run, after it, or across a missing hour', () => {
    const points = [pointAt(0), pointAt(1), pointAt(3)];
    for (const time of [NOW - 1, NOW + HOUR + 1, NOW + 3 * HOUR + 1])
      expect(forecastAt(points, time)).toBeNull();
    expect(forecastAt([], NOW)).toBeNull();
  });

  it('stays between its hours, and always takes the short way round', () => {
    const wind = fc.record({ speedKt: fc.nat(150), directionDeg: fc.nat(359) });
    fc.assert(
      fc.property(wind, wind, fc.nat(60), (from, to, minutes) => {
        const { speedKt, directionDeg } = between(from, to, minutes);
        expect(speedKt).toBeGreaterThanOrEqual(
          Math.min(from.speedKt, to.speedKt)
        );
        expect(speedKt).toBeLessThanOrEqual(Math.max(from.speedKt, to.speedKt));
        expect(directionDeg).toBeGreaterThanOrEqual(0);
        expect(directionDeg).toBeLessThan(360);
        expect(
          apart(from.directionDeg, directionDeg!) +
            apart(directionDeg!, to.directionDeg)
        ).toBe(apart(from.directionDeg, to.directionDeg));
      })
    );
  });
});

it('mergeRuns takes the newer run where it has the hour, and the older elsewhere', () => {
  const newer = [2, 1].map((hour) => pointAt(hour, { speedKt: 12 }));
  expect(mergeRuns([pointAt(0), pointAt(1)], newer)).toEqual([
    pointAt(0),
    newer[1],
    newer[0],
  ]);
});
