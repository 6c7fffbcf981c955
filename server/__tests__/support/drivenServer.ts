// The program of a ServerProcess: the real server, with its parent in the place of the feeds.
import { once } from 'node:events';

import type { FeedBatch, FeedSink } from '../../src/feeds/contract';
import { runServer } from '../../src/run';

let handOver: (sink: FeedSink) => void;
const sink = new Promise<FeedSink>((resolve) => (handOver = resolve));
const realNow = Date.now;

const orders = {
  start: async (env: NodeJS.ProcessEnv) => {
    const { url } = await runServer(env, {
      log: () => {},
      poll: async (polling) => {
        handOver(polling.sink);
        await once(polling.signal, 'abort');
      },
    });
    return url;
  },
  /** Resolves, once the batch is saved, to when the ingest began and how long it took. */
  take: async (batch: FeedBatch) => {
    const { take } = await sink;
    const [beganAt, began] = [realNow(), performance.now()];
    await take(batch);
    return { beganAt, ms: performance.now() - began };
  },
  setClockAhead: async (ms: number) => {
    Date.now = () => realNow() + ms;
  },
  memory: async ({ collect }: { collect: boolean }) => {
    if (collect) globalThis.gc?.();
    const peakRss = process.resourceUsage().maxRSS * 1024;
    return { ...process.memoryUsage(), peakRss };
  },
};
export type Orders = typeof orders;

process.on(
  'message',
  async ([id, name, given]: [number, keyof Orders, never]) =>
    process.send?.([id, await orders[name](given)])
);
process.on('disconnect', () => process.exit());
