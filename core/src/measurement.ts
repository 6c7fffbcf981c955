import type { Reading } from './schemas/wind';
import { MINUTE } from './time';

export const HIGHEST_BELIEVABLE_KT = 150;
/** DMI publishes some readings a few minutes before their own time. */
export const FURTHEST_AHEAD = 10 * MINUTE;

/** What a feed reported, in knots and not yet judged. Null is missing. */
export interface Measurement {
  stationId: string;
  observedAt: number;
  speedKt: number | null;
  gustKt: number | null;
  directionDeg: number | null;
}

export type Wind = Pick<Reading, 'speedKt' | 'gustKt' | 'directionDeg'>;

const isWithin = (value: number | null, highest: number): value is number =>
  value !== null && value >= 0 && value <= highest;

/** Two decimals, but never up to a half: 3.499 kt must still show as 3. */
const toHundredths = (knots: number): number =>
  Math.min(Math.round(knots * 100), Math.round(knots) * 100 + 49) / 100 + 0;

/** The believable part of a measurement, or null when it makes no reading. */
export const believableWind = (
  { observedAt, speedKt, gustKt, directionDeg }: Measurement,
  now: number
): Wind | null => {
  if (!isWithin(speedKt, HIGHEST_BELIEVABLE_KT)) return null;
  if (!Number.isFinite(observedAt) || observedAt > now + FURTHEST_AHEAD)
    return null;
  const speed = toHundredths(speedKt);
  return {
    speedKt: speed,
    gustKt:
      isWithin(gustKt, HIGHEST_BELIEVABLE_KT) && gustKt >= speedKt
        ? toHundredths(gustKt)
        : null,
    directionDeg:
      speed > 0 && isWithin(directionDeg, 360)
        ? (Math.round(directionDeg) % 360) + 0
        : null,
  };
};
