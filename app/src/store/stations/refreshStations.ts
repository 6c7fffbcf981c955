import { areFeedsDown, isLive } from '@livewind/core';

import { fetchAllStations, fetchFeedStates } from '@network/wind';

import { feedsChecked, fetchFailed, fetchSucceeded } from '../connection/slice';
import type { WindThunk } from '../index';
import { serverSwapped, stationsAnswered } from '../windEvents';
import { selectIsDemo } from './selectors';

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
        feedsChecked({
          down: !anyLive && areFeedsDown(await fetchFeedStates(signal)),
        })
      );
    } catch {
      if (!signal.aborted) dispatch(fetchFailed());
    }
  };
