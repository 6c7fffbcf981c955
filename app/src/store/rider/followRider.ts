import type { UnknownAction } from '@reduxjs/toolkit';

import type { Stop } from '@device/foreground';
import { watchRiderPosition } from '@device/position';

import type { WindThunk } from '../index';
import {
  type Locating,
  locationDenied,
  locationUnavailable,
  riderFound,
} from './slice';

let stopWatching: Stop | undefined;

/** Starts the device's one position watch anew, and gives its first outcome. */
const restartWatch =
  (ask: boolean): WindThunk<Promise<Locating>> =>
  (dispatch, getState) =>
    new Promise((resolve) => {
      const report = (action: UnknownAction): void => {
        dispatch(action);
        resolve(getState().rider.locating);
      };
      stopWatching?.();
      stopWatching = watchRiderPosition(ask, {
        onFix: (position) => report(riderFound(position)),
        onDenied: () => report(locationDenied()),
        onUnavailable: () => report(locationUnavailable()),
      });
    });

export const followRider = (): WindThunk<Stop> => (dispatch, getState) => {
  const { answered, position } = getState().rider;
  // A saved position means that the rider agreed before, perhaps for that one time only.
  void dispatch(restartWatch(!answered || position !== null));
  return () => stopWatching?.();
};

/** The rider has asked to be located. */
export const askForLocation = (): WindThunk<Promise<Locating>> =>
  restartWatch(true);
