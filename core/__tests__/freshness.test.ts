import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ageOf,
  freshnessOf,
  isActive,
  isLive,
  isOffline,
  shownAge,
  staleAtOf,
} from '../src/freshness';
import { HOUR, MINUTE, SECOND } from '../src/time';
import { NOW, readingAged } from './readings';

describe('freshnessOf', () => {
  it('is live at exactly 30 minutes, and stale a second later', () => {
    expect(freshnessOf(readingAged(30), NOW, false)).toBe('live');
    expect(freshnessOf(readingAged(30), NOW + SECOND, false)).toBe('stale');
  });

  it('keeps a reading from 10 minutes ahead live, with an age of 0', () => {
    expect(freshnessOf(readingAged(-10), NOW, false)).toBe('live');
    expect(ageOf(readingAged(-10), NOW)).toBe(0);
  });

  it('does not trust a clock that is an hour behind the reading', () => {
    expect(freshnessOf(readingAged(0), NOW - HOUR, false)).toBe('stale');
  });

  it('greys even the newest reading when offline', () => {
    expect(freshnessOf(readingAged(0), NOW, true)).toBe('offline');
  });

  it('is live until staleAtOf, and never after', () => {
    fc.assert(
      fc.property(
        fc.nat(600),
        fc.integer({ min: -30 * MINUTE, max: HOUR }),
        (age, past) => {
          const reading = readingAged(age);
          expect(isLive(reading, staleAtOf(reading) + past)).toBe(past <= 0);
        }
      )
    );
  });
});

describe('isActive', () => {
  it('needs a reading under 24 hours old', () => {
    expect(isActive(readingAged(24 * 60), NOW - SECOND)).toBe(true);
    expect(isActive(readingAged(24 * 60), NOW)).toBe(false);
  });
});

describe('isOffline', () => {
  it.each([
    ['at the fetch', NOW, false],
    ['exactly 2 minutes after it', NOW - 2 * MINUTE, false],
    ['a second later', NOW - 2 * MINUTE - SECOND, true],
    ['after a two-hour sleep', NOW - 2 * HOUR, true],
    ['when the clock has moved backwards', NOW + SECOND, true],
    ['before any fetch', null, true],
  ])('judges the connection %s', (_when, lastFetchAt, offline) => {
    expect(isOffline(lastFetchAt, NOW)).toBe(offline);
  });
});

describe('shownAge', () => {
  it.each([
    [-5, 'live', { unit: 'now' }],
    [0.99, 'live', { unit: 'now' }],
    [0.5, 'offline', { unit: 'minutes', count: 1 }],
    [1, 'live', { unit: 'minutes', count: 1 }],
    [119.99, 'stale', { unit: 'minutes', count: 119 }],
    [120, 'stale', { unit: 'hours', count: 2 }],
    [239, 'stale', { unit: 'hours', count: 3 }],
  ] as const)('shows %d minutes, %s, as %o', (age, freshness, shown) => {
    expect(shownAge(readingAged(age), NOW, freshness)).toEqual(shown);
  });

  it('never calls a grey reading "now"', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -600, max: 600 }),
        fc.constantFrom('stale', 'offline'),
        (seconds, freshness) => {
          expect(shownAge(readingAged(seconds / 60), NOW, freshness).unit).toBe(
            'minutes'
          );
        }
      )
    );
  });
});
