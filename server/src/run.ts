import { join } from 'node:path';

import { buildApi } from './api';
import { HOW_TO_GET_KEY } from './feeds/meteofranceKey';
import { pollFeeds } from './feeds/polling';
import { keepTicksFast } from './http/keepTicksFast';
import { listen, stopListening } from './http/listen';
import { consoleLog, type Log } from './log';
import { packageRoot } from './packageRoot';
import type { Api, Routes } from './parts';
import { readSettings } from './settings';
import { openDatabase } from './storage/database';
import { openWindFlow, type Poll } from './windFlow';

export interface RunOptions {
  /** Marks the wind as made up, and keeps it out of a shared database. */
  demo?: boolean;
  /** Served beside the server's own. */
  extraRoutes?: Routes;
  log?: Log;
  /** Reads the feeds. */
  poll?: Poll;
  webDir?: string;
}

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

/** Resolves once the server answers, with the stored wind on the map. A wrong set-up rejects with a StartError. */
export const runServer = async (
  env: NodeJS.ProcessEnv,
  {
    demo = false,
    extraRoutes,
    log = consoleLog,
    poll = pollFeeds,
    webDir = join(packageRoot, 'dist', 'web'),
  }: RunOptions = {}
): Promise<RunningServer> => {
  keepTicksFast();
  const settings = readSettings(demo ? { ...env, DATABASE_URL: '' } : env);
  const db = await openDatabase(settings);
  const stopping = new AbortController();
  const basics = { settings, demo, webDir, db, log, signal: stopping.signal };

  let api: Api | undefined;
  let flowing: Promise<void> | undefined;
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    stopping.abort();
    closing ??= Promise.all([api && stopListening(api), flowing]).then(() =>
      db.destroy()
    );
    return closing;
  };

  try {
    const { run, ...wind } = await openWindFlow(basics);
    const parts = { ...basics, ...wind };
    api = await buildApi(parts);
    await extraRoutes?.(api, parts);
    const url = await listen(api, settings);
    log(`Live Wind Map is at ${url}${demo ? ', with made-up demo data' : ''}`);
    if (!settings.METEOFRANCE_API_KEY) {
      log(
        `Météo-France is off, so France has only its community stations and no radar. Its key is free: ${HOW_TO_GET_KEY}.`
      );
    }
    flowing = run(poll);
    return { url, close };
  } catch (error) {
    await close();
    throw error;
  }
};
