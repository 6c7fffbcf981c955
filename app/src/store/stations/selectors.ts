import type { Reading } from '@livewind/core';
import { createSelector } from '@reduxjs/toolkit';

import type { KnownStation } from '@network/wind';

import type { WindState } from '../index';

export const selectStationsById = (
  state: WindState
): Record<string, KnownStation | undefined> => state.stations.byId;

export const selectLatestById = (
  state: WindState
): Record<string, Reading | undefined> => state.stations.latest;

export const selectIsDemo = (state: WindState): boolean => state.stations.demo;

export const selectActiveStations = createSelector(
  (state: WindState) => state.stations.byId,
  (byId): KnownStation[] => Object.values(byId).filter(({ active }) => active)
);
