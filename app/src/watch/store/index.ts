import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { persistStore } from 'redux-persist';

import { connectionSavedAs } from '@store/connection/slice';

import { keepPairing } from './keepPairing';
import { lastAnswerReducer } from './lastAnswer';
import { pairingReducer } from './pairing';

const reducer = combineReducers({
  connection: connectionSavedAs('watchConnection'),
  lastAnswer: lastAnswerReducer,
  pairing: pairingReducer,
});

export type WatchState = ReturnType<typeof reducer>;
export type WatchThunk<Result = void> = ThunkAction<
  Result,
  WatchState,
  undefined,
  UnknownAction
>;
export type WatchStore = Store<WatchState> & {
  dispatch: ThunkDispatch<WatchState, undefined, UnknownAction>;
};

export const useWatchSelector = useSelector.withTypes<WatchState>();

export const createWatchStore = (): WatchStore => {
  const store = configureStore({
    reducer,
    middleware: (defaults) => defaults({ serializableCheck: false }),
  });
  persistStore(store, null, () => void keepPairing(store));
  return store;
};
