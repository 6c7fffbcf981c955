import type { ServerResponse } from 'node:http';
import { pipeline, Readable } from 'node:stream';

import { htmlAnswer, jsonAnswer, type StandinAnswer } from './route';

const MEGABYTE_OF_SPACES = Buffer.alloc(1024 * 1024, ' ');
const OVERSIZED_MEGABYTES = 33;
const RATE_LIMITED_SECONDS = 120;

export const send = (
  response: ServerResponse,
  { status, headers, body }: StandinAnswer
): void => {
  response.writeHead(status, headers).end(body);
};

/** How each fault spoils an answer. */
export const FEED_FAULTS = {
  down: (response) => response.destroy(),
  hanging: () => undefined,
  failing: (response) => send(response, htmlAnswer('Service Unavailable', 503)),
  html: (response) => send(response, htmlAnswer('Request Rejected', 200)),
  empty: (response, answer) =>
    send(response, { ...answer, body: Buffer.alloc(0) }),
  truncated: (response, answer) =>
    send(response, {
      ...answer,
      body: answer.body.subarray(0, answer.body.length / 2),
    }),
  oversized: (response, { headers }) =>
    pipeline(
      Readable.from(Array(OVERSIZED_MEGABYTES).fill(MEGABYTE_OF_SPACES)),
      response.writeHead(200, headers),
      // The reader is expected to hang up.
      () => undefined
    ),
  rateLimited: (response) =>
    send(
      response.setHeader('retry-after', RATE_LIMITED_SECONDS),
      jsonAnswer({ message: 'Too Many Requests' }, 429)
    ),
} satisfies Record<
  string,
  (response: ServerResponse, answer: StandinAnswer) => unknown
>;

export type FeedFault = keyof typeof FEED_FAULTS;
