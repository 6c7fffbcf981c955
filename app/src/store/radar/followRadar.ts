import {
  type Box,
  MINUTE,
  type RadarId,
  radarsIn,
  SECOND,
} from '@livewind/core';

import type { Stop } from '@device/foreground';
import { fetchPictureTime } from '@network/radar';

import { selectNow, selectShowsOfflineBanner } from '../connection/selectors';
import type { WindThunk } from '../index';
import { selectPictureExpired, selectShownPictures } from './selectors';
import {
  areasCameInView,
  areasFailed,
  pictureForgotten,
  pictureNamed,
} from './slice';

/** A server that had only just begun a slow download has its picture by then. */
const RETRY_AFTER = 20 * SECOND;

export const tilesFailed = (): WindThunk => (dispatch, getState) => {
  const ids = selectShownPictures(getState()).map(({ id }) => id);
  if (ids.length > 0)
    dispatch(areasFailed({ ids, now: selectNow(getState()) }));
};

/** Offline, a new view gets no tiles, and would look dry. */
export const mapSettledOn =
  (box: Box): WindThunk =>
  (dispatch, getState) => {
    dispatch(areasCameInView(radarsIn(box)));
    if (selectShowsOfflineBanner(getState())) dispatch(tilesFailed());
  };

/** Keeps one area's picture new. Each area is asked for alone, so that a slow service delays no other. */
export const followRadar =
  (id: RadarId): WindThunk<Stop> =>
  (dispatch, getState) => {
    const requests = new AbortController();
    let timer: ReturnType<typeof setTimeout>;

    // Offline, the picture that is drawn already stays, with its age.
    const mayKeepPicture = (): boolean =>
      selectShowsOfflineBanner(getState()) &&
      selectShownPictures(getState()).some((shown) => shown.id === id);

    const ask = async (): Promise<void> => {
      const at = await fetchPictureTime(id, requests.signal).catch(() => null);
      if (requests.signal.aborted) return;
      if (at) dispatch(pictureNamed({ id, at }));
      else if (!mayKeepPicture())
        dispatch(areasFailed({ ids: [id], now: selectNow(getState()) }));
      timer = setTimeout(ask, at ? MINUTE : RETRY_AFTER);
    };

    // A picture that aged while nobody looked is not a failure of the service.
    if (selectPictureExpired(getState(), id)) dispatch(pictureForgotten(id));
    void ask();
    return () => {
      requests.abort();
      clearTimeout(timer);
    };
  };
