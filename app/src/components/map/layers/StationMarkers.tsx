import type { Reading } from '@livewind/core';
import { createSelector } from '@reduxjs/toolkit';
import {
  type ReactElement,
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';

import { useTextScale } from '@components/common/useTextScale';
import type { KnownStation } from '@network/wind';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import { selectFoundPosition } from '@store/rider/selectors';
import { selectActiveStations } from '@store/stations/selectors';
import { standingOf } from '@utils/standing';

import type { Viewport } from '../viewport';
import { placeMarkers } from './placeMarkers';
import { groupsInView, indexStations } from './stationGroups';
import { MARKER_LARGEST_SCALE, StationMarker } from './StationMarker';

const NAMED_ZOOM = 8.8;

const selectStationIndex = createSelector(selectActiveStations, indexStations);

interface Props {
  viewport: Viewport;
  readings: Readonly<Record<string, Reading | undefined>>;
  now: number;
  /** In a replay, the moment that decides which readings are live. Ages still count from now. */
  frameAt?: number;
  offline: boolean;
  trackedId: string | undefined;
  /** Gets the stations that the pressed marker stands for. */
  onPress: (members: KnownStation[]) => void;
}

/** The markers of one moment. Each renders only when something of its own changes. */
export const StationMarkers = ({
  viewport,
  readings,
  now,
  frameAt,
  offline,
  trackedId,
  onPress,
}: Props): ReactElement => {
  const index = useWindSelector(selectStationIndex);
  const unit = useWindSelector(selectWindUnit);
  const rider = useWindSelector(selectFoundPosition);
  const scale = useTextScale(MARKER_LARGEST_SCALE);
  const groups = useMemo(
    () => groupsInView(index, viewport),
    [index, viewport]
  );

  const { zoom } = viewport;
  const named = zoom >= NAMED_ZOOM;
  const room = {
    width: (unit === 'kt' ? 78 : 106) * scale,
    height: (named ? 56 : 44) * scale,
  };
  const markers = placeMarkers({
    groups,
    readings,
    trackedId,
    rider,
    now: frameAt ?? now,
    zoom,
    room,
  });

  const shown = useRef({ markers, onPress });
  useLayoutEffect(() => {
    shown.current = { markers, onPress };
  });
  const press = useCallback((stationId: string): void => {
    const pressed = shown.current.markers.find(
      ({ station }) => station.id === stationId
    );
    if (pressed) shown.current.onPress(pressed.members);
  }, []);

  // A steady order, as the wind reorders the markers and a native map would remove and add them.
  const inOrder = [...markers].sort((a, b) =>
    a.station.id < b.station.id ? -1 : 1
  );
  return (
    <>
      {inOrder.map(({ station, reading, members, lat }) => (
        <StationMarker
          key={station.id}
          station={station}
          reading={reading}
          lat={lat}
          total={members.length}
          tracked={station.id === trackedId}
          named={named}
          unit={unit}
          replayed={frameAt !== undefined}
          onPress={press}
          {...standingOf(reading, now, offline)}
          live={standingOf(reading, frameAt ?? now, offline).live}
        />
      ))}
    </>
  );
};
