import { z } from 'zod';

import { RADAR_IDS } from '../radar';
import { instantSchema } from './wind';

export * from '../radar';

export const radarAreaSchema = z.object({
  id: z.enum(RADAR_IDS),
  at: instantSchema.describe("The picture's own time"),
  credit: z.string(),
  bbox: z.array(z.number()).length(4).describe('West, south, east, north'),
});
export type RadarArea = z.infer<typeof radarAreaSchema>;

export const radarAnswerSchema = z.object({
  areas: z.array(radarAreaSchema).describe('Those that have a fresh picture'),
});
export type RadarAnswer = z.infer<typeof radarAnswerSchema>;

export type PictureName = Pick<RadarArea, 'id' | 'at'>;

/** A tile address's `at`. The services publish at different times, so it names the picture of each. */
export const pictureListOf = (pictures: readonly PictureName[]): string =>
  pictures.map(({ id, at }) => `${id}:${at}`).join(',');
