import {
  type FeedHealth,
  healthAnswerSchema,
  type Reading,
  readingSchema,
  readingsAnswerSchema,
  stationsAnswerSchema,
  stationSchema,
  CHART_MINUTES,
} from '@livewind/core';
import { isAxiosError } from 'axios';
import { z } from 'zod';

import { serverClient } from './client';

/** The app has no use for the country, so a server that adds one does not break it. */
export const knownStationSchema = stationSchema.omit({ country: true });
export type KnownStation = z.infer<typeof knownStationSchema>;

const stationReportSchema = knownStationSchema.extend({
  latest: readingSchema,
});
export type StationReport = z.infer<typeof stationReportSchema>;

const allStationsSchema = stationsAnswerSchema.extend({
  stations: z.array(stationReportSchema),
});

export interface ClockCheck {
  serverTime: number;
  /**
   * The device's time on asking. Were it taken on arrival, an answer that waited out the phone's sleep would turn
   * the app's clock back, and old wind would look live.
   */
  askedAt: number;
}

const stationPath = (stationId: string): string =>
  `/stations/${encodeURIComponent(stationId)}`;

const fetchTimed = async (
  path: string,
  signal: AbortSignal
): Promise<{ data: unknown; clock: ClockCheck }> => {
  const askedAt = Date.now();
  const { data, headers } = await serverClient.get(path, { signal });
  const serverTime = Date.parse(String(headers.date));
  if (Number.isNaN(serverTime))
    throw new Error('The answer does not say what time it is.');
  return { data, clock: { serverTime, askedAt } };
};

export const fetchAllStations = async (
  signal: AbortSignal
): Promise<{ stations: StationReport[]; demo?: true; clock: ClockCheck }> => {
  const { data, clock } = await fetchTimed('/stations', signal);
  return { ...allStationsSchema.parse(data), clock };
};

/** As much of a station as a watch shows. */
export const glanceSchema = stationReportSchema
  .pick({ id: true, name: true, latest: true })
  .extend({ demo: stationsAnswerSchema.shape.demo });
export type Glance = z.infer<typeof glanceSchema>;

export const fetchGlance = async (
  stationId: string,
  signal: AbortSignal
): Promise<{ glance: Glance; clock: ClockCheck }> => {
  const { data, clock } = await fetchTimed(stationPath(stationId), signal);
  return { glance: glanceSchema.parse(data), clock };
};

export const fetchOneStation = async (
  stationId: string
): Promise<StationReport> =>
  stationReportSchema.parse(
    (await serverClient.get(stationPath(stationId))).data
  );

export const fetchHistory = async (stationId: string): Promise<Reading[]> => {
  const { data } = await serverClient.get(
    `${stationPath(stationId)}/readings`,
    { params: { minutes: CHART_MINUTES } }
  );
  return readingsAnswerSchema.parse(data).readings;
};

const feedStatesSchema = z.object({
  feeds: z.array(healthAnswerSchema.shape.feeds.element.pick({ state: true })),
});

export const fetchFeedStates = async (
  signal: AbortSignal
): Promise<Pick<FeedHealth, 'state'>[]> =>
  feedStatesSchema.parse((await serverClient.get('/health', { signal })).data)
    .feeds;

export const isNotFound = (error: unknown): boolean =>
  isAxiosError(error) && error.response?.status === 404;
