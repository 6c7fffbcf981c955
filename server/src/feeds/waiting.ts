import { MINUTE, SECOND } from '@livewind/core';

import { UpstreamError } from '../upstream/failure';

const FIRST_BACK_OFF = 15 * SECOND;
const LONGEST_BACK_OFF = 5 * MINUTE;

/** The wait that a source asked for when it refused a request, or 0. */
export const askedWaitOf = (error: unknown): number => {
  if (!(error instanceof UpstreamError)) return 0;
  return error.retryAfterMs || (error.status === 429 ? MINUTE : 0);
};

export const backOffAfter = (failuresInARow: number): number =>
  Math.min(FIRST_BACK_OFF * 2 ** (failuresInARow - 1), LONGEST_BACK_OFF);

/** Resolves early, and does not reject, when the signal ends it. */
export const rest = (ms: number, signal: AbortSignal): Promise<void> =>
  new Promise((resolve) => {
    const wake = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener('abort', wake);
    if (signal.aborted) wake();
  });
