import { isActive, isLive } from './freshness';
import { distanceKm, type Position } from './places';
import type { Reading } from './schemas/wind';

/** Beyond this, a live station says little about the rider's own spot. */
export const FAR_KM = 50;

export interface NearbyStation {
  id: string;
  distanceKm: number;
}

export const byDistance = (
  stations: readonly (Position & { id: string })[],
  rider: Position
): NearbyStation[] =>
  stations
    .map((station) => ({
      id: station.id,
      distanceKm: distanceKm(rider, station),
    }))
    .sort((a, b) => a.distanceKm - b.distanceKm);

export interface TrackingFacts {
  /** Every station, nearest first; empty when the rider's position is unknown. */
  nearby: readonly NearbyStation[];
  /** Gives nothing for a station that has left the map. */
  latestOf: (stationId: string) => Reading | undefined;
  homeStationId: string | null;
  /** The station that was last tracked as the closest. */
  lastClosestId: string | null;
  now: number;
  offline: boolean;
}

export interface Tracked {
  stationId: string;
  reason: 'pinned' | 'closest';
  /** The rider has a pin, but its station has been silent for a day. */
  homeInactive: boolean;
  /** A stale station within reach, offered when the closest live one is far. */
  nearerStaleId: string | null;
}

export const chooseTracked = ({
  nearby,
  latestOf,
  homeStationId,
  lastClosestId,
  now,
  offline,
}: TrackingFacts): Tracked | null => {
  const passes = (id: string, test: typeof isLive): boolean => {
    const reading = latestOf(id);
    return reading !== undefined && test(reading, now);
  };
  // Offline, a reading's age says nothing about whether its station still reports.
  const isUsable = (id: string): boolean =>
    passes(id, offline ? () => true : isActive);

  if (homeStationId !== null && isUsable(homeStationId)) {
    return {
      stationId: homeStationId,
      reason: 'pinned',
      homeInactive: false,
      nearerStaleId: null,
    };
  }

  const nearest = nearby.find(({ id }) => isUsable(id));
  const live = nearby.find(({ id }) => passes(id, isLive));
  const kept = nearby.find(({ id }) => id === lastClosestId && isUsable(id));
  const closest = (offline ? (kept ?? live) : (live ?? kept)) ?? nearest;
  if (!closest || !nearest) return null;

  const offersNearer =
    closest.distanceKm > FAR_KM && nearest.distanceKm <= FAR_KM;
  return {
    stationId: closest.id,
    reason: 'closest',
    homeInactive: homeStationId !== null,
    nearerStaleId: offersNearer ? nearest.id : null,
  };
};
