import { MINUTE, stationIdOf, toIso } from '@livewind/core';
import { z } from 'zod';

import { readJson } from '../upstream/answers';
import type { FeedBatch } from './contract';
import {
  BACKFILL_SPAN,
  type Feed,
  type FeedContext,
  type FeedReader,
} from './feed';
import { tidyName } from './parsing/names';
import { batchOf, goodRows, type StationReport } from './parsing/rows';
import { isoInstant, knotsOrMissing, numberOrMissing } from './parsing/values';

/** The network allows one live request a minute. */
const BETWEEN_LIVE_REQUESTS = MINUTE;

const windSchema = z
  .object({
    date: isoInstant,
    wind_speed_avg: numberOrMissing,
    wind_speed_max: numberOrMissing,
    wind_heading: numberOrMissing,
  })
  .transform((wind): StationReport['wind'] => ({
    observedAt: wind.date,
    speedKt: knotsOrMissing(wind.wind_speed_avg, 'km/h'),
    gustKt: knotsOrMissing(wind.wind_speed_max, 'km/h'),
    directionDeg: wind.wind_heading,
  }));

const stationSchema = z.object({
  id: z.int().min(0),
  meta: z.object({ name: z.string() }).catch({ name: '' }),
  /** Null when the position is unknown or no longer trusted. */
  location: z
    .object({
      latitude: z.number(),
      longitude: z.number(),
      success: z.literal(true),
    })
    .nullable()
    .catch(null),
  measurements: windSchema.nullable().catch(null),
});

const liveSchema = z.object({ data: z.array(z.unknown()) });
const archiveSchema = liveSchema.extend({ legend: z.array(z.string()) });

export const parseOpenwindmapLive = (json: string): FeedBatch =>
  batchOf(
    goodRows(readJson(json, liveSchema).data, stationSchema).flatMap(
      ({ id, meta, location, measurements }): StationReport[] => {
        if (!location || !measurements) return [];
        const station = {
          id: stationIdOf('openwindmap', id),
          name: tidyName(meta.name) || `OpenWindMap ${id}`,
          lat: location.latitude,
          lon: location.longitude,
          elevation: null,
          cadenceMin: 5,
          country: null,
        };
        return [{ station, wind: measurements }];
      }
    )
  );

/** Rows are arrays in the order of the answer's legend. A station that was silent has none. */
export const parseOpenwindmapArchive = (
  json: string,
  ownId: string
): FeedBatch => {
  const { legend, data } = readJson(json, archiveSchema);
  const keys = legend.map((key) => (key === 'time' ? 'date' : key));
  const rows = data.map(
    (cells) =>
      Array.isArray(cells) &&
      cells.length === keys.length &&
      Object.fromEntries(keys.map((key, column) => [key, cells[column]]))
  );
  const stationId = stationIdOf('openwindmap', ownId);
  return {
    stations: [],
    measurements: (rows.length > 0 ? goodRows(rows, windSchema) : [])
      .filter(({ speedKt }) => speedKt !== null)
      .map((wind) => ({ stationId, ...wind })),
  };
};

const open = ({ upstream, take, keptOwnIds }: FeedContext): FeedReader => ({
  poll: async () =>
    take(parseOpenwindmapLive(await upstream.text({ path: '/v1/live/all' }))),
  history: () =>
    keptOwnIds().map((ownId) => ({
      subject: `station ${ownId}`,
      run: async () => {
        const json = await upstream.text({
          path: `/v1/archive/${ownId}`,
          query: { start: toIso(Date.now() - BACKFILL_SPAN), stop: 'now' },
        });
        await take(parseOpenwindmapArchive(json, ownId));
      },
    })),
});

export const openwindmap: Feed = {
  restAfter: () => BETWEEN_LIVE_REQUESTS,
  shortestRest: BETWEEN_LIVE_REQUESTS,
  open,
};
