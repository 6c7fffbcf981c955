import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { type KnownTrend, shownChange, trendOf } from '../src/trend';
import { fromKnots, WIND_UNITS } from '../src/units';
import { NOW, readingAged } from './readings';

/** From knots by minutes old. */
const trendFrom = (knotsByAge: Record<number, number>) =>
  trendOf(
    Object.entries(knotsByAge).map(([age, speedKt]) =>
      readingAged(Number(age), { speedKt })
    ),
    NOW
  );

const changing = (from: number, to: number) =>
  trendFrom({ 75: from, 65: from, 15: to, 5: to }) as KnownTrend;

const knots = fc.integer({ min: 0, max: 4000 }).map((n) => n / 100);

describe('trendOf', () => {
  it.each([
    [{ 75: 10, 65: 10, 15: 13, 5: 13 }, 'building', 3],
    [{ 75: 10, 65: 10, 15: 13, 5: 12.9 }, 'steady', 2.95],
    [{ 75: 16.4, 65: 16.4, 15: 13.4, 5: 13.4 }, 'dropping', -3],
    [{ 95: 5, 65: 10, 35: 30, 5: 12 }, 'steady', 2],
  ])('reads %j as %s', (knotsByAge, word, changeKt) => {
    expect(trendFrom(knotsByAge)).toEqual({ word, changeKt });
  });

  it.each([
    [{ 70: 10, 10: 20, 5: 20 }, 'tooFew'],
    [{ 121: 10, 70: 10, 10: 20, 5: 20 }, 'tooFew'],
    [{ 40: 10, 30: 12, 20: 15, 10: 20 }, 'noneEarlier'],
    [{ 100: 10, 70: 10, 60: 10, 45: 20 }, 'noneRecent'],
  ])('finds no trend in %j: %s', (knotsByAge, why) => {
    expect(trendFrom(knotsByAge)).toEqual({ word: null, why });
  });

  it('includes the ends of both spans, and nothing beyond them', () => {
    expect(
      trendFrom({ 81: 90, 80: 8, 60: 12, 59: 90, 21: 90, 20: 14, 0: 16 })
    ).toEqual({ word: 'building', changeKt: 5 });
  });

  it('counts a reading published ahead as recent', () => {
    expect(trendFrom({ 70: 10, 50: 10, 40: 10, [-5]: 15 }).word).toBe(
      'building'
    );
  });

  it('turns at exactly 3 kt from any speed', () => {
    fc.assert(
      fc.property(knots, (speed) => {
        expect(changing(speed, speed + 3).word).toBe('building');
        expect(changing(speed + 3, speed).word).toBe('dropping');
        expect(changing(speed, speed + 2.99).word).toBe('steady');
        expect(changing(speed + 2.99, speed).word).toBe('steady');
      })
    );
  });

  it('ignores the wind outside the two spans', () => {
    fc.assert(
      fc.property(knots, knots, knots, (from, to, other) => {
        expect(trendFrom({ 100: other, 70: from, 40: other, 10: to })).toEqual(
          changing(from, to)
        );
      })
    );
  });
});

describe('shownChange', () => {
  it.each([
    [2.6, 'kt', 2],
    [-2.6, 'kt', -2],
    [-0.2, 'kt', 0],
    [5, 'kt', 5],
    [2.99, 'm/s', 1],
    [3, 'm/s', 2],
    [2.99, 'km/h', 5],
    [-3, 'km/h', -6],
  ] as const)(
    'shows a change of %d kt in %s as %i',
    (changeKt, unit, shown) => {
      expect(shownChange(changing(20, 20 + changeKt), unit)).toBe(shown);
    }
  );

  it.each(WIND_UNITS)('never contradicts the word, in %s', (unit) => {
    const threshold = fromKnots(3, unit);
    fc.assert(
      fc.property(fc.integer({ min: -600, max: 600 }), (hundredths) => {
        const trend = changing(20, 20 + hundredths / 100);
        const shown = shownChange(trend, unit);
        expect(shown >= threshold).toBe(trend.word === 'building');
        expect(shown <= -threshold).toBe(trend.word === 'dropping');
        expect(Math.abs(shown - fromKnots(trend.changeKt, unit))).toBeLessThan(
          1
        );
      })
    );
  });
});
