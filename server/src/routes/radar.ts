import {
  errorAnswerSchema,
  RADAR_BOXES,
  RADAR_IDS,
  radarAnswerSchema,
  toIso,
  WIND_SOURCES,
} from '@livewind/core';
import { z } from 'zod';

import { Refusal } from '../http/errors';
import type { Routes } from '../parts';
import {
  NEWEST_OF_ALL,
  tileAddressSchema,
  tileQuerySchema,
  wishOf,
} from '../radar/tileRequest';
import { openRainRadar } from '../radar/rainRadar';

const RETRY_SECONDS = 30;
const PASSING_TILE = {
  'content-type': 'image/png',
  'cache-control': 'no-store',
};
const KEPT_TILE = {
  ...PASSING_TILE,
  'cache-control': 'public, max-age=900, immutable',
};

/** Unlike `await`, it lets a cached tile go out within the same call. */
const whenReady = <Value>(
  value: Value | Promise<Value>,
  next: (ready: Value) => unknown
): unknown => (value instanceof Promise ? value.then(next) : next(value));

const areaQuerySchema = z.object({
  area: z
    .enum(RADAR_IDS, `it must be one of ${RADAR_IDS.join(', ')}`)
    .optional()
    .describe('Only this area is fetched and waited for'),
});

export const radarRoutes: Routes = (api, parts) => {
  const radar = openRainRadar(parts);

  api.get(
    '/radar',
    {
      schema: {
        summary: 'The areas that have a radar picture of the last 45 minutes',
        querystring: areaQuerySchema,
        response: { 200: radarAnswerSchema, 400: errorAnswerSchema },
      },
    },
    async ({ query: { area } }, reply) => {
      const fresh = await radar.pictures(
        area ? [{ id: area, since: 0 }] : NEWEST_OF_ALL
      );
      reply.header('cache-control', 'no-store');
      return {
        areas: fresh.map(({ id, picture }) => ({
          id,
          at: toIso(picture.takenAt),
          credit: WIND_SOURCES[id].credit,
          bbox: [...RADAR_BOXES[id]],
        })),
      };
    }
  );

  api.get(
    '/radar/:z/:x/:y.png',
    {
      schema: {
        summary:
          'A map tile of rain: clear where it is dry, and grey where no radar sees',
        params: tileAddressSchema,
        querystring: tileQuerySchema,
        response: {
          200: { content: { 'image/png': { schema: z.unknown() } } },
          400: errorAnswerSchema,
          503: errorAnswerSchema,
        },
      },
    },
    ({ params, query }, reply) => {
      const { wanted, newestSince } = wishOf(query.at);
      return whenReady(radar.pictures(wanted), (shown) => {
        if (!shown.some(({ picture }) => picture.takenAt >= newestSince))
          throw new Refusal(
            503,
            'radar_unavailable',
            'There is no radar picture that is fresh enough.',
            RETRY_SECONDS
          );
        // Only the very pictures that the address names may be kept under it, and never made-up ones.
        const mayBeKept =
          !parts.demo &&
          wanted.every(
            ({ since }, index) => shown[index]?.picture.takenAt === since
          );
        return whenReady(radar.tiles.get(shown, params), (tile) => {
          if (!tile)
            throw new Refusal(
              503,
              'radar_busy',
              'Too many radar tiles are waiting to be drawn.',
              RETRY_SECONDS
            );
          reply.headers(mayBeKept ? KEPT_TILE : PASSING_TILE);
          return tile;
        });
      });
    }
  );
};
