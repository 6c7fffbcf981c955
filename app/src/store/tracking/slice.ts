import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { savedAs } from '../saved';

const schema = z.object({
  lastClosestId: z.string().nullable(),
});
const initialState: z.infer<typeof schema> = {
  lastClosestId: null,
};

const slice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    closestChanged: (state, { payload }: PayloadAction<string>) => {
      state.lastClosestId = payload;
    },
  },
});

export const { closestChanged } = slice.actions;
export const trackingReducer = savedAs('tracking', slice.reducer, { schema });
