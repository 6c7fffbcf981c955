import { fetchHistory, fetchOneStation, isNotFound } from '@network/wind';

import { selectNow } from '../connection/selectors';
import type { WindThunk } from '../index';
import { selectStationsById } from '../stations/selectors';
import { stationLookedUp } from '../stations/slice';
import { readingsArrived } from '../windEvents';
import { historyAnswered, historyFailed, historyWanted } from './slice';

/** Fetches a station that is not on the map, such as a silent one that is linked to or pinned. */
const lookUpStation =
  (stationId: string): WindThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectStationsById(getState())[stationId]) return;
    dispatch(stationLookedUp(await fetchOneStation(stationId)));
  };

export const loadHistory =
  (stationId: string): WindThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (getState().history.requests[stationId] === 'loading') return;
    dispatch(historyWanted(stationId));
    try {
      const [readings] = await Promise.all([
        fetchHistory(stationId),
        dispatch(lookUpStation(stationId)),
      ]);
      dispatch(
        historyAnswered({ stationId, readings, at: selectNow(getState()) })
      );
      dispatch(readingsArrived(readings.slice(-1)));
    } catch (error) {
      dispatch(
        historyFailed({
          stationId,
          why: isNotFound(error) ? 'unknownStation' : 'failed',
        })
      );
    }
  };
