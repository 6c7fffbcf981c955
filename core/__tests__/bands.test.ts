import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bandOf } from '../src/bands';
import { shownSpeed, toKnots } from '../src/units';

describe('bandOf', () => {
  it.each([
    [0, 0],
    [7.49, 0],
    [7.5, 1],
    [14.49, 1],
    [14.5, 2],
    [21.49, 2],
    [21.5, 3],
    [29.49, 3],
    [29.5, 4],
    [150, 4],
  ])('puts %d kt in band %i', (speedKt, band) => {
    expect(bandOf(speedKt)).toBe(band);
  });

  it('puts 7.5 m/s, shown as 15 kt, in the 15–21 band', () => {
    expect(bandOf(toKnots(7.5, 'm/s'))).toBe(2);
  });

  it('always agrees with the whole knots shown', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4000 }), (hundredths) => {
        const speedKt = hundredths / 100;
        expect(bandOf(speedKt)).toBe(bandOf(shownSpeed(speedKt, 'kt')));
      })
    );
  });
});
