import { closeSession, eraseUser } from '@network/account';

import { selectSessionToken } from '../account/selectors';
import { signedOut } from '../accountEvents';
import type { WindThunk } from '../index';
import { endSession, endSessionIfRefused } from './endSession';

/** Works offline too: the device forgets the token, and the server lets it expire. */
export const signOut =
  (): WindThunk<Promise<void>> => async (dispatch, getState) => {
    const token = selectSessionToken(getState());
    if (!token) return;
    await dispatch(endSession(token, signedOut()));
    await closeSession(token).catch(() => {});
  };

/** Says whether the account is gone. */
export const deleteAccount =
  (): WindThunk<Promise<boolean>> => async (dispatch, getState) => {
    const token = selectSessionToken(getState());
    if (!token) return false;
    try {
      await eraseUser(token);
    } catch (error) {
      await dispatch(endSessionIfRefused(token, error));
      return false;
    }
    await dispatch(endSession(token, signedOut()));
    return true;
  };
