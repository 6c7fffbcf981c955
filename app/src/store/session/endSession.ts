import type { UnknownAction } from '@reduxjs/toolkit';

import { carrySession, statusOf } from '@network/client';

import { selectSessionToken } from '../account/selectors';
import { sessionLapsed } from '../accountEvents';
import type { WindThunk } from '../index';
import { dropKeptSession } from './keptSession';

/** Does nothing when that session has already ended. */
export const endSession =
  (token: string, how: UnknownAction): WindThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (selectSessionToken(getState()) !== token) return;
    carrySession(null);
    dispatch(how);
    // A token that stays behind has no saved user beside it, so the next launch drops it.
    await dropKeptSession(token).catch(() => {});
  };

export const endSessionIfRefused =
  (token: string, error: unknown): WindThunk<Promise<void>> =>
  async (dispatch) => {
    if (statusOf(error) === 401)
      await dispatch(endSession(token, sessionLapsed({ refused: true })));
  };
