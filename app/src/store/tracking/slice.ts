import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { savedAs } from '../saved';

const schema = z.object({
  homeStationId: z.string().nullable(),
  lastClosestId: z.string().nullable(),
});
const initialState: z.infer<typeof schema> = {
  homeStationId: null,
  lastClosestId: null,
};

const slice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    homeChanged: (state, { payload }: PayloadAction<string | null>) => {
      state.homeStationId = payload;
    },
    closestChanged: (state, { payload }: PayloadAction<string>) => {
      state.lastClosestId = payload;
    },
  },
});

export const { homeChanged, closestChanged } = slice.actions;
export const trackingReducer = savedAs('tracking', slice.reducer, { schema });
