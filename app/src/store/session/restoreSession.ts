import { carrySession } from '@network/client';

import { selectUser } from '../account/selectors';
import { syncAccount } from '../account/syncAccount';
import { sessionLapsed } from '../accountEvents';
import type { WindThunk } from '../index';
import { dropKeptSession, readKeptSession } from './keptSession';
import { sessionRestored } from './slice';

/** Runs once the saved state is read. */
export const restoreSession =
  (): WindThunk<Promise<void>> => async (dispatch, getState) => {
    const kept = await readKeptSession();
    if (kept && kept.userId === selectUser(getState())?.id) {
      carrySession(kept.token);
      dispatch(sessionRestored(kept.token));
      await dispatch(syncAccount());
      return;
    }
    dispatch(sessionLapsed({ refused: false }));
    // The iOS keychain outlives an uninstall.
    if (kept) await dropKeptSession(kept.token).catch(() => {});
  };
