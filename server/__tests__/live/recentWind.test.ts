import { MINUTE, timeOf, trendOf } from '@livewind/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { recentWindOf } from '../../src/live/recentWind';
import { readingAt } from '../support/wind';

it('never gives a remembered answer that differs from a fresh one', () =>
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.tuple(fc.nat(130), fc.nat(30)), {
        selector: ([minute]) => minute,
        minLength: 6,
      }),
      fc.constantFrom(15 * MINUTE, 120 * MINUTE, 200 * MINUTE),
      (samples, span) => {
        const history = samples
          .toSorted(([a], [b]) => a - b)
          .map(([minute, speedKt]) => readingAt(minute * MINUTE, { speedKt }));
        // Just before, on and just after each minute, and at last a step back.
        const moments = Array.from({ length: 50 }, (_, n) => (110 + n) * MINUTE)
          .flatMap((time) => [time - 1, time, time + 1])
          .concat(100 * MINUTE);
        expect(moments.map((now) => recentWindOf(history, span, now))).toEqual(
          moments.map((now) => ({
            readings: history.filter((each) => now - timeOf(each) <= span),
            trend: trendOf(history, now).word,
          }))
        );
      }
    )
  ));
