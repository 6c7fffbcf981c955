import type { Wind } from './measurement';
import type { ForecastPoint } from './schemas/replay';
import { HOUR } from './time';

/** The model's step. Nothing is made up across a longer gap. */
const FORECAST_STEP = HOUR;

export const validTimeOf = ({ validAt }: ForecastPoint): number =>
  Date.parse(validAt);

const partWay = (from: number, to: number, share: number): number =>
  from + (to - from) * share;

/** The short way round: halfway from 350° to 10° is 0°. */
const partTurn = (from: number, to: number, share: number): number => {
  const turn = ((to - from + 540) % 360) - 180;
  return Math.round(from + turn * share + 360) % 360;
};

/** The forecast between its hours, from points that are oldest first. What either hour lacks is missing. */
export const forecastAt = (
  points: readonly ForecastPoint[],
  time: number
): Wind | null => {
  const next = points.findIndex((point) => validTimeOf(point) >= time);
  if (next === -1) return null;
  const later = points[next];
  const earlier = validTimeOf(later) === time ? later : points[next - 1];
  if (!earlier) return null;
  const gap = validTimeOf(later) - validTimeOf(earlier);
  if (gap > FORECAST_STEP) return null;

  const share = gap === 0 ? 0 : (time - validTimeOf(earlier)) / gap;
  return {
    speedKt: partWay(earlier.speedKt, later.speedKt, share),
    gustKt:
      earlier.gustKt === null || later.gustKt === null
        ? null
        : partWay(earlier.gustKt, later.gustKt, share),
    directionDeg:
      earlier.directionDeg === null || later.directionDeg === null
        ? null
        : partTurn(earlier.directionDeg, later.directionDeg, share),
  };
};

/** Oldest first. The newer run wins each hour that it has, and the older keeps the rest. */
export const mergeRuns = (
  older: readonly ForecastPoint[],
  newer: readonly ForecastPoint[]
): ForecastPoint[] =>
  [
    ...new Map(
      [...older, ...newer].map((point) => [validTimeOf(point), point])
    ).values(),
  ].sort((a, b) => validTimeOf(a) - validTimeOf(b));
