import type { WindStore } from '../index';
import { selectTracked } from './selectors';
import { closestChanged } from './slice';

/** Notes the closest station, which stays tracked while the app is offline or nothing is live. */
export const rememberClosest = (store: WindStore): void => {
  store.subscribe(() => {
    const state = store.getState();
    const tracked = selectTracked(state);
    if (
      tracked?.reason === 'closest' &&
      tracked.stationId !== state.tracking.lastClosestId
    ) {
      store.dispatch(closestChanged(tracked.stationId));
    }
  });
};
