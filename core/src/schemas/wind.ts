import { z } from 'zod';

import { COUNTRIES } from '../coverage';
import { HIGHEST_BELIEVABLE_KT } from '../measurement';
import { FEED_IDS, SOURCE_TYPES } from '../sources';
import { TREND_WORDS } from '../trend';

export const instantSchema = z.iso.datetime();
const knotsSchema = z.number().min(0).max(HIGHEST_BELIEVABLE_KT);
const directionSchema = z
  .int()
  .min(0)
  .max(359)
  .describe('Where the wind comes from');

export const readingSchema = z.object({
  stationId: z.string(),
  observedAt: instantSchema,
  receivedAt: instantSchema.describe(
    'When the server took in this version of the reading'
  ),
  speedKt: knotsSchema,
  gustKt: knotsSchema.nullable(),
  directionDeg: directionSchema.nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

export const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  country: z.enum(COUNTRIES),
  sourceType: z.enum(SOURCE_TYPES),
  sourceName: z.string(),
  elevation: z.number().nullable().describe('Metres above sea level'),
  active: z.boolean(),
  cadenceMin: z.number().positive().describe('Minutes between readings'),
});
export type Station = z.infer<typeof stationSchema>;

export const reportingStationSchema = stationSchema.extend({
  latest: readingSchema,
});
export type ReportingStation = z.infer<typeof reportingStationSchema>;

export const stationsAnswerSchema = z.object({
  stations: z.array(reportingStationSchema),
  demo: z.literal(true).optional().describe('Present when the wind is made up'),
});

export const stationAnswerSchema = reportingStationSchema.extend({
  staleAt: instantSchema.describe(
    'The last moment at which the reading is live'
  ),
  demo: stationsAnswerSchema.shape.demo,
});

export const readingsAnswerSchema = z.object({
  readings: z.array(readingSchema).describe('Oldest first'),
  trend: z.enum(TREND_WORDS).nullable(),
});
export type ReadingsAnswer = z.infer<typeof readingsAnswerSchema>;

export const feedHealthSchema = z.object({
  id: z.enum(FEED_IDS),
  state: z.enum(['starting', 'ok', 'failing', 'off']),
  problem: z.string().nullable().describe('Why the feed is failing or off'),
  lastSuccessAt: instantSchema.nullable(),
  newestReadingAt: instantSchema.nullable(),
  stations: z.int().min(0),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

export const healthAnswerSchema = z.object({
  feeds: z.array(feedHealthSchema),
});

export const errorAnswerSchema = z.object({
  error: z.string(),
  message: z.string(),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
