import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { z } from 'zod';

import { signedIn, signedOut } from '../accountEvents';
import { gearReducer, gearSchema } from '../gear/slice';
import { savedAs } from '../saved';
import { profileReducer, profileSchema } from './profile';

const schema = z.object({ profile: profileSchema, gear: gearSchema });
const parts = combineReducers({ profile: profileReducer, gear: gearReducer });

const forOneUser: Reducer<z.infer<typeof schema>> = (state, action) => {
  const changesHands =
    signedOut.match(action) ||
    (signedIn.match(action) &&
      action.payload.user.id !== state?.profile.ownerId);
  return parts(changesHands ? undefined : state, action);
};

/** All that belongs to a user is saved under one key, so that a crash cannot leave a mix of two. */
export const accountReducer = savedAs('account', forOneUser, { schema });
