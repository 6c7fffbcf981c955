import {
  errorAnswerSchema,
  forecastAnswerSchema,
  SECOND,
} from '@livewind/core';
import { z } from 'zod';

import { fetchDmiRun } from '../forecast/dmiRun';
import { ForecastCache } from '../forecast/forecastCache';
import { Refusal } from '../http/errors';
import type { Routes } from '../parts';
import { connectUpstream } from '../upstream/client';
import { knownStation } from './knownStation';

/** A run for one place takes about 10 kB. */
const LARGEST_RUN_BYTES = 1024 * 1024;
const STATION_RULE = "it must be one station's id";

const stationQuerySchema = z.object({
  stationId: z.string(STATION_RULE).trim().min(1, STATION_RULE),
});

export const forecastRoutes: Routes = (
  api,
  { index, settings, log, signal }
) => {
  const dmi = connectUpstream(settings.DMI_URL, {
    signal,
    maxBytes: LARGEST_RUN_BYTES,
  });
  const forecasts = new ForecastCache({
    fetchRun: (place) => fetchDmiRun(dmi, place),
    log,
    signal,
  });

  api.get(
    '/forecast',
    {
      schema: {
        summary:
          "DMI's forecast (CC BY 4.0) at a station, for the hours around the replay",
        querystring: stationQuerySchema,
        response: {
          200: forecastAnswerSchema,
          400: errorAnswerSchema,
          404: errorAnswerSchema,
          503: errorAnswerSchema,
        },
      },
    },
    async ({ query }, reply) => {
      const { station } = knownStation(index, query.stationId);
      const points = await forecasts.pointsAt(station);
      if (!points)
        throw new Refusal(
          503,
          'forecast_unavailable',
          'There is no forecast for this station just now.',
          forecasts.retryAfter / SECOND
        );
      reply.header('cache-control', 'no-cache');
      return { points };
    }
  );
};
