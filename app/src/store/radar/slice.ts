import type { PictureName, RadarId } from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

export interface Radar {
  on: boolean;
  inView: RadarId[];
  /** The time of each area's picture. */
  pictures: Partial<Record<RadarId, string>>;
  /** When each failing area last failed. */
  failures: Partial<Record<RadarId, number>>;
}

// Not saved: a launch costs no radar download.
const initialState: Radar = {
  on: false,
  inView: [],
  pictures: {},
  failures: {},
};

const slice = createSlice({
  name: 'radar',
  initialState,
  reducers: {
    radarSwitchedOn: (state) => {
      state.on = true;
      state.failures = {};
    },
    radarSwitchedOff: (state) => {
      state.on = false;
      state.pictures = {};
    },
    areasCameInView: (state, { payload }: PayloadAction<RadarId[]>) => {
      if (!shallowEqual(state.inView, payload)) state.inView = payload;
    },
    pictureNamed: (
      state,
      { payload: { id, at } }: PayloadAction<PictureName>
    ) => {
      state.pictures[id] = at;
      delete state.failures[id];
    },
    pictureForgotten: (state, { payload: id }: PayloadAction<RadarId>) => {
      delete state.pictures[id];
    },
    areasFailed: (
      state,
      { payload }: PayloadAction<{ ids: RadarId[]; now: number }>
    ) => {
      for (const id of payload.ids) {
        delete state.pictures[id];
        state.failures[id] = payload.now;
      }
    },
  },
});

export const {
  radarSwitchedOn,
  radarSwitchedOff,
  areasCameInView,
  pictureNamed,
  pictureForgotten,
  areasFailed,
} = slice.actions;
export const radarReducer = slice.reducer;
