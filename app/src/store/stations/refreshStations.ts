import { areFeedsDown, isLive } from '@livewind/core';

import { fetchAllStations, fetchFeedStates } from '@network/wind';

import { feedsChecked, fetchFailed, fetchSucceeded } from '../connection/slice';
import type { WindThunk } from '../index';
import { serverSwapped, stationsAnswered } from '../windEvents';
import { selectIsDemo } from './selectors';

/** `awaitsFeeds`: nothing is live, and a feed has yet to give its first answer. */
export const refreshStations =
  (signal: AbortSignal): WindThunk<Promise<{ awaitsFeeds: boolean }>> =>
  async (dispatch, getState) => {
    try {
      const { stations, demo = false, clock } = await fetchAllStations(signal);
      if (demo !== selectIsDemo(getState())) dispatch(serverSwapped());
      dispatch(stationsAnswered({ stations, demo }));
      dispatch(fetchSucceeded({ ...clock, answeredAt: Date.now() }));
      const anyLive = stations.some(({ latest }) =>
        isLive(latest, clock.serverTime)
      );
      const feeds = anyLive ? [] : await fetchFeedStates(signal);
      dispatch(feedsChecked({ down: !anyLive && areFeedsDown(feeds) }));
      return { awaitsFeeds: feeds.some(({ state }) => state === 'starting') };
    } catch {
      if (!signal.aborted) dispatch(fetchFailed());
      return { awaitsFeeds: false };
    }
  };
