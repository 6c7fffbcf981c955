import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { glanceSchema } from '@network/wind';
import { savedAs } from '@store/saved';

const schema = z.object({
  /** The hand-over that was answered. */
  issuedAt: z.number().nullable(),
  server: z.string(),
  demo: z.boolean(),
  /** Null when the server knows none of the stations. */
  glance: glanceSchema.nullable(),
});
type LastAnswer = z.infer<typeof schema>;

const initialState: LastAnswer = {
  issuedAt: null,
  server: '',
  demo: false,
  glance: null,
};

const slice = createSlice({
  name: 'lastAnswer',
  initialState,
  reducers: {
    windAnswered: (_, { payload }: PayloadAction<LastAnswer>) => payload,
  },
});

export const { windAnswered } = slice.actions;
export const lastAnswerReducer = savedAs('watchAnswer', slice.reducer, {
  schema,
});
