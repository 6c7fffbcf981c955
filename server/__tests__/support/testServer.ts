import { once } from 'node:events';

import { onTestFinished, vi } from 'vitest';

import type { FeedBatch, PollingOptions } from '../../src/feeds/contract';
import { type RunOptions, runServer } from '../../src/run';
import { LOOPBACK_SETTINGS } from './loopbackSettings';
import { newDatabase } from './testDatabase';

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 25_000, interval: 20 });

/** Stops `Date` at a time until the test ends; `vi.setSystemTime` moves it. Timers run as usual. */
export const freezeClock = (time: number) => {
  vi.useFakeTimers({ toFake: ['Date'], now: time });
  onTestFinished(() => void vi.useRealTimers());
};

/**
 * The real server until the test ends, with the test in the place of the feeds.
 * It gets a database of its own unless `env` names one.
 */
export const startServer = async (
  env: NodeJS.ProcessEnv = {},
  options: RunOptions = {}
) => {
  const database = env.DATA_DIR ? {} : (await newDatabase()).env;
  const lines: string[] = [];
  let polling: PollingOptions | undefined;
  const { url, close } = await runServer(
    { ...LOOPBACK_SETTINGS, ...database, ...env },
    {
      log: (line) => lines.push(line),
      poll: async (given) => {
        polling = given;
        await once(given.signal, 'abort');
      },
      ...options,
    }
  );
  onTestFinished(close);

  const isPolling = () => polling?.signal.aborted === false;
  /** What the feeds are given, once it is this server's turn to poll. */
  const feeds = async () => {
    if (!isPolling())
      await vi.waitUntil(isPolling, { timeout: 25_000, interval: 5 });
    return polling!;
  };
  const ask = (path: string, init?: RequestInit) => fetch(url + path, init);
  return {
    url,
    close,
    lines,
    isPolling,
    feeds,
    take: async (batch: FeedBatch) => (await feeds()).sink.take(batch),
    ask,
    json: async (path: string) => (await ask(path)).json(),
    stationIds: async (query = ''): Promise<string[]> =>
      (await (await ask(`/stations${query}`)).json()).stations.map(
        ({ id }: { id: string }) => id
      ),
  };
};
