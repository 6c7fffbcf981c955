import {
  type ActiveGear,
  activeGearSchema,
  type Handover,
  handoverSchema,
  isSameAccount,
} from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** One secret, so that a token can never be read back beside another's server or gear. */
export const pairingSchema = z.object({
  handover: handoverSchema.nullable(),
  /** Null until the account's list has been fetched. */
  gear: z.array(activeGearSchema).nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export const UNPAIRED: Pairing = { handover: null, gear: null };

const slice = createSlice({
  name: 'pairing',
  initialState: { ...UNPAIRED, restored: false, gearFailed: false },
  reducers: {
    pairingRestored: (state, { payload }: PayloadAction<Pairing>) => ({
      ...state,
      ...payload,
      restored: true,
    }),
    handedOver: (state, { payload }: PayloadAction<Handover>) => {
      // Taking the same one again would bring back a token that the server has refused.
      if (payload.issuedAt === state.handover?.issuedAt) return;
      if (state.handover && !isSameAccount(state.handover, payload)) {
        state.gear = null;
        state.gearFailed = false;
      }
      state.handover = payload;
    },
    gearAnswered: (state, { payload }: PayloadAction<ActiveGear[]>) => {
      if (JSON.stringify(payload) !== JSON.stringify(state.gear))
        state.gear = payload;
      state.gearFailed = false;
    },
    gearFailed: (state) => {
      state.gearFailed = true;
    },
    tokenRefused: (state) => {
      delete state.handover?.token;
      state.gear = null;
    },
  },
});

export const {
  pairingRestored,
  handedOver,
  gearAnswered,
  gearFailed,
  tokenRefused,
} = slice.actions;
export const pairingReducer = slice.reducer;
