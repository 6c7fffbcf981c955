import swagger from '@fastify/swagger';
import { errorAnswerSchema } from '@livewind/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../../package.json';
import { UNLIMITED_ROUTE } from '../http/rateLimit';
import type { Routes } from '../parts';

/** Adds the refusals that come before any route's own code. */
const describeRoute: typeof jsonSchemaTransform = (route) => {
  const { schema = {}, url } = route;
  const response = {
    ...(schema.response as object),
    ...(Boolean(schema.body) && {
      413: errorAnswerSchema,
      415: errorAnswerSchema,
    }),
    ...(url !== UNLIMITED_ROUTE && { 429: errorAnswerSchema }),
  };
  return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
};

/** Describes the routes that are added after it. */
export const openApiRoutes: Routes = async (api) => {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Live Wind Map', version },
      components: {
        securitySchemes: {
          session: {
            type: 'http',
            scheme: 'bearer',
            description: 'The token from POST /auth/session',
          },
        },
      },
    },
    transform: describeRoute,
  });
  api.get(
    '/openapi.json',
    {
      schema: {
        summary: 'This description',
        response: { 200: z.unknown() },
      },
    },
    () => api.swagger()
  );
};
