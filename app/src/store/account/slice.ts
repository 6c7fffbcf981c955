import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { z } from 'zod';

import { changedInOtherTab, signedIn, signedOut } from '../accountEvents';
import { gearReducer, gearSchema } from '../gear/slice';
import { readSaved, savedAs } from '../saved';
import { profileReducer, profileSchema } from './profile';

export const ACCOUNT_KEY = 'account';
const schema = z.object({ profile: profileSchema, gear: gearSchema });
export type Account = z.infer<typeof schema>;
const parts = combineReducers({ profile: profileReducer, gear: gearReducer });

const forOneUser: Reducer<Account> = (state, action) => {
  if (changedInOtherTab.match(action)) return action.payload.account;
  const changesHands =
    signedOut.match(action) ||
    (signedIn.match(action) &&
      action.payload.user.id !== state?.profile.ownerId);
  return parts(changesHands ? undefined : state, action);
};

/** All that belongs to a user is saved under one key, so that a crash cannot leave a mix of two. */
export const accountReducer = savedAs(ACCOUNT_KEY, forOneUser, { schema });

export const readSavedAccount = (): Promise<Account | undefined> =>
  readSaved(ACCOUNT_KEY, schema);

export const holdTheSame = (a: Account, b: Account): boolean =>
  JSON.stringify(schema.parse(a)) === JSON.stringify(schema.parse(b));
