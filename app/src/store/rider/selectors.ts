import { distanceKm, type Position } from '@livewind/core';

import type { WindState } from '../index';
import type { Locating } from './slice';

export const selectRiderPosition = (state: WindState): Position | null =>
  state.rider.position;

export const selectLocating = (state: WindState): Locating =>
  state.rider.locating;

/** Null while the position is only a saved one. */
export const selectFoundPosition = (state: WindState): Position | null =>
  selectLocating(state) === 'found' ? state.rider.position : null;

export const selectDistanceKm = (
  state: WindState,
  place: Position
): number | null =>
  state.rider.position && distanceKm(state.rider.position, place);
