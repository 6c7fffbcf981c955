import { fromKnots, WIND_UNITS } from '@livewind/core';
import fc from 'fast-check';

import { windAxisFor, windTicks } from '@components/chart/windAxis';

import { SEEDED } from './plotted';

const knots = fc.integer({ min: 0, max: 1500 }).map((tenths) => tenths / 10);

describe.each(WIND_UNITS)('the wind axis in %s', (unit) => {
  it('lets 3 kt look like a calm, and fits 60 kt without dwarfing it', () => {
    const fill = (peakKt: number) => {
      const peak = fromKnots(peakKt, unit);
      return peak / windAxisFor(peak, unit).top;
    };
    expect(fill(3)).toBeLessThan(0.2);
    expect(fill(60)).toBeGreaterThan(0.7);
    expect(fill(60)).toBeLessThan(1);
  });

  it('runs from 0 to above any peak in a few round steps, whatever scale came before', () => {
    fc.assert(
      fc.property(knots, knots, (beforeKt, peakKt) => {
        const peak = fromKnots(peakKt, unit);
        const axis = windAxisFor(
          peak,
          unit,
          windAxisFor(fromKnots(beforeKt, unit), unit)
        );
        const ticks = windTicks(axis);
        expect(axis.top).toBeGreaterThan(peak);
        expect([ticks[0], ticks.at(-1)]).toEqual([0, axis.top]);
        expect(ticks.length).toBeGreaterThanOrEqual(4);
        expect(ticks.length).toBeLessThanOrEqual(6);
        expect(String(axis.step)).toMatch(/^[1-5]0*$/);
      }),
      SEEDED
    );
  });

  it('does not jump back when the peak eases by a tenth', () => {
    fc.assert(
      fc.property(knots, (peakKt) => {
        const peak = fromKnots(peakKt, unit);
        const inUse = windAxisFor(peak, unit);
        expect(windAxisFor(peak * 0.9, unit, inUse)).toBe(inUse);
      }),
      SEEDED
    );
  });
});

it('grows at once, and shrinks only when the wind fills under half of it', () => {
  let axis = windAxisFor(0, 'kt');
  const tops = [18, 21, 18, 21, 15, 14].map((peak) => {
    axis = windAxisFor(peak, 'kt', axis);
    return axis.top;
  });
  expect(tops).toEqual([20, 30, 30, 30, 30, 20]);
});
