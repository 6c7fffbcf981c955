import type { SessionAnswer } from '@livewind/core';
import { createAction } from '@reduxjs/toolkit';

import type { Account } from './account/slice';

export const signedIn = createAction<SessionAnswer>('account/signedIn');

/** The rider signed out or deleted the account: nothing of theirs stays. */
export const signedOut = createAction('account/signedOut');

/** The session is gone without the rider's asking. Only what the server has not had yet is kept, for their return. */
export const sessionLapsed = createAction<{ refused: boolean }>(
  'account/sessionLapsed'
);

/** Another tab of this browser has changed the account, or who is signed in. */
export const changedInOtherTab = createAction<{
  account: Account;
  token: string | null;
}>('account/changedInOtherTab');
