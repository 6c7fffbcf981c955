import {
  byDistance,
  chooseTracked,
  type NearbyStation,
  type Tracked,
} from '@livewind/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectNow, selectOffline } from '../connection/selectors';
import type { WindState } from '../index';
import { selectRiderPosition } from '../rider/selectors';
import {
  selectActiveStations,
  selectLatestById,
  selectStationsById,
} from '../stations/selectors';

export const selectHomeStationId = (state: WindState): string | null =>
  state.account.profile.homeStationId;

/** Nearest first. Distances are worked out again only when the rider or a station moves. */
export const selectNearby = createSelector(
  [selectActiveStations, selectRiderPosition],
  (stations, rider): NearbyStation[] =>
    rider ? byDistance(stations, rider) : []
);

export const selectTracked = createSelector(
  [
    selectNearby,
    selectStationsById,
    selectLatestById,
    selectHomeStationId,
    (state: WindState) => state.tracking.lastClosestId,
    selectNow,
    selectOffline,
  ],
  (
    nearby,
    byId,
    latest,
    homeStationId,
    lastClosestId,
    now,
    offline
  ): Tracked | null =>
    chooseTracked({
      nearby,
      latestOf: (id) => (byId[id]?.active ? latest[id] : undefined),
      homeStationId,
      lastClosestId,
      now,
      offline,
    }),
  // The default memoizer would keep a result for every second that has passed.
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } }
);
