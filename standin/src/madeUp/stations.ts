import {
  type FeedId,
  feedOf,
  fromKnots,
  HOUR,
  MINUTE,
  SECOND,
  toKnots,
  type WindUnit,
} from '@livewind/core';

import type { StandinReading, StandinStation } from '../stations';
import { DEMO_SPOTS, type DemoSpot, SILENT_SPOT_ID } from './spots';
import { madeUpWindAt } from './wind';

const HISTORY = 3 * HOUR;
const SILENT_BEFORE_START = 45 * MINUTE;

interface Habits {
  cadenceMin: number;
  /** From the observation to its publication. */
  delay: number;
  unit: WindUnit;
  speedStep: number;
  degreeStep: number;
  /** Community stations do not report on the clock's marks. */
  keepsOwnTime?: true;
}

// prettier-ignore
const HABITS: Record<FeedId, Habits> = {
  meteofrance: { cadenceMin: 6,  delay: 186 * SECOND, unit: 'm/s',  speedStep: 0.1,  degreeStep: 10 },
  dmi:         { cadenceMin: 10, delay: MINUTE,       unit: 'm/s',  speedStep: 0.1,  degreeStep: 1 },
  arso:        { cadenceMin: 10, delay: 4 * MINUTE,   unit: 'm/s',  speedStep: 0.1,  degreeStep: 1 },
  dhmz:        { cadenceMin: 60, delay: 8 * MINUTE,   unit: 'm/s',  speedStep: 0.1,  degreeStep: 45 },
  openwindmap: { cadenceMin: 5,  delay: 0,            unit: 'km/h', speedStep: 0.25, degreeStep: 22.5, keepsOwnTime: true },
};

const toStep = (value: number, step: number): number =>
  Math.round(value / step) * step;

const readingsOf = (spot: DemoSpot, until: number): StandinReading[] => {
  const { cadenceMin, delay, unit, speedStep, degreeStep, keepsOwnTime } =
    HABITS[feedOf(spot.id)!];
  const cadence = (spot.cadenceMin ?? cadenceMin) * MINUTE;
  const offset = keepsOwnTime ? DEMO_SPOTS.indexOf(spot) * 67 * SECOND : 0;
  const newest = until - ((until - offset) % cadence);
  const asMeasured = (knots: number): number =>
    toKnots(toStep(fromKnots(knots, unit), speedStep), unit);
  return Array.from({ length: HISTORY / cadence + 1 }, (_, back) => {
    const observedAt = newest - back * cadence;
    const wind = madeUpWindAt(spot, observedAt);
    return {
      observedAt,
      publishedAt: observedAt + delay,
      speedKt: asMeasured(wind.speedKt),
      gustKt: asMeasured(wind.gustKt),
      directionDeg: toStep(wind.directionDeg, degreeStep) % 360,
    };
  });
};

/** The demo's stations as they stand at `now`, each reporting as its real feed would. */
export const demoStationsAt = (
  now: number,
  startedAt: number = now
): StandinStation[] =>
  DEMO_SPOTS.map((spot) => ({
    ...spot,
    readings: readingsOf(
      spot,
      spot.id === SILENT_SPOT_ID ? startedAt - SILENT_BEFORE_START : now
    ),
  }));
