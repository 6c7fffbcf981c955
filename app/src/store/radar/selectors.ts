import {
  isRadarFresh,
  MINUTE,
  type PictureName,
  type RadarId,
} from '@livewind/core';
import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectNow } from '../connection/selectors';
import type { WindState } from '../index';

/** Nothing is asked while the radar is off, so after this long the rider may simply try again. */
const FAILURE_HOLDS_FOR = 5 * MINUTE;

export const selectRadarOn = ({ radar }: WindState): boolean => radar.on;

export const selectAreasInView = ({ radar }: WindState): RadarId[] =>
  radar.inView;

export const selectPictureExpired = (
  state: WindState,
  id: RadarId
): boolean => {
  const at = state.radar.pictures[id];
  return (
    at !== undefined &&
    (state.connection.clockMovedBack ||
      !isRadarFresh(Date.parse(at), selectNow(state)))
  );
};

const selectLivePictureTime = (
  state: WindState,
  id: RadarId
): string | undefined =>
  selectPictureExpired(state, id) ? undefined : state.radar.pictures[id];

const isSameList = (a: PictureName[], b: PictureName[]): boolean =>
  a.length === b.length &&
  a.every((picture, index) => shallowEqual(picture, b[index]));

/** What lies on the map. The list keeps its identity as the clock ticks. */
export const selectShownPictures = lruMemoize(
  (state: WindState): PictureName[] =>
    state.radar.inView.flatMap((id) => {
      const at = selectLivePictureTime(state, id);
      return at ? [{ id, at }] : [];
    }),
  { resultEqualityCheck: isSameList }
);

const selectAreaFailing = (state: WindState, id: RadarId): boolean => {
  const failedAt = state.radar.failures[id];
  if (failedAt === undefined) return selectPictureExpired(state, id);
  return state.radar.on || selectNow(state) - failedAt < FAILURE_HOLDS_FOR;
};

/** False outside the coverage, and when every area in view is failing. */
export const selectRadarAvailable = (state: WindState): boolean =>
  state.radar.inView.some((id) => !selectAreaFailing(state, id));
