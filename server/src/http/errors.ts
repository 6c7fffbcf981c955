import { STATUS_CODES } from 'node:http';

import type { ErrorAnswer } from '@livewind/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { Log } from '../log';
import { isDatabaseOutage } from '../storage/outage';
import { BASE_HEADERS } from './securityHeaders';

export const BODY_LIMIT_BYTES = 16 * 1024;

/** Thrown by a route to answer `{ error: code, message }`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number
  ) {
    super(message);
  }
}

const asRefusal = (error: FastifyError): Refusal | undefined => {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.split('/')[1] || error.validationContext;
    return new Refusal(400, 'bad_request', `Check ${field}: ${message}`);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) {
    const message = `A request may hold at most ${BODY_LIMIT_BYTES / 1024} kB.`;
    return new Refusal(413, 'too_large', message);
  }
  if (statusCode === 415) {
    const message = 'Send JSON, with "Content-Type: application/json".';
    return new Refusal(415, 'unsupported_media_type', message);
  }
  if (statusCode >= 400 && statusCode < 500) {
    const code = STATUS_CODES[statusCode]?.toLowerCase().replaceAll(' ', '_');
    return new Refusal(statusCode, code ?? 'bad_request', error.message);
  }
  if (isDatabaseOutage(error)) {
    const message = 'The server cannot use its database just now. Try again.';
    return new Refusal(503, 'storage_unavailable', message, 10);
  }
  return undefined;
};

/** The one mapping from whatever a route throws to its answer. */
export const answerErrors =
  (log: Log) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const refusal = asRefusal(error);
    if (!refusal)
      log(`${request.method} ${request.routeOptions.url}: ${error.stack}`);
    const { statusCode, code, message, retryAfterSeconds } =
      refusal ?? new Refusal(500, 'internal', 'The server made a mistake.');
    if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
    if (retryAfterSeconds)
      reply.header('retry-after', Math.ceil(retryAfterSeconds));
    reply
      .code(statusCode)
      .headers({ ...BASE_HEADERS, 'cache-control': 'no-store' })
      .send({ error: code, message } satisfies ErrorAnswer);
  };
