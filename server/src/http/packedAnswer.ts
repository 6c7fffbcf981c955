import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

const ENCODINGS = ['br', 'gzip'] as const;
type Encoding = (typeof ENCODINGS)[number];

/** An answer that is sent once is packed quickly; one that is kept is worth packing tightly. */
const LEVELS = { quick: { br: 1, gzip: 1 }, tight: { br: 6, gzip: 9 } };
type Effort = keyof typeof LEVELS;

const PACKERS: Record<
  Encoding,
  (json: Buffer, level: number) => Promise<Buffer>
> = {
  br: (json, level) =>
    promisify(brotliCompress)(json, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: level,
        [constants.BROTLI_PARAM_SIZE_HINT]: json.length,
      },
    }),
  gzip: (json, level) => promisify(gzip)(json, { level }),
};

/** For the description of a route that sends a PackedAnswer. */
export const UNCHANGED = {
  304: z.undefined().describe('The same as the ETag in If-None-Match'),
};

/** A JSON answer with its ETag, compressed at most once per encoding. */
export class PackedAnswer {
  private readonly etag: string;
  private readonly packed: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(
    readonly json: Buffer,
    private readonly effort: Effort
  ) {
    this.etag = `W/"${hash('sha1', json, 'base64url')}"`;
  }

  async send(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const { 'accept-encoding': accepted = '', 'if-none-match': known } =
      request.headers;
    reply.headers({
      etag: this.etag,
      'cache-control': reply.getHeader('cache-control') ?? 'no-cache',
      vary: 'accept-encoding',
    });
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (isRead && known?.includes(this.etag.slice('W/'.length)))
      return reply.code(304).send();

    const encoding = negotiate(accepted, [...ENCODINGS]);
    const body = encoding ? await this.pack(encoding) : this.json;
    if (encoding) reply.header('content-encoding', encoding);
    return reply.type('application/json; charset=utf-8').send(body);
  }

  private pack(encoding: Encoding): Promise<Buffer> {
    this.packed[encoding] ??= PACKERS[encoding](
      this.json,
      LEVELS[this.effort][encoding]
      // The copy lets go of zlib's much larger working buffer.
    ).then((bytes) => Buffer.from(bytes));
    return this.packed[encoding];
  }
}
