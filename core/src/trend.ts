import { ageOf } from './freshness';
import { inChartWindow, meanSpeedKt } from './history';
import type { Reading } from './schemas/wind';
import { MINUTE } from './time';
import { fromKnots, shownSpeed, type WindUnit } from './units';

export const TREND_WORDS = ['building', 'steady', 'dropping'] as const;
export type TrendWord = (typeof TREND_WORDS)[number];

const TREND_THRESHOLD_KT = 3;
const FEWEST_READINGS = 4;

/** The two compared spans, as ages with both ends included. */
export const TREND_SPANS = {
  earlier: { youngest: 60 * MINUTE, oldest: 80 * MINUTE },
  recent: { youngest: 0, oldest: 20 * MINUTE },
} as const;

export interface KnownTrend {
  word: TrendWord;
  changeKt: number;
}
export type Trend =
  KnownTrend | { word: null; why: 'tooFew' | 'noneRecent' | 'noneEarlier' };

type Sample = Pick<Reading, 'observedAt' | 'speedKt'>;

export const trendOf = (readings: readonly Sample[], now: number): Trend => {
  const inWindow = inChartWindow(readings, now);
  if (inWindow.length < FEWEST_READINGS) return { word: null, why: 'tooFew' };

  const [earlier, recent] = [TREND_SPANS.earlier, TREND_SPANS.recent].map(
    ({ youngest, oldest }) =>
      inWindow.filter((reading) => {
        const age = ageOf(reading, now);
        return age >= youngest && age <= oldest;
      })
  );
  if (recent.length === 0) return { word: null, why: 'noneRecent' };
  if (earlier.length === 0) return { word: null, why: 'noneEarlier' };

  // 13.4 − 16.4 is not quite −3 in floating point.
  const changeKt =
    Math.round((meanSpeedKt(recent) - meanSpeedKt(earlier)) * 1e6) / 1e6;
  if (Math.abs(changeKt) < TREND_THRESHOLD_KT)
    return { word: 'steady', changeKt };
  return { word: changeKt > 0 ? 'building' : 'dropping', changeKt };
};

/** The change as a whole number that stays on its word's side of the threshold: a steady +2.6 kt is +2. */
export const shownChange = (
  { word, changeKt }: KnownTrend,
  unit: WindUnit
): number => {
  const threshold = Math.ceil(fromKnots(TREND_THRESHOLD_KT, unit));
  const rounded = shownSpeed(Math.abs(changeKt), unit);
  const size =
    word === 'steady'
      ? Math.min(rounded, threshold - 1)
      : Math.max(rounded, threshold);
  return size === 0 ? 0 : Math.sign(changeKt) * size;
};
