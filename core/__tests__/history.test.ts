import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  breaksLine,
  inChartWindow,
  mergeReadings,
  summarize,
  supersedes,
  timeOf,
} from '../src/history';
import { MINUTE, SECOND, toIso } from '../src/time';
import { NOW, readingAged } from './readings';

const LATER = toIso(NOW + MINUTE);

describe('mergeReadings', () => {
  it('holds one reading for a time, however that time is written', () => {
    const again = readingAged(10, { observedAt: '2026-07-14T10:30:00.000Z' });
    expect(mergeReadings([readingAged(10)], [again])).toEqual([
      readingAged(10),
    ]);
  });

  it('takes a late gust, and does not lose it to the earlier version', () => {
    const corrected = readingAged(10, { gustKt: 19, receivedAt: LATER });
    expect(mergeReadings([readingAged(10)], [corrected])).toEqual([corrected]);
    expect(mergeReadings([corrected], [readingAged(10)])).toEqual([corrected]);
  });

  it('files an older reading that arrives later behind the newest', () => {
    const [older, newest] = [
      readingAged(20, { receivedAt: LATER }),
      readingAged(10),
    ];
    expect(mergeReadings([newest], [older])).toEqual([older, newest]);
    expect(supersedes(older, newest)).toBe(false);
  });

  it('gives one history, oldest first, whatever the order of arrival', () => {
    const version = fc
      .tuple(fc.nat(12), fc.nat(3))
      .map(([age, correction]) =>
        readingAged(age * 10, {
          speedKt: age + correction,
          receivedAt: toIso(NOW + correction * SECOND),
        })
      );
    const arrivals = fc
      .array(version, { maxLength: 30 })
      .chain((all) =>
        fc.tuple(
          fc.constant(all),
          fc.shuffledSubarray(all, { minLength: all.length })
        )
      );
    fc.assert(
      fc.property(arrivals, ([all, shuffled]) => {
        const merged = mergeReadings([], all);
        expect(
          shuffled.reduce<typeof all>(
            (held, one) => mergeReadings(held, [one]),
            []
          )
        ).toEqual(merged);
        expect(merged.map(timeOf)).toEqual(
          [...new Set(all.map(timeOf))].sort((a, b) => a - b)
        );
      })
    );
  });
});

describe('inChartWindow', () => {
  it('keeps the last 120 minutes, and a reading published ahead', () => {
    const readings = [120.01, 120, 0, -5].map((age) => readingAged(age));
    expect(inChartWindow(readings, NOW)).toEqual(readings.slice(1));
  });
});

describe('breaksLine', () => {
  it('keeps the line over exactly 20 minutes, and no longer', () => {
    expect(breaksLine(readingAged(20), readingAged(0))).toBe(false);
    expect(breaksLine(readingAged(20.01), readingAged(0))).toBe(true);
  });
});

describe('summarize', () => {
  it('gives the range, the mean and the latest of the strongest gusts', () => {
    expect(
      summarize([
        readingAged(30, { speedKt: 10, gustKt: 25 }),
        readingAged(20, { speedKt: 20, gustKt: 25 }),
        readingAged(10, { speedKt: 12, gustKt: 14 }),
        readingAged(0, { speedKt: 14 }),
      ])
    ).toEqual({
      lowestKt: 10,
      meanKt: 14,
      highestKt: 20,
      topGust: { gustKt: 25, observedAt: '2026-07-14T10:20:00Z' },
    });
  });

  it('makes up nothing that was not measured', () => {
    expect(summarize([])).toBeNull();
    expect(summarize([readingAged(0)])?.topGust).toBeNull();
  });
});
