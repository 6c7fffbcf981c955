import { HOUR, SECOND } from '@livewind/core';

const LONGEST_RETRY_AFTER = HOUR;

/** Why a source gave nothing usable. It never holds a request's headers or an answer's text, so it is safe to log. */
export class UpstreamError extends Error {
  override readonly name = 'UpstreamError';

  constructor(
    message: string,
    /** The HTTP status, when that is what was wrong. */
    readonly status: number | null = null,
    /** How long the source asked to be left alone, or 0. */
    readonly retryAfterMs: number = 0
  ) {
    super(message);
  }
}

/** Reads Retry-After, in seconds or as a date. A wild value must not silence a feed for days. */
export const retryAfterOf = (header: unknown, now: number): number => {
  if (typeof header !== 'string') return 0;
  const wait = /^\d+$/.test(header)
    ? Number(header) * SECOND
    : Date.parse(header) - now;
  return wait > 0 ? Math.min(wait, LONGEST_RETRY_AFTER) : 0;
};
