import type { Box } from '@livewind/core';

import type { KnownStation } from '@network/wind';

import { selectNow } from '../connection/selectors';
import type { WindState } from '../index';
import { selectStationsById } from '../stations/selectors';
import { selectTracked } from '../tracking/selectors';

export const selectMapView = (state: WindState): Box | null =>
  state.replay.mapView;

/** The app's clock can lag the server's by a second or two, but no frame lies in the future. */
export const selectReplayNow = (state: WindState): number => {
  const { frames } = state.replay;
  return Math.max(selectNow(state), frames[frames.length - 1]?.at ?? 0);
};

/** The station that the rider chose, or else the tracked one. */
export const selectComparedStation = (
  state: WindState,
  chosenId: string | undefined
): KnownStation | undefined => {
  const known = (id: string | undefined): KnownStation | undefined => {
    const station = selectStationsById(state)[id ?? ''];
    return id !== undefined && station?.id === id ? station : undefined;
  };
  return known(chosenId) ?? known(selectTracked(state)?.stationId);
};
