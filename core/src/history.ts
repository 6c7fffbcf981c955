import type { Reading } from './schemas/wind';
import { MINUTE } from './time';

export const CHART_MINUTES = 120;
export const CHART_WINDOW = CHART_MINUTES * MINUTE;
const LONGEST_JOINED_GAP = 20 * MINUTE;

export const timeOf = (reading: Pick<Reading, 'observedAt'>): number =>
  Date.parse(reading.observedAt);

/** A later observation wins; for the same one, the later correction. */
export const supersedes = (candidate: Reading, held: Reading): boolean =>
  (timeOf(candidate) - timeOf(held) ||
    Date.parse(candidate.receivedAt) - Date.parse(held.receivedAt)) > 0;

/** One station's readings, oldest first and one per time, whatever order they came in. */
export const mergeReadings = (
  held: readonly Reading[],
  incoming: readonly Reading[]
): Reading[] => {
  const byTime = new Map<number, Reading>();
  for (const reading of [...held, ...incoming]) {
    const rival = byTime.get(timeOf(reading));
    if (!rival || supersedes(reading, rival))
      byTime.set(timeOf(reading), reading);
  }
  return [...byTime].sort(([a], [b]) => a - b).map(([, reading]) => reading);
};

export const inChartWindow = <R extends Pick<Reading, 'observedAt'>>(
  readings: readonly R[],
  now: number
): R[] => readings.filter((reading) => now - timeOf(reading) <= CHART_WINDOW);

export const breaksLine = (earlier: Reading, later: Reading): boolean =>
  timeOf(later) - timeOf(earlier) > LONGEST_JOINED_GAP;

export const meanSpeedKt = (
  readings: readonly Pick<Reading, 'speedKt'>[]
): number =>
  readings.reduce((sum, { speedKt }) => sum + speedKt, 0) / readings.length;

export interface WindSummary {
  lowestKt: number;
  meanKt: number;
  highestKt: number;
  /** The latest of the strongest gusts. */
  topGust: { gustKt: number; observedAt: string } | null;
}

export const summarize = (readings: readonly Reading[]): WindSummary | null => {
  if (readings.length === 0) return null;
  const speeds = readings.map(({ speedKt }) => speedKt);
  return {
    lowestKt: Math.min(...speeds),
    meanKt: meanSpeedKt(readings),
    highestKt: Math.max(...speeds),
    topGust: readings.reduce<WindSummary['topGust']>(
      (top, { gustKt, observedAt }) =>
        gustKt !== null && gustKt >= (top?.gustKt ?? 0)
          ? { gustKt, observedAt }
          : top,
      null
    ),
  };
};
