import {
  breaksLine,
  type Reading,
  summarize,
  type Trend,
  type WindUnit,
} from '@livewind/core';
import { t } from 'i18next';

import { clockText } from '@utils/clockText';
import { spokenSpeed, trendText } from '@utils/windText';

/** The chart in a few sentences, for a screen reader. */
export const chartSentence = (
  readings: readonly Reading[],
  trend: Trend,
  unit: WindUnit
): string => {
  const summary = summarize(readings);
  if (!summary) return t('detail:noReadings');
  const { lowestKt, meanKt, highestKt, topGust } = summary;
  const say = (knots: number): string => spokenSpeed(knots, unit);
  return [
    t('detail:summary', {
      lowest: say(lowestKt),
      mean: say(meanKt),
      highest: say(highestKt),
    }),
    topGust &&
      t('detail:summaryGust', {
        gust: say(topGust.gustKt),
        time: clockText(topGust.observedAt),
      }),
    `${trendText(trend, unit)}.`,
  ]
    .filter(Boolean)
    .join(' ');
};

/** Explains a chart that could be taken for a broken one. */
export const chartNote = (
  readings: readonly Reading[],
  current: boolean
): string => {
  if (readings.length === 0) return '';
  return [
    !current && t('detail:note.behind'),
    readings.length === 1 && t('detail:note.one'),
    readings.every(({ speedKt, gustKt }) => (gustKt ?? speedKt) < 1) &&
      t('detail:note.calm'),
    readings
      .slice(1)
      .some((reading, before) => breaksLine(readings[before], reading)) &&
      t('detail:note.sparse'),
    readings.every(({ gustKt }) => gustKt === null) && t('detail:note.noGusts'),
  ]
    .filter(Boolean)
    .join(' ');
};
