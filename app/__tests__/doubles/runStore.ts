import type { Stop } from '@device/foreground';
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

let stops: Stop[] = [];

/** Lets the last save finish: redux-persist's one write queue would stall on a timer that the next test discards. */
const quit = async () => {
  stops.splice(0).forEach((stop) => stop());
  await pass(100);
};
afterEach(quit);

/** The store as the app runs it in the foreground, with no screens. */
export const runStore = async () => {
  const { store, persistor } = createStore();
  await pass(0);
  stops = [store.dispatch(keepTime()), store.dispatch(keepWindFresh())];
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
    quit,
  };
};
