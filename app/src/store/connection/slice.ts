import { SECOND } from '@livewind/core';
import {
  createSlice,
  type PayloadAction,
  type Reducer,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ClockCheck } from '@network/wind';

import { savedAs } from '../saved';

/** A device's own time keeping makes corrections this small. */
const HARMLESS_STEP_BACK = 2 * SECOND;

const schema = z.object({
  /** The server's time minus the device's. */
  clockOffset: z.number(),
  /** On the server's clock. */
  lastFetchAt: z.number().nullable(),
  clockMovedBack: z.boolean(),
});

type Connection = z.infer<typeof schema> & {
  deviceTime: number;
  inBackground: boolean;
  deviceConnected: boolean;
  fetchFailed: boolean;
  feedsDown: boolean;
};

const slice = createSlice({
  name: 'connection',
  initialState: (): Connection => ({
    clockOffset: 0,
    lastFetchAt: null,
    clockMovedBack: false,
    deviceTime: Date.now(),
    inBackground: false,
    deviceConnected: true,
    fetchFailed: false,
    feedsDown: false,
  }),
  reducers: {
    clockTicked: (state, { payload: deviceTime }: PayloadAction<number>) => {
      state.clockMovedBack ||=
        deviceTime < state.deviceTime - HARMLESS_STEP_BACK;
      state.deviceTime = deviceTime;
      state.inBackground = false;
    },
    wentToBackground: (state) => {
      state.inBackground = true;
      state.fetchFailed = false;
    },
    fetchSucceeded: (
      state,
      { payload }: PayloadAction<ClockCheck & { answeredAt: number }>
    ) => {
      state.clockOffset = payload.serverTime - payload.askedAt;
      state.lastFetchAt = payload.serverTime;
      state.deviceTime = payload.answeredAt;
      state.clockMovedBack = false;
      state.fetchFailed = false;
    },
    fetchFailed: (state) => {
      state.fetchFailed = true;
    },
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.deviceConnected = payload;
    },
    feedsChecked: (state, { payload }: PayloadAction<{ down: boolean }>) => {
      state.feedsDown = payload.down;
    },
  },
});

export const {
  clockTicked,
  wentToBackground,
  fetchSucceeded,
  fetchFailed,
  connectivityChanged,
  feedsChecked,
} = slice.actions;

/** In a browser the watch shares the phone's storage, and must not share its last fetch. */
export const connectionSavedAs = (key: string): Reducer<Connection> =>
  savedAs(key, slice.reducer, { schema });
export const connectionReducer = connectionSavedAs('connection');
