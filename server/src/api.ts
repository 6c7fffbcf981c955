import { SECOND } from '@livewind/core';
import fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { answerErrors, BODY_LIMIT_BYTES, Refusal } from './http/errors';
import { limitRate } from './http/rateLimit';
import { BASE_HEADERS } from './http/securityHeaders';
import type { Api, Routes, ServerParts } from './parts';
import { accountRoutes } from './routes/account';
import { forecastRoutes } from './routes/forecast';
import { healthRoutes } from './routes/health';
import { openApiRoutes } from './routes/openApi';
import { radarRoutes } from './routes/radar';
import { readingRoutes } from './routes/readings';
import { replayRoutes } from './routes/replay';
import { stationRoutes } from './routes/stations';
import { streamRoutes } from './routes/stream';
import { webAppRoutes } from './routes/webApp';

const ROUTES: Routes[] = [
  openApiRoutes,
  stationRoutes,
  readingRoutes,
  streamRoutes,
  replayRoutes,
  forecastRoutes,
  radarRoutes,
  accountRoutes,
  healthRoutes,
  webAppRoutes,
];

export const buildApi = async (parts: ServerParts): Promise<Api> => {
  const { TRUST_PROXY, RATE_LIMIT_PER_MINUTE } = parts.settings;
  const answerError = answerErrors(parts.log);
  const api = fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30 * SECOND,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    frameworkErrors: answerError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(answerError);
  api.addHook('onRequest', (_, reply, done) => {
    reply.headers(BASE_HEADERS);
    done();
  });
  await limitRate(api, RATE_LIMIT_PER_MINUTE);
  api.setNotFoundHandler(({ method, headers }, reply) => {
    // A rider who mistypes a link gets the map.
    if (method === 'GET' && headers.accept?.startsWith('text/html'))
      return reply.code(404).sendFile('index.html');
    throw new Refusal(404, 'not_found', 'There is nothing at this address.');
  });
  for (const addRoutes of ROUTES) await addRoutes(api, parts);
  return api;
};
