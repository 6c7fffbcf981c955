import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE, SECOND } from '@livewind/core';

import type { Api } from '../parts';
import { Refusal } from './errors';

const MOST_COUNTED_ADDRESSES = 50_000;
/** Counted apart, so that panning over the rain never costs an address its wind. */
const TILE_ROUTE = '/radar/:z/:x/:y.png';
export const UNLIMITED_ROUTE = '/health';

export const limitRate = async (api: Api, perMinute: number): Promise<void> => {
  if (perMinute === 0) return;
  await api.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: MINUTE,
    cache: MOST_COUNTED_ADDRESSES,
    allowList: (request) => request.routeOptions.url === UNLIMITED_ROUTE,
    keyGenerator: ({ ip, routeOptions }) =>
      normalizeIP(ip) + (routeOptions.url === TILE_ROUTE ? ' tiles' : ''),
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal(
        429,
        'too_many_requests',
        `An address may send ${perMinute} requests a minute.`,
        ttl / SECOND
      ),
  });
  // One hook for all, so that unknown paths count too.
  api.addHook('onRequest', api.rateLimit());
};
