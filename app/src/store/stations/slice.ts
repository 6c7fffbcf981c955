import { type Reading, readingSchema, supersedes } from '@livewind/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import {
  type KnownStation,
  knownStationSchema,
  type StationReport,
} from '@network/wind';

import { savedAs } from '../saved';
import {
  readingsArrived,
  serverSwapped,
  stationsAnswered,
} from '../windEvents';

// Places and readings are kept apart, so that a new reading leaves everything built on the places alone.
const schema = z.object({
  byId: z.record(z.string(), knownStationSchema),
  latest: z.record(z.string(), readingSchema),
  demo: z.boolean(),
});
type Stations = z.infer<typeof schema>;

const initialState: Stations = { byId: {}, latest: {}, demo: false };

/** Compares against the plain state: reading thousands of entries through the draft is slow. */
const keepNewest = (state: Stations, readings: Reading[]): void => {
  const held = original(state)?.latest ?? {};
  const news: Stations['latest'] = {};
  for (const reading of readings) {
    const rival = news[reading.stationId] ?? held[reading.stationId];
    if (!rival || supersedes(reading, rival)) news[reading.stationId] = reading;
  }
  if (Object.keys(news).length > 0) state.latest = { ...held, ...news };
};

const describe = (state: Stations, stations: KnownStation[]): void => {
  const held = original(state)?.byId ?? {};
  const changed = stations.filter(
    (station) => !shallowEqual(station, held[station.id])
  );
  if (changed.length > 0)
    state.byId = {
      ...held,
      ...Object.fromEntries(changed.map((station) => [station.id, station])),
    };
};

const withoutReading = ({ latest, ...station }: StationReport): KnownStation =>
  station;

const slice = createSlice({
  name: 'stations',
  initialState,
  reducers: {
    stationLookedUp: (state, { payload }: PayloadAction<StationReport>) => {
      describe(state, [withoutReading(payload)]);
      keepNewest(state, [payload.latest]);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(stationsAnswered, (state, { payload: { stations, demo } }) => {
        const listed = new Set(stations.map(({ id }) => id));
        // A station that has left the map stays known, as it may be pinned or open.
        const gone = Object.values(original(state)?.byId ?? {})
          .filter(({ id }) => !listed.has(id))
          .map((station) => ({ ...station, active: false }));
        describe(state, [...stations.map(withoutReading), ...gone]);
        keepNewest(
          state,
          stations.map(({ latest }) => latest)
        );
        state.demo = demo;
      })
      .addCase(readingsArrived, (state, { payload }) =>
        keepNewest(state, payload)
      )
      .addCase(serverSwapped, () => initialState),
});

export const { stationLookedUp } = slice.actions;
export const stationsReducer = savedAs('stations', slice.reducer, { schema });
