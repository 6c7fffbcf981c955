import { SECOND } from '@livewind/core';
import PQueue from 'p-queue';

import { UpstreamError } from '../upstream/failure';
import type { HistoryCall } from './feed';
import { askedWaitOf, rest } from './waiting';

const BETWEEN_CALLS = SECOND;
const MOST_TRIES = 3;

interface Progress {
  tries: number;
  isWanted: boolean;
}

export interface Backfill {
  /** Queues those of the calls that are not made yet, and failed ones that have tries left. */
  fill: (calls: HistoryCall[]) => void;
  /** Drops what is queued until the next `fill`, so that a failing feed is left alone. */
  suspend: () => void;
  /** Forgets what was fetched, as an outage has left a hole in it. */
  startOver: () => void;
  whenIdle: () => Promise<void>;
}

/** Runs one feed's history calls beside its polls, one a second. */
export const createBackfill = (
  signal: AbortSignal,
  onGivenUp: (subject: string, error: unknown) => void
): Backfill => {
  const queue = new PQueue({ concurrency: 1 });
  let progressBySubject = new Map<string, Progress>();

  const attempt = async (
    { subject, run }: HistoryCall,
    progress: Progress
  ): Promise<void> => {
    progress.isWanted = false;
    progress.tries += 1;
    let wait = BETWEEN_CALLS;
    try {
      await run();
    } catch (error) {
      wait = Math.max(wait, askedWaitOf(error));
      const hasNoHistory =
        error instanceof UpstreamError && error.status === 404;
      progress.isWanted = !hasNoHistory && progress.tries < MOST_TRIES;
      if (!hasNoHistory && !progress.isWanted) onGivenUp(subject, error);
    }
    await rest(wait, signal);
  };

  return {
    fill: (calls) => {
      queue.clear();
      const earlier = progressBySubject;
      progressBySubject = new Map();
      for (const call of calls) {
        const progress = earlier.get(call.subject) ?? {
          tries: 0,
          isWanted: true,
        };
        progressBySubject.set(call.subject, progress);
        if (progress.isWanted)
          void queue.add(
            async () => (signal.aborted ? undefined : attempt(call, progress)),
            { priority: -progress.tries }
          );
      }
    },
    suspend: () => queue.clear(),
    startOver: () => progressBySubject.clear(),
    whenIdle: () => queue.onIdle(),
  };
};
