import type { UnknownAction } from '@reduxjs/toolkit';

import type { Stop } from '@device/foreground';
import { watchRiderPosition } from '@device/position';

import type { WindThunk } from '../index';
import {
  type Locating,
  locationAsked,
  locationDenied,
  locationUnavailable,
  riderFound,
} from './slice';

// Android's permission dialog sends the app to the background, which ends the watch that asked. So the answer
// may come from the next watch, and that one must not ask again.
let stopWatching: Stop | undefined;
let onOutcome: ((outcome: Locating) => void) | undefined;

/** Starts the device's one position watch anew. */
const restartWatch =
  (ask: boolean): WindThunk =>
  (dispatch, getState) => {
    const report = (action: UnknownAction): void => {
      dispatch(action);
      onOutcome?.(getState().rider.locating);
      onOutcome = undefined;
    };
    if (ask) dispatch(locationAsked());
    stopWatching?.();
    stopWatching = watchRiderPosition(ask, {
      onFix: (position) => report(riderFound(position)),
      onDenied: () => report(locationDenied()),
      onUnavailable: () => report(locationUnavailable()),
    });
  };

export const followRider = (): WindThunk<Stop> => (dispatch, getState) => {
  const { answered, position, askedSinceLaunch } = getState().rider;
  // A saved position means that the rider agreed before, perhaps for that one time only.
  dispatch(restartWatch(!askedSinceLaunch && (!answered || position !== null)));
  return () => stopWatching?.();
};

/** The rider has asked to be located. Gives the first outcome. */
export const askForLocation = (): WindThunk<Promise<Locating>> => (dispatch) =>
  new Promise((resolve) => {
    onOutcome = resolve;
    dispatch(restartWatch(true));
  });
