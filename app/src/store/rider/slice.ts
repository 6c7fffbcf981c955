import type { Position } from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { savedAs } from '../saved';

// The position is saved so that a relaunch has its closest station at once. It never leaves the device.
const schema = z.object({
  position: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  /** The system's question has been answered, and comes again only when the rider asks for it. */
  answered: z.boolean(),
});

export type Locating = 'searching' | 'found' | 'denied' | 'unavailable';
type Rider = z.infer<typeof schema> & {
  locating: Locating;
  askedSinceLaunch: boolean;
};

const initialState: Rider = {
  position: null,
  answered: false,
  locating: 'searching',
  askedSinceLaunch: false,
};

const slice = createSlice({
  name: 'rider',
  initialState,
  reducers: {
    locationAsked: (state): Rider => ({ ...state, askedSinceLaunch: true }),
    riderFound: (state, { payload }: PayloadAction<Position>): Rider => ({
      ...state,
      position: payload,
      answered: true,
      locating: 'found',
    }),
    locationDenied: (state): Rider => ({
      ...state,
      position: null,
      answered: true,
      locating: 'denied',
    }),
    locationUnavailable: (state): Rider => ({
      ...state,
      locating: 'unavailable',
    }),
  },
});

export const {
  locationAsked,
  riderFound,
  locationDenied,
  locationUnavailable,
} = slice.actions;
export const riderReducer = savedAs('rider', slice.reducer, { schema });
