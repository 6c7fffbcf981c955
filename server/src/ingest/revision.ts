import {
  believableWind,
  type Measurement,
  type Reading,
  toIso,
} from '@livewind/core';

import { isSameWind } from '../live/liveIndex';

/** The reading that a measurement makes, given the one held for the same time; null when it is no news. */
export const reviseReading = (
  measurement: Measurement,
  held: Reading | undefined,
  now: number
): Reading | null => {
  const speedKt = measurement.speedKt ?? held?.speedKt ?? null;
  const wind = believableWind({ ...measurement, speedKt }, now);
  if (!wind) return null;
  if (held?.speedKt === wind.speedKt) {
    // Feeds publish a reading's parts at different times: a repeat that lacks one does not erase it.
    if (measurement.gustKt === null) wind.gustKt = held.gustKt;
    if (measurement.directionDeg === null)
      wind.directionDeg = held.directionDeg;
    if (isSameWind(wind, held)) return null;
  }
  return {
    stationId: measurement.stationId,
    observedAt: toIso(measurement.observedAt),
    // Clients tell a correction by its later time, so it is later even if the clock is not.
    receivedAt: toIso(
      held ? Math.max(now, Date.parse(held.receivedAt) + 1) : now
    ),
    speedKt: wind.speedKt,
    gustKt: wind.gustKt,
    directionDeg: wind.directionDeg,
  };
};
