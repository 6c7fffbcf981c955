import type { Box, ForecastPoint, Reading, ReplayFrame } from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { serverSwapped } from '../windEvents';

export interface MapFrame {
  at: number;
  readings: Record<string, Reading | undefined>;
}

interface StationForecast {
  stationId: string;
  /** Empty when the server had none to give. */
  points: ForecastPoint[];
}

/** Never saved, and kept apart from the live readings. */
interface Replay {
  /** What the Map showed when its toggle was pressed. */
  mapView: Box | null;
  frames: MapFrame[];
  failed: boolean;
  forecast: StationForecast | null;
}

const NOTHING_LOADED = { frames: [], failed: false, forecast: null };

const slice = createSlice({
  name: 'replay',
  initialState: (): Replay => ({ mapView: null, ...NOTHING_LOADED }),
  reducers: {
    replayOpenedOn: (state, { payload }: PayloadAction<Box>): Replay => ({
      ...state,
      mapView: payload,
    }),
    framesWanted: (state) => {
      state.failed = false;
    },
    framesAnswered: (state, { payload }: PayloadAction<ReplayFrame[]>) => {
      state.frames = payload.map(({ at, readings }) => ({
        at: Date.parse(at),
        readings: Object.fromEntries(
          readings.map((reading) => [reading.stationId, reading])
        ),
      }));
    },
    framesFailed: (state) => {
      state.failed = true;
    },
    forecastAnswered: (state, { payload }: PayloadAction<StationForecast>) => {
      state.forecast = payload;
    },
    forecastFailed: (state, { payload: stationId }: PayloadAction<string>) => {
      if (state.forecast?.stationId !== stationId)
        state.forecast = { stationId, points: [] };
    },
    replayClosed: (state): Replay => ({ ...state, ...NOTHING_LOADED }),
  },
  extraReducers: (builder) =>
    builder.addCase(serverSwapped, (state): Replay => ({
      ...state,
      ...NOTHING_LOADED,
    })),
});

export const {
  replayOpenedOn,
  framesWanted,
  framesAnswered,
  framesFailed,
  forecastAnswered,
  forecastFailed,
  replayClosed,
} = slice.actions;
export const replayReducer = slice.reducer;
