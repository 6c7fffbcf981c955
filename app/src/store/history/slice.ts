import {
  inChartWindow,
  mergeReadings,
  type Reading,
  readingSchema,
  timeOf,
} from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { savedAs } from '../saved';
import {
  readingsArrived,
  serverSwapped,
  stationsAnswered,
} from '../windEvents';

const MOST_STATIONS = 12;

const schema = z.object({
  /** The most recently wanted first. */
  cached: z.array(
    z.object({
      stationId: z.string(),
      readings: z.array(readingSchema),
      /** When the server last gave the whole window. */
      fetchedAt: z.number().nullable(),
    })
  ),
});

export type HistoryRequest = 'loading' | 'failed' | 'unknownStation';
type Histories = z.infer<typeof schema> & {
  requests: Record<string, HistoryRequest | undefined>;
};
export type CachedHistory = Histories['cached'][number];

const initialState: Histories = { cached: [], requests: {} };

const addTo = (history: CachedHistory, readings: Reading[]): void => {
  const own = readings.filter(
    ({ stationId }) => stationId === history.stationId
  );
  if (own.length === 0) return;
  const merged = mergeReadings(history.readings, own);
  // The newest reading may be ahead of the clock, so the window is measured from the one before it.
  const kept = inChartWindow(
    merged,
    timeOf(merged[Math.max(0, merged.length - 2)])
  );
  const isSame =
    kept.length === history.readings.length &&
    kept.every((reading, at) => reading === history.readings[at]);
  if (!isSame) history.readings = kept;
};

const slice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyWanted: (state, { payload: stationId }: PayloadAction<string>) => {
      const wanted = state.cached.find(
        (history) => history.stationId === stationId
      );
      const others = state.cached.filter((history) => history !== wanted);
      state.cached = [
        wanted ?? { stationId, readings: [], fetchedAt: null },
        ...others,
      ].slice(0, MOST_STATIONS);
      state.requests[stationId] = 'loading';
    },
    historyAnswered: (
      state,
      {
        payload,
      }: PayloadAction<{ stationId: string; readings: Reading[]; at: number }>
    ) => {
      delete state.requests[payload.stationId];
      const history = state.cached.find(
        ({ stationId }) => stationId === payload.stationId
      );
      if (!history) return;
      addTo(history, payload.readings);
      history.fetchedAt = payload.at;
    },
    historyFailed: (
      state,
      {
        payload,
      }: PayloadAction<{
        stationId: string;
        why: Exclude<HistoryRequest, 'loading'>;
      }>
    ) => {
      state.requests[payload.stationId] = payload.why;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(readingsArrived, (state, { payload }) =>
        state.cached.forEach((history) => addTo(history, payload))
      )
      .addCase(stationsAnswered, (state, { payload }) => {
        const newest = payload.stations.map(({ latest }) => latest);
        state.cached.forEach((history) => addTo(history, newest));
      })
      .addCase(serverSwapped, () => initialState),
});

export const { historyWanted, historyAnswered, historyFailed } = slice.actions;
export const historyReducer = savedAs('history', slice.reducer, { schema });
