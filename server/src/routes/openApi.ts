import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { version } from '../../../package.json';
import type { Routes } from '../parts';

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
    transform: jsonSchemaTransform,
  });
  api.get('/openapi.json', { schema: { summary: 'This description' } }, () =>
    api.swagger()
  );
};
