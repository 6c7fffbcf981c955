import { MINUTE, SECOND } from '@livewind/core';
import PQueue from 'p-queue';

import { rest } from '../feeds/waiting';
import { UpstreamError } from '../upstream/failure';

const SPACING = 1.5 * SECOND;
export const MOST_QUEUED = 20;
const MOST_TRIES = 3;
const LONGEST_BACK_OFF = MINUTE;

/** DMI's forecast service often answers 429, so it gets one request at a time, with a rest after each. */
export class PacedQueue {
  private readonly queue = new PQueue({ concurrency: 1 });
  private restUntil = 0;
  private busyInARow = 0;

  constructor(private readonly signal: AbortSignal) {}

  get isFull(): boolean {
    return this.queue.size + this.queue.pending >= MOST_QUEUED;
  }

  /** How long it is until the service may be asked again. */
  get restLeft(): number {
    return Math.max(0, this.restUntil - Date.now());
  }

  /** A request that is turned away as busy keeps its turn for a few tries. */
  add<Answer>(request: () => Promise<Answer>): Promise<Answer> {
    return this.queue.add(() => this.send(request, MOST_TRIES), {
      throwOnTimeout: true,
    });
  }

  private async send<Answer>(
    request: () => Promise<Answer>,
    triesLeft: number
  ): Promise<Answer> {
    await rest(this.restLeft, this.signal);
    try {
      const answer = await request();
      this.busyInARow = 0;
      this.restUntil = Date.now() + SPACING;
      return answer;
    } catch (error) {
      const refusal = error instanceof UpstreamError ? error : undefined;
      const isBusy = refusal?.status === 429;
      this.busyInARow = isBusy ? this.busyInARow + 1 : 0;
      const backOff = Math.min(
        SPACING * 2 ** this.busyInARow,
        LONGEST_BACK_OFF
      );
      this.restUntil =
        Date.now() + Math.max(backOff, refusal?.retryAfterMs ?? 0);
      if (isBusy && triesLeft > 1) return this.send(request, triesLeft - 1);
      throw error;
    }
  }
}
