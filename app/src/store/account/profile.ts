import { type User, userSchema } from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionLapsed, signedIn } from '../accountEvents';

export const profileSchema = z.object({
  /** Whose unsent changes these are. It outlasts a lapsed session. */
  ownerId: z.string().nullable(),
  user: userSchema.pick({ id: true, provider: true, email: true }).nullable(),
  homeStationId: z.string().nullable(),
  homeState: z.enum(['synced', 'unsent', 'refused']),
});
export type Profile = z.infer<typeof profileSchema>;

const initialState: Profile = {
  ownerId: null,
  user: null,
  homeStationId: null,
  homeState: 'synced',
};

const takeUser = (state: Profile, user: User): void => {
  const { id, provider, email, homeStationId } = user;
  state.ownerId = id;
  if (state.user?.id !== id || state.user.email !== email)
    state.user = { id, provider, email };
  if (state.homeState !== 'unsent') state.homeStationId = homeStationId;
};

const slice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    homeChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.homeStationId = payload;
      state.homeState = 'unsent';
    },
    /** An answer to a choice that the rider has since changed settles nothing. */
    homeAnswered: (
      state,
      { payload }: PayloadAction<{ sent: string | null; taken: boolean }>
    ) => {
      if (payload.sent === state.homeStationId)
        state.homeState = payload.taken ? 'synced' : 'refused';
    },
    userAnswered: (state, { payload }: PayloadAction<User>) =>
      takeUser(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => takeUser(state, payload.user))
      .addCase(sessionLapsed, (state) => {
        state.user = null;
        if (state.homeState !== 'unsent') state.homeStationId = null;
      }),
});

export const { homeChanged, homeAnswered, userAnswered } = slice.actions;
export const profileReducer = slice.reducer;
