import { healthAnswerSchema } from '@livewind/core';
import { z } from 'zod';

import type { Routes } from '../parts';

const serverHealthSchema = healthAnswerSchema.extend({
  storage: z
    .enum(['ok', 'failing'])
    .describe('Failing while readings wait for the database'),
});

export const healthRoutes: Routes = (api, { board, backlog }) => {
  api.get(
    '/health',
    {
      schema: {
        summary: 'How each feed is doing; 200 whenever the server can answer',
        response: { 200: serverHealthSchema },
      },
    },
    (_, reply) => {
      reply.header('cache-control', 'no-store').send({
        feeds: board.health(Date.now()),
        storage: backlog.failing ? 'failing' : 'ok',
      });
    }
  );
};
