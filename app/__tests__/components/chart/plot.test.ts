import { HOUR, MINUTE, timeOf } from '@livewind/core';
import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  nearestTo,
  spacedOut,
  timeTicks,
  xOf,
  yOf,
} from '@components/chart/plot';
import { clockText } from '@utils/clockText';

import { measured, NOW, plotWith, SEEDED } from './plotted';

const plot = plotWith();

it('spans the last 2 hours, and the wind from 0 to the top of its axis', () => {
  expect([xOf(plot, NOW - 2 * HOUR), xOf(plot, NOW)]).toEqual([
    plot.left,
    plot.right,
  ]);
  expect([yOf(plot, 0), yOf(plot, 40)]).toEqual([plot.bottom, plot.top]);
});

describe('timeTicks', () => {
  const labelsAt = (instant: string, room = 54, zone = 'Europe/Paris') => {
    moment.tz.setDefault(zone);
    const now = Date.parse(instant);
    return timeTicks(plotWith({ now, end: now }), room)
      .map(clockText)
      .join(' ');
  };
  afterAll(() => moment.tz.setDefault());

  it.each([
    ['by day', '2026-07-14T10:40:00Z', '11:00 11:30 12:00 12:30'],
    ['across midnight', '2026-07-14T22:40:00Z', '23:00 23:30 00:00 00:30'],
    ['as clocks go forward', '2026-03-29T01:40:00Z', '01:00 01:30 03:00 03:30'],
    ['as clocks go back', '2026-10-25T01:40:00Z', '02:00 02:30 02:00 02:30'],
  ])('gives round local times %s', (_when, instant, labels) => {
    expect(labelsAt(instant)).toBe(labels);
  });

  it('falls back to whole local hours for large text', () => {
    expect(labelsAt('2026-07-14T10:40:00Z', 100)).toBe('11:00 12:00');
    expect(labelsAt('2026-07-14T10:40:00Z', 100, 'Asia/Kolkata')).toBe(
      '15:00 16:00'
    );
  });
});

describe('spacedOut', () => {
  it('gives every reading of a 10-minute station an arrow on a phone', () => {
    const readings = [30, 20, 10, 0].map((age) => measured(age));
    expect(spacedOut(plot, readings, 20)).toEqual(readings);
  });

  it('keeps the newest arrow, and never lets two touch', () => {
    fc.assert(
      fc.property(
        fc.uniqueArray(fc.nat(120), {
          minLength: 1,
          maxLength: 120,
          size: 'max',
        }),
        fc.integer({ min: 200, max: 1200 }),
        (ages, right) => {
          const wide = plotWith({ right });
          const readings = ages
            .sort((a, b) => b - a)
            .map((age) => measured(age));
          const kept = spacedOut(wide, readings, 20);
          const xs = kept.map((reading) => xOf(wide, timeOf(reading)));
          expect(kept.at(-1)).toBe(readings.at(-1));
          expect(
            Math.min(...xs.slice(1).map((x, before) => x - xs[before]))
          ).toBeGreaterThanOrEqual(20);
        }
      ),
      SEEDED
    );
  });
});

describe('nearestTo', () => {
  it.each([
    [200, 0],
    [46, 0],
    [44, 1],
    [21, 1],
    [19, 2],
    [-30, 2],
  ])('snaps a finger at %i minutes ago to reading %i', (age, index) => {
    const readings = [measured(60), measured(30), measured(10)];
    expect(nearestTo(plot, readings, xOf(plot, NOW - age * MINUTE))).toBe(
      readings[index]
    );
  });
});
