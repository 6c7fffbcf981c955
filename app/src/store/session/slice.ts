import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  changedInOtherTab,
  sessionLapsed,
  signedIn,
  signedOut,
} from '../accountEvents';
import { gearAnswered } from '../gear/slice';

/** Never saved: between launches, the token is in the keychain alone. */
interface Session {
  /** Undefined until the keychain has been read. */
  token?: string | null;
  /** The server has answered 401, and the rider has yet to leave Sign-in. */
  refused: boolean;
  /** The round of syncing that is under way, and at most one after it. */
  roundsOwed: number;
  wantsGear: boolean;
  syncFailed: boolean;
}

const initialState: Session = {
  refused: false,
  roundsOwed: 0,
  wantsGear: true,
  syncFailed: false,
};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }: PayloadAction<string>) => {
      state.token = payload;
    },
    refusalSeen: (state) => {
      state.refused = false;
    },
    roundWanted: (state, { payload }: PayloadAction<{ gear: boolean }>) => {
      state.roundsOwed = Math.min(state.roundsOwed + 1, 2);
      state.wantsGear ||= payload.gear;
    },
    roundEnded: (state, { payload }: PayloadAction<{ failed: boolean }>) => {
      state.roundsOwed -= 1;
      state.syncFailed = payload.failed;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.token = payload.token;
        state.refused = false;
      })
      .addCase(signedOut, (state) => {
        state.token = null;
      })
      .addCase(sessionLapsed, (state, { payload }) => {
        state.token = null;
        state.refused = payload.refused;
      })
      .addCase(changedInOtherTab, (state, { payload }) => {
        state.token = payload.token;
      })
      .addCase(gearAnswered, (state) => {
        state.wantsGear = false;
      }),
});

export const { sessionRestored, refusalSeen, roundWanted, roundEnded } =
  slice.actions;
export const sessionReducer = slice.reducer;
