import { isActive, MINUTE, type Reading, SECOND } from '@livewind/core';

import { watchConnectivity } from '@device/connectivity';
import type { Stop } from '@device/foreground';
import { followReadings } from '@network/readingStream';

import { selectFeedsDown, selectNow } from '../connection/selectors';
import { connectivityChanged } from '../connection/slice';
import type { WindThunk } from '../index';
import { readingsArrived } from '../windEvents';
import { refreshStations } from './refreshStations';
import { selectStationsById } from './selectors';

/** The stream tells of a feed's readings, but not of its failure. */
const ASK_AFTER_FEEDS_EVERY = 3 * SECOND;

/** The poll and the stream. The poll alone decides whether the app is online. */
export const keepWindFresh = (): WindThunk<Stop> => (dispatch, getState) => {
  const requests = new AbortController();
  let fetching = false;
  let wantedAgain = false;
  let nextAsking: ReturnType<typeof setTimeout>;

  // One request at a time, so that station lists cannot arrive out of order.
  const refresh = async (): Promise<void> => {
    wantedAgain = true;
    if (fetching) return;
    fetching = true;
    while (wantedAgain && !requests.signal.aborted) {
      wantedAgain = false;
      clearTimeout(nextAsking);
      const { awaitsFeeds } = await dispatch(refreshStations(requests.signal));
      if (awaitsFeeds) nextAsking = setTimeout(refresh, ASK_AFTER_FEEDS_EVERY);
    }
    fetching = false;
  };

  const bringsNewStation = (reading: Reading): boolean =>
    !selectStationsById(getState())[reading.stationId]?.active &&
    isActive(reading, selectNow(getState()));

  const openStream = (): Stop =>
    followReadings({
      onOpen: refresh,
      onReadings: (readings) => {
        dispatch(readingsArrived(readings));
        if (selectFeedsDown(getState()) || readings.some(bringsNewStation))
          void refresh();
      },
    });

  void refresh();
  const poll = setInterval(refresh, MINUTE);
  let closeStream = openStream();
  const stopWatching = watchConnectivity((connected) => {
    const isBack = connected && !getState().connection.deviceConnected;
    dispatch(connectivityChanged(connected));
    if (!isBack) return;
    void refresh();
    closeStream();
    closeStream = openStream();
  });

  return () => {
    requests.abort();
    clearInterval(poll);
    clearTimeout(nextAsking);
    closeStream();
    stopWatching();
  };
};
