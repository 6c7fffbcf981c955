import { watchOtherTabs } from '@device/otherTabs';
import { carrySession } from '@network/client';

import { selectSessionToken } from '../account/selectors';
import { ACCOUNT_KEY, holdTheSame, readSavedAccount } from '../account/slice';
import { changedInOtherTab } from '../accountEvents';
import type { WindThunk } from '../index';
import { readKeptSession, SESSION_SECRET } from './keptSession';

const takeSavedAccount =
  (): WindThunk<Promise<void>> => async (dispatch, getState) => {
    const [account, kept] = await Promise.all([
      readSavedAccount(),
      readKeptSession(),
    ]);
    const held = selectSessionToken(getState());
    // The token and its user are saved one after the other, and the second brings another call.
    if (!account || account.profile.user?.id !== kept?.userId) return;
    const token = kept?.token ?? null;
    if (token === held && holdTheSame(account, getState().account)) return;
    carrySession(token);
    dispatch(changedInOtherTab({ account, token }));
  };

/**
 * Tabs of one browser share one saved account. A tab that kept its own copy would overwrite the others' unsent
 * edits, and bring back a user who has left.
 */
export const followOtherTabs = (): WindThunk => (dispatch) =>
  watchOtherTabs(
    [ACCOUNT_KEY, SESSION_SECRET],
    () => void dispatch(takeSavedAccount())
  );
