import { type Reading } from '@livewind/core';
import { shallowEqual } from 'react-redux';

import type { KnownStation } from '@network/wind';
import { type Standing, standingOf } from '@utils/standing';

import { selectNow, selectOffline } from '../connection/selectors';
import { useWindSelector } from '../hooks';
import { selectLatestById, selectStationsById } from './selectors';

export interface StationWind extends Standing {
  station: KnownStation;
  reading: Reading;
}

/** A station with its newest reading. Renders again only when something shown of it changes. */
export const useStationWind = (stationId: string): StationWind | null =>
  useWindSelector((state) => {
    const station = selectStationsById(state)[stationId];
    const reading = selectLatestById(state)[stationId];
    return station?.id === stationId && reading
      ? {
          station,
          reading,
          ...standingOf(reading, selectNow(state), selectOffline(state)),
        }
      : null;
  }, shallowEqual);
