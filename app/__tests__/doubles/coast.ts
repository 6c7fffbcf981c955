import { MINUTE, type Reading, type ReportingStation } from '@livewind/core';

export const NOON = new Date(2026, 5, 15, 12).getTime();

export const readingOf = (
  stationId: string,
  speedKt: number,
  minutesOld = 5
): Reading => {
  const observedAt = new Date(NOON - minutesOld * MINUTE).toISOString();
  return {
    stationId,
    observedAt,
    receivedAt: observedAt,
    speedKt,
    gustKt: speedKt + 5,
    directionDeg: 270,
  };
};

export const stationAt = (
  name: string,
  lat: number,
  lon: number,
  speedKt: number,
  minutesOld?: number
): ReportingStation => {
  const id = `dmi-${name.toLowerCase()}`;
  return {
    id,
    name,
    lat,
    lon,
    country: 'DK',
    sourceType: 'national',
    sourceName: 'DMI',
    elevation: 4,
    active: true,
    cadenceMin: 10,
    latest: readingOf(id, speedKt, minutesOld),
  };
};

export const RIDER = { lat: 55.6, lon: 12.6 };
export const KASTRUP = stationAt('Kastrup', 55.61, 12.64, 18);
export const VEDBAEK = stationAt('Vedbaek', 55.82, 12.57, 12);
/** Far outside the rider's first view. */
export const SKAGEN = stationAt('Skagen', 57.73, 10.63, 27);
