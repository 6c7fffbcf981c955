import { type Reading, trendOf, type WindUnit } from '@livewind/core';
import moment from 'moment-timezone';

import { chartNote, chartSentence } from '@components/chart/chartWords';
import { startTranslations } from '@i18n/index';

import { measured, NOW } from './plotted';

const BUILDING = [
  measured(70, 10, 14),
  measured(50, 12, 16),
  measured(30, 19, 26),
  measured(10, 15, 20),
];

beforeAll(() => {
  startTranslations();
  moment.tz.setDefault('Europe/Paris');
});

describe('chartSentence', () => {
  const say = (readings: Reading[], unit: WindUnit = 'kt') =>
    chartSentence(readings, trendOf(readings, NOW), unit);

  it('gives the range, the top gust and the trend', () => {
    expect(say(BUILDING)).toBe(
      'Wind in the last 2 hours: from 10 knots to 19 knots, mean 14 knots. Top gust 26 knots at 12:10. Building, +5\u00a0kt in an hour.'
    );
  });

  it('speaks in the chosen unit', () => {
    expect(say(BUILDING, 'm/s')).toContain(
      'Top gust 13 metres per second at 12:10. Building, +3\u00a0m/s'
    );
  });

  it('leaves out a missing gust, and says why there is no trend', () => {
    expect(say([measured(10, 1), measured(0, 5)])).toBe(
      'Wind in the last 2 hours: from 1 knot to 5 knots, mean 3 knots. Too few readings for a trend.'
    );
  });

  it('says when there is nothing to sum up', () => {
    expect(say([])).toBe('No readings in the last 2 hours');
  });
});

describe('chartNote', () => {
  it.each([
    ['an ordinary chart', BUILDING, ''],
    ['an empty chart', [], ''],
    [
      'one reading',
      [measured(5, 12, 15)],
      'Only one reading in the last 2 hours.',
    ],
    ['a calm', [measured(10, 0, 0), measured(0, 0, 0.5)], 'Flat calm.'],
    ['puffs in a calm', [measured(10, 0, 0), measured(0, 0, 4)], ''],
    [
      'a station without gusts',
      [measured(10), measured(0)],
      'No gusts reported.',
    ],
    [
      'an hourly station',
      [measured(70, 12, 15), measured(10)],
      'Readings over 20 min apart are not joined.',
    ],
  ])('suits %s', (_chart, readings, note) => {
    expect(chartNote(readings, true)).toBe(note);
  });

  it('warns that saved readings may be behind', () => {
    expect(chartNote(BUILDING, false)).toBe(
      'Saved readings; newer ones may be missing.'
    );
  });
});
