import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COMPASS_POINTS, compassPointOf, downwindOf } from '../src/direction';

const degrees = fc.integer({ min: 0, max: 359 });

describe('compassPointOf', () => {
  it.each([
    [0, 'N'],
    [11, 'N'],
    [12, 'NNE'],
    [90, 'E'],
    [180, 'S'],
    [270, 'W'],
    [315, 'NW'],
    [348, 'NNW'],
    [349, 'N'],
  ])('names %i° as %s', (directionDeg, point) => {
    expect(compassPointOf(directionDeg)).toBe(point);
  });

  it('names the nearest point', () => {
    fc.assert(
      fc.property(degrees, (directionDeg) => {
        const apart = Math.abs(
          COMPASS_POINTS.indexOf(compassPointOf(directionDeg)) * 22.5 -
            directionDeg
        );
        expect(Math.min(apart, 360 - apart)).toBeLessThanOrEqual(11.25);
      })
    );
  });
});

describe('downwindOf', () => {
  it('points right for a westerly and down for a northerly', () => {
    expect(downwindOf(270)).toBe(90);
    expect(downwindOf(0)).toBe(180);
  });

  it('undoes itself', () => {
    fc.assert(
      fc.property(degrees, (directionDeg) => {
        expect(downwindOf(downwindOf(directionDeg))).toBe(directionDeg);
      })
    );
  });
});
