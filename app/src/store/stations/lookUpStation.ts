import { fetchOneStation } from '@network/wind';

import type { WindThunk } from '../index';
import { selectStationsById } from './selectors';
import { stationLookedUp } from './slice';

/** Fetches a station that is not on the map, such as a silent one that is linked to or pinned. */
export const lookUpStation =
  (stationId: string): WindThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectStationsById(getState())[stationId]) return;
    dispatch(stationLookedUp(await fetchOneStation(stationId)));
  };
