import { MINUTE } from '@livewind/core';
import type { UnknownAction } from '@reduxjs/toolkit';

import { watchConnectivity } from '@device/connectivity';
import type { Stop } from '@device/foreground';
import { fetchUser, sendHome } from '@network/account';
import { statusOf } from '@network/client';
import { fetchGear, sendGearChange } from '@network/gear';

import { gearAnswered, gearRefused } from '../gear/slice';
import type { WindState, WindThunk } from '../index';
import { endSessionIfRefused } from '../session/endSession';
import { roundEnded, roundWanted } from '../session/slice';
import { homeAnswered, homeChanged, userAnswered } from './profile';
import { selectProfile, selectSessionToken } from './selectors';

interface Round {
  token: string;
  getState: () => WindState;
  /** Throws once the session has ended, so that no late answer reaches the next account. */
  tell: (action: UnknownAction) => void;
}

const syncHome = async ({ token, getState, tell }: Round): Promise<void> => {
  const { homeStationId: sent, homeState } = selectProfile(getState());
  if (homeState === 'unsent') {
    try {
      await sendHome(token, sent);
      tell(homeAnswered({ sent, taken: true }));
    } catch (error) {
      if (statusOf(error) !== 404) throw error;
      tell(homeAnswered({ sent, taken: false }));
    }
  }
  tell(userAnswered(await fetchUser(token)));
};

const syncGear = async ({ token, getState, tell }: Round): Promise<void> => {
  while (getState().account.gear.unsent.length > 0) {
    const [sent] = getState().account.gear.unsent;
    try {
      tell(gearAnswered({ items: await sendGearChange(token, sent), sent }));
    } catch (error) {
      const status = statusOf(error);
      if (status !== 409 && status !== 400) throw error;
      tell(
        gearRefused({ sent, why: status === 409 ? 'overLimit' : 'invalid' })
      );
      tell(gearAnswered({ items: await fetchGear(token) }));
    }
  }
  if (getState().session.wantsGear)
    tell(gearAnswered({ items: await fetchGear(token) }));
};

const syncOnce =
  (): WindThunk<Promise<{ failed: boolean }>> => async (dispatch, getState) => {
    const token = selectSessionToken(getState());
    if (!token) return { failed: false };
    const isCurrent = (): boolean => selectSessionToken(getState()) === token;
    const tell = (action: UnknownAction): void => {
      if (!isCurrent()) throw new Error('The session has ended.');
      dispatch(action);
    };
    try {
      await syncHome({ token, getState, tell });
      await syncGear({ token, getState, tell });
      return { failed: false };
    } catch (error) {
      await dispatch(endSessionIfRefused(token, error));
      return { failed: isCurrent() };
    }
  };

/** Sends what is unsent and reads the user; with `gear`, the list too. One request at a time, so that answers keep their order. */
export const syncAccount =
  ({ gear = false } = {}): WindThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const isUnderWay = getState().session.roundsOwed > 0;
    dispatch(roundWanted({ gear }));
    if (isUnderWay) return;
    while (getState().session.roundsOwed > 0)
      dispatch(roundEnded(await dispatch(syncOnce())));
  };

/** Null clears the home spot. The pill follows at once, offline too. */
export const chooseHome =
  (stationId: string | null): WindThunk =>
  (dispatch) => {
    dispatch(homeChanged(stationId));
    void dispatch(syncAccount());
  };

export const keepAccountInSync = (): WindThunk<Stop> => (dispatch) => {
  void dispatch(syncAccount({ gear: true }));
  const poll = setInterval(() => dispatch(syncAccount()), MINUTE);
  let wasConnected = true;
  const stopWatching = watchConnectivity((connected) => {
    if (connected && !wasConnected) void dispatch(syncAccount({ gear: true }));
    wasConnected = connected;
  });
  return () => {
    clearInterval(poll);
    stopWatching();
  };
};
