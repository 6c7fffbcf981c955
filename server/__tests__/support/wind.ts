import { type Measurement, MINUTE, type Reading, toIso } from '@livewind/core';

import type { FeedBatch, FeedStation } from '../../src/feeds/contract';

export const LEUCATE: FeedStation = {
  id: 'meteofrance-11202001',
  name: 'Leucate',
  lat: 42.917,
  lon: 3.06,
  elevation: 42,
  cadenceMin: 6,
  country: 'FR',
};

export const HVIDE_SANDE: FeedStation = {
  id: 'dmi-06058',
  name: 'Hvide Sande',
  lat: 56.007,
  lon: 8.141,
  elevation: 2,
  cadenceMin: 10,
  country: 'DK',
};

/** A community station, whose position decides its country. */
export const BEACH_MAST: FeedStation = {
  id: 'openwindmap-77',
  name: 'Beach mast',
  lat: 43.1,
  lon: 3.125,
  elevation: null,
  cadenceMin: 5,
  country: null,
};

export const PARIS = { lat: 48.857, lon: 2.352 };
export const BARCELONA = { lat: 41.38, lon: 2.19 };

export const minutesAgo = (minutes: number) => Date.now() - minutes * MINUTE;

export const measured = (
  { id }: Pick<FeedStation, 'id'>,
  observedAt: number,
  wind: Partial<Measurement> = {}
): Measurement => ({
  stationId: id,
  observedAt,
  speedKt: 18,
  gustKt: null,
  directionDeg: 315,
  ...wind,
});

/** The stations, each with a reading of five minutes ago. */
export const reporting = (...stations: FeedStation[]): FeedBatch => ({
  stations,
  measurements: stations.map((station) => measured(station, minutesAgo(5))),
});

export const readingAt = (
  observedAt: number,
  fields: Partial<Reading> = {}
): Reading => ({
  stationId: LEUCATE.id,
  observedAt: toIso(observedAt),
  receivedAt: toIso(observedAt),
  speedKt: 18,
  gustKt: null,
  directionDeg: 315,
  ...fields,
});
