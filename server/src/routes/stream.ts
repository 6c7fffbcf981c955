import { errorAnswerSchema } from '@livewind/core';
import { z } from 'zod';

import { Refusal } from '../http/errors';
import { BASE_HEADERS } from '../http/securityHeaders';
import { comeBackSeconds, Streams } from '../live/streams';
import type { Routes } from '../parts';
import { boxQuerySchema } from './boxQuery';

const STREAM_HEADERS = {
  ...BASE_HEADERS,
  'content-type': 'text/event-stream; charset=utf-8',
  'cache-control': 'no-cache, no-transform',
  'x-accel-buffering': 'no',
  // The socket goes with its stream, so that a stopping server need not wait for it.
  connection: 'close',
};

export const streamRoutes: Routes = (api, { index, settings }) => {
  const streams = new Streams(index);
  api.addHook('preClose', async () => streams.close());

  api.get(
    '/stream',
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'New and corrected readings, as server-sent events',
        description:
          'The data of a `readings` event is an array of readings. A `heartbeat` comes at once and then every 20 s.',
        querystring: boxQuerySchema,
        response: {
          200: { content: { 'text/event-stream': { schema: z.string() } } },
          400: errorAnswerSchema,
          503: errorAnswerSchema,
        },
      },
    },
    (request, reply) => {
      if (streams.count >= settings.MAX_STREAMS) {
        throw new Refusal(
          503,
          'too_many_streams',
          `This server holds at most ${settings.MAX_STREAMS} streams. Poll /stations meanwhile.`,
          comeBackSeconds()
        );
      }
      reply.hijack();
      streams.open(
        reply.raw.writeHead(200, STREAM_HEADERS),
        request.query.bbox
      );
    }
  );
};
