import { z } from 'zod';

import { instantSchema, readingSchema, stationSchema } from './wind';

export const replayFrameSchema = z.object({
  at: instantSchema,
  readings: z
    .array(readingSchema)
    .describe("Each station's newest reading of the 2 hours up to this time"),
});
export type ReplayFrame = z.infer<typeof replayFrameSchema>;

export const replayAnswerSchema = z.object({
  frames: z.array(replayFrameSchema).min(2).describe('Oldest first'),
});
export type ReplayAnswer = z.infer<typeof replayAnswerSchema>;

export const forecastPointSchema = z.object({
  ...stationSchema.pick({ lat: true, lon: true }).shape,
  validAt: instantSchema,
  ...readingSchema.pick({ speedKt: true, gustKt: true, directionDeg: true })
    .shape,
});
export type ForecastPoint = z.infer<typeof forecastPointSchema>;

export const forecastAnswerSchema = z.object({
  points: z
    .array(forecastPointSchema)
    .describe("Hourly and oldest first, at the model's nearest grid point"),
});
