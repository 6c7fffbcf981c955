import { MINUTE, SECOND } from '@livewind/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { PacedQueue } from '../../src/forecast/pacedQueue';
import { UpstreamError } from '../../src/upstream/failure';

let stopping: AbortController;
let queue: PacedQueue;
let secondsAsked: number[];

/** A request that takes a second, and fails with each error in turn before it succeeds. */
const add = (...errors: Error[]) =>
  queue
    .add(async () => {
      secondsAsked.push(Math.round(Date.now() / 100) / 10);
      await new Promise((resolve) => setTimeout(resolve, SECOND));
      if (errors.length > 0) throw errors.shift();
      return 'run';
    })
    .catch(({ message }) => message);
const busy = (retryAfterMs = 0) => new UpstreamError('busy', 429, retryAfterMs);
const outcomesOf = async (...requests: Promise<string>[]) => {
  await vi.runAllTimersAsync();
  return Promise.all(requests);
};

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  stopping = new AbortController();
  queue = new PacedQueue(stopping.signal);
  secondsAsked = [];
});
afterEach(() => void vi.useRealTimers());

it('sends one request at a time, and rests after each, failed or not', async () => {
  expect(await outcomesOf(add(), add(new Error('broken')), add())).toEqual([
    'run',
    'broken',
    'run',
  ]);
  expect(secondsAsked).toEqual([0, 2.5, 5]);
});

it('tries a busy service three times, ever more slowly, until it answers again', async () => {
  expect(await outcomesOf(add(busy(), busy(), busy()), add(), add())).toEqual([
    'busy',
    'run',
    'run',
  ]);
  expect(secondsAsked).toEqual([0, 4, 11, 24, 26.5]);
});

it.each([429, 503])(
  'asks nothing until the Retry-After of a %i is over',
  async (status) => {
    await outcomesOf(
      add(new UpstreamError('later', status, 2 * MINUTE)),
      add()
    );
    expect(secondsAsked.slice(0, 2)).toEqual([0, 121]);
  }
);

it('ends its rest when the server stops', async () => {
  const outcome = add(busy(30 * MINUTE));
  await vi.advanceTimersByTimeAsync(2 * SECOND);
  stopping.abort();
  await outcomesOf(outcome);
  expect(secondsAsked).toEqual([0, 2]);
});
