import { WIND_UNITS, type WindUnit } from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { savedAs } from '../saved';

const schema = z.object({ unit: z.enum(WIND_UNITS) });
const initialState: z.infer<typeof schema> = { unit: 'kt' };

const slice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    unitChosen: (state, { payload }: PayloadAction<WindUnit>) => {
      state.unit = payload;
    },
  },
});

export const { unitChosen } = slice.actions;
export const preferencesReducer = savedAs('preferences', slice.reducer, {
  schema,
});
