import {
  type FeedId,
  feedOf,
  fromKnots,
  type Position,
  stationIdOf,
  type WindUnit,
} from '@livewind/core';

/** What is left out or null is sent as the feed sends a missing value. */
export interface StandinReading {
  observedAt: number;
  speedKt: number | null;
  gustKt?: number | null;
  directionDeg?: number | null;
  /** The feed holds the reading back until then. By default it is out at once. */
  publishedAt?: number;
}

/**
 * Each format bends a reading as the real feed would: ARSO drops the seconds, and DHMZ gives the newest hour
 * alone, on the hour, with no gust and the nearest of eight compass points.
 */
export interface StandinStation extends Position {
  /** The id that the server will give it: `meteofrance-` and 8 digits, `openwindmap-` and a number, `dhmz-` and the name as a slug. */
  id: string;
  name: string;
  elevation?: number;
  /** Only ARSO's format says it: 30, or by default 10. */
  cadenceMin?: number;
  readings: StandinReading[];
}

export interface PublishedStation extends StandinStation {
  ownId: string;
}

/** One feed's stations with the readings that are out by now, newest first. */
export const publishedBy = (
  feed: FeedId,
  stations: readonly StandinStation[],
  now: number
): PublishedStation[] =>
  stations
    .filter(({ id }) => feedOf(id) === feed)
    .map((station) => ({
      ...station,
      ownId: station.id.slice(stationIdOf(feed, '').length),
      readings: station.readings
        .filter(({ publishedAt = now }) => publishedAt <= now)
        .sort((a, b) => b.observedAt - a.observedAt),
    }));

/** Finer than a real feed, so that a test's knots come back to the hundredth. */
export const inFeedUnit = (
  knots: number | null | undefined,
  unit: WindUnit
): number | null =>
  typeof knots === 'number' ? Number(fromKnots(knots, unit).toFixed(5)) : null;

/** Météo-France and DMI write north as 360 and calm as 0. */
export const calmCodedDirection = ({
  speedKt,
  directionDeg = null,
}: StandinReading): number | null => {
  if (speedKt === 0) return 0;
  return directionDeg === 0 ? 360 : directionDeg;
};
