import { fetchHistory, isNotFound } from '@network/wind';

import { selectNow } from '../connection/selectors';
import type { WindThunk } from '../index';
import { lookUpStation } from '../stations/lookUpStation';
import { readingsArrived } from '../windEvents';
import { historyAnswered, historyFailed, historyWanted } from './slice';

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
