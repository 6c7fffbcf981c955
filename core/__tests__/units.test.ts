import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fromKnots, shownSpeed, toKnots, WIND_UNITS } from '../src/units';

describe('wind units', () => {
  it('converts by the length of a nautical mile', () => {
    expect(toKnots(7.5, 'm/s')).toBeCloseTo(14.58, 2);
    expect(toKnots(1.852, 'km/h')).toBeCloseTo(1, 5);
  });

  it.each([
    ['kt', 15],
    ['m/s', 8],
    ['km/h', 27],
  ] as const)('shows 14.6 kt in %s as %i', (unit, shown) => {
    expect(shownSpeed(14.6, unit)).toBe(shown);
  });

  it('comes back from knots to the value it was given', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 2770 }),
        fc.constantFrom(...WIND_UNITS),
        (tenths, unit) => {
          expect(fromKnots(toKnots(tenths / 10, unit), unit)).toBeCloseTo(
            tenths / 10,
            9
          );
        }
      )
    );
  });
});
