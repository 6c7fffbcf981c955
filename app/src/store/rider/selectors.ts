import { distanceKm, type Position } from '@livewind/core';

import type { WindState } from '../index';
import type { Locating } from './slice';

export const selectRiderPosition = (state: WindState): Position | null =>
  state.rider.position;

export const selectLocating = (state: WindState): Locating =>
  state.rider.locating;

export const selectDistanceKm = (
  state: WindState,
  place: Position
): number | null =>
  state.rider.position && distanceKm(state.rider.position, place);
