import {
  selectNow,
  selectOffline,
  selectShowsOfflineBanner,
} from '@store/connection/selectors';
import { keepTime } from '@store/connection/keepTime';
import { createStore } from '@store/index';
import { keepWindFresh } from '@store/stations/keepWindFresh';
import { standingOf } from '@utils/standing';

import { pass } from './phone';

/** The store as the app runs it in the foreground, with no screens. */
export const runStore = async () => {
  const { store, persistor } = createStore();
  await pass(0);
  const stops = [store.dispatch(keepTime()), store.dispatch(keepWindFresh())];
  await pass(0);
  const latest = ({ id }: { id: string }) =>
    store.getState().stations.latest[id];
  return {
    store,
    persistor,
    latest,
    standing: (station: { id: string }) =>
      standingOf(
        latest(station),
        selectNow(store.getState()),
        selectOffline(store.getState())
      ),
    showsBanner: () => selectShowsOfflineBanner(store.getState()),
    quit: async () => {
      stops.forEach((stop) => stop());
      await pass(100);
      persistor.pause();
    },
  };
};
