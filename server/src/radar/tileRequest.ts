import { instantSchema, RADAR_IDS, radarAreaSchema } from '@livewind/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';

import { Refusal } from '../http/errors';
import type { WantedPicture } from './rainRadar';

const CLOSEST_ZOOM = 22;

const tileNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'it must be a whole number from 0')
  .transform(Number);

export const tileAddressSchema = z
  .object({ z: tileNumber, x: tileNumber, y: tileNumber })
  .refine((tile) => tile.z <= CLOSEST_ZOOM, {
    path: ['z'],
    error: `it must be from 0 to ${CLOSEST_ZOOM}`,
  })
  .refine((tile) => tile.x < 2 ** tile.z, {
    path: ['x'],
    error: 'there is no such column at this zoom',
  })
  .refine((tile) => tile.y < 2 ** tile.z, {
    path: ['y'],
    error: 'there is no such row at this zoom',
  });

export const tileQuerySchema = z.object({
  at: z
    .string()
    .optional()
    .describe(
      'The pictures to draw, as `area:time` from /radar, comma-separated. A time alone, or nothing, gives the newest of every area'
    ),
});

export interface TileWish {
  wanted: WantedPicture[];
  /** Some picture must be at least this new. */
  newestSince: number;
}

export const NEWEST_OF_ALL: WantedPicture[] = RADAR_IDS.map((id) => ({
  id,
  since: 0,
}));

const pictureListSchema = z
  .array(radarAreaSchema.pick({ id: true, at: true }))
  .refine((list) => new Set(list.map(({ id }) => id)).size === list.length);

const parseWish = (text: string): TileWish => {
  if (instantSchema.safeParse(text).success)
    return { wanted: NEWEST_OF_ALL, newestSince: Date.parse(text) };
  const { data } = pictureListSchema.safeParse(
    text.split(',').map((name) => {
      const [id, at] = name.split(/:(.*)/s);
      return { id, at };
    })
  );
  if (!data)
    throw new Refusal(
      400,
      'bad_request',
      'Check at: it must be a time from /radar, or a list such as dmi:2027-01-06T10:00:00Z.'
    );
  return {
    wanted: data.map(({ id, at }) => ({ id, since: Date.parse(at) })),
    newestSince: 0,
  };
};

/** Every tile of a map comes with the same `at`. */
const wishes = new LRUCache<string, TileWish>({
  max: 64,
  memoMethod: parseWish,
});

export const wishOf = (at: string | undefined): TileWish =>
  at
    ? (wishes.get(at) ?? wishes.memo(at))
    : { wanted: NEWEST_OF_ALL, newestSince: 0 };
