import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LOOPBACK_SETTINGS } from '../../server/__tests__/support/loopbackSettings';
import type { FeedBatch, FeedSink } from '../../server/src/feeds/contract';
import { type RunningServer, runServer } from '../../server/src/run';

export interface WindServer extends RunningServer {
  /** Hands in readings as a feed would. */
  take: (batch: FeedBatch) => Promise<void>;
}

/** The real server with the built web app (or the one in WEB_DIR), and the caller in the place of the feeds. */
export const startWindServer = async (
  settings: NodeJS.ProcessEnv = {}
): Promise<WindServer> => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'wind-browser-'));
  let handOver: (sink: FeedSink) => void;
  const sink = new Promise<FeedSink>((resolve) => (handOver = resolve));
  const { url, close } = await runServer(
    { ...LOOPBACK_SETTINGS, ...settings, DATA_DIR },
    {
      webDir: process.env.WEB_DIR,
      log: () => {},
      poll: async (polling) => {
        handOver(polling.sink);
        await once(polling.signal, 'abort');
      },
    }
  );
  return {
    url,
    take: async (batch) => (await sink).take(batch),
    close: async () => {
      await close();
      rmSync(DATA_DIR, { recursive: true });
    },
  };
};
