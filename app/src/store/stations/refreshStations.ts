import { isLive } from '@livewind/core';

import { fetchAllStations, fetchFeedStates } from '@network/wind';

import { feedsChecked, fetchFailed, fetchSucceeded } from '../connection/slice';
import type { WindThunk } from '../index';
import { serverSwapped, stationsAnswered } from '../windEvents';
import { selectIsDemo } from './selectors';

const areFeedsDown = async (signal: AbortSignal): Promise<boolean> =>
  (await fetchFeedStates(signal)).every(
    (state) => state === 'failing' || state === 'off'
  );

export const refreshStations =
  (signal: AbortSignal): WindThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      const { stations, demo = false, clock } = await fetchAllStations(signal);
      if (demo !== selectIsDemo(getState())) dispatch(serverSwapped());
      dispatch(stationsAnswered({ stations, demo }));
      dispatch(fetchSucceeded({ ...clock, answeredAt: Date.now() }));
      const anyLive = stations.some(({ latest }) =>
        isLive(latest, clock.serverTime)
      );
      dispatch(
        feedsChecked({ down: !anyLive && (await areFeedsDown(signal)) })
      );
    } catch {
      if (!signal.aborted) dispatch(fetchFailed());
    }
  };
