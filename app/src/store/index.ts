import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

import { accountReducer } from './account/slice';
import { connectionReducer } from './connection/slice';
import { historyReducer } from './history/slice';
import { preferencesReducer } from './preferences/slice';
import { radarReducer } from './radar/slice';
import { replayReducer } from './replay/slice';
import { riderReducer } from './rider/slice';
import { followOtherTabs } from './session/followOtherTabs';
import { restoreSession } from './session/restoreSession';
import { sessionReducer } from './session/slice';
import { stationsReducer } from './stations/slice';
import { rememberClosest } from './tracking/rememberClosest';
import { trackingReducer } from './tracking/slice';

const reducer = combineReducers({
  account: accountReducer,
  connection: connectionReducer,
  history: historyReducer,
  preferences: preferencesReducer,
  radar: radarReducer,
  replay: replayReducer,
  rider: riderReducer,
  session: sessionReducer,
  stations: stationsReducer,
  tracking: trackingReducer,
});

export type WindState = ReturnType<typeof reducer>;
export type WindDispatch = ThunkDispatch<WindState, undefined, UnknownAction>;
export type WindThunk<Result = void> = ThunkAction<
  Result,
  WindState,
  undefined,
  UnknownAction
>;
export type WindStore = Store<WindState> & { dispatch: WindDispatch };

export interface Stores {
  store: WindStore;
  persistor: Persistor;
}

export const createStore = (): Stores => {
  const store = configureStore({
    reducer,
    // Both checks walk every station on each tick of the clock.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }),
  });
  // Half-read saved state would name the wrong closest station, and no user.
  const persistor = persistStore(store, null, () => {
    rememberClosest(store);
    void store.dispatch(restoreSession());
    store.dispatch(followOtherTabs());
  });
  return { store, persistor };
};
