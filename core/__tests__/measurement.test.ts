import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { believableWind, type Measurement } from '../src/measurement';
import { readingSchema } from '../src/schemas/wind';
import { MINUTE } from '../src/time';
import { shownSpeed, toKnots, WIND_UNITS } from '../src/units';
import { NOW, readingAged } from './readings';

const judge = (fields: Partial<Measurement>) =>
  believableWind(
    {
      stationId: 'dmi-06058',
      observedAt: NOW,
      speedKt: 12,
      gustKt: 18,
      directionDeg: 270,
      ...fields,
    },
    NOW
  );

describe('believableWind', () => {
  it.each([null, NaN, -0.1, 150.1, Infinity])(
    'makes no reading of a speed of %s',
    (speedKt) => {
      expect(judge({ speedKt })).toBeNull();
    }
  );

  it.each([null, NaN, -1, 11.9, 150.1])(
    'drops a gust of %s over 12 kt, and keeps the reading',
    (gustKt) => {
      expect(judge({ gustKt })).toEqual({
        speedKt: 12,
        gustKt: null,
        directionDeg: 270,
      });
    }
  );

  it('compares gust and speed unrounded', () => {
    expect(judge({ speedKt: 12.004, gustKt: 12.001 })?.gustKt).toBeNull();
  });

  it('keeps 150 kt, and a gust equal to the speed', () => {
    expect(judge({ speedKt: 150, gustKt: 150 })).toMatchObject({
      speedKt: 150,
      gustKt: 150,
    });
  });

  it.each([
    [360, 0],
    [22.5, 23],
    [359.6, 0],
    [0, 0],
    [null, null],
    [-1, null],
    [990, null],
  ])('reads a direction of %s as %s', (directionDeg, kept) => {
    expect(judge({ directionDeg })?.directionDeg).toBe(kept);
  });

  it('gives a calm no direction', () => {
    expect(judge({ speedKt: 0 })).toMatchObject({
      speedKt: 0,
      directionDeg: null,
    });
  });

  it('keeps a time up to 10 minutes ahead, and none further', () => {
    expect(judge({ observedAt: NOW + 10 * MINUTE })).not.toBeNull();
    expect(judge({ observedAt: NOW + 10 * MINUTE + 1 })).toBeNull();
    expect(judge({ observedAt: NaN })).toBeNull();
  });

  it('still shows 1.8 m/s as 3 kt after storing it', () => {
    expect(judge({ speedKt: toKnots(1.8, 'm/s') })?.speedKt).toBe(3.49);
  });

  it('stores two decimals that show the same whole knots', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 750 }),
        fc.constantFrom(...WIND_UNITS),
        (tenths, unit) => {
          const speedKt = toKnots(tenths / 10, unit);
          const stored = judge({ speedKt })?.speedKt ?? NaN;
          expect(stored).toBe(Number(stored.toFixed(2)));
          expect(stored).toBeCloseTo(speedKt, 1);
          expect(shownSpeed(stored, 'kt')).toBe(shownSpeed(speedKt, 'kt'));
        }
      )
    );
  });

  it('lets through only valid readings, with no gust below its speed', () => {
    const reported = fc.option(
      fc.oneof(
        fc.double(),
        fc.integer({ min: -5000, max: 400_000 }).map((n) => n / 1000)
      )
    );
    fc.assert(
      fc.property(
        reported,
        reported,
        reported,
        (speedKt, gustKt, directionDeg) => {
          const wind = judge({ speedKt, gustKt, directionDeg });
          fc.pre(wind !== null);
          expect(
            readingSchema.safeParse(readingAged(0, wind)).error
          ).toBeUndefined();
          expect(wind.gustKt ?? Infinity).toBeGreaterThanOrEqual(wind.speedKt);
        }
      )
    );
  });
});
