import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { onTestFinished } from 'vitest';

import { openDatabase } from '../../src/storage/database';
import { SQLITE_FILE } from '../../src/storage/sqlite';
import type { Db } from '../../src/storage/tables';

/** Set by `npm run test:postgres`; without it the tests run on SQLite. */
const CLUSTER_URL = process.env.TEST_POSTGRES_URL;
export const onPostgres = Boolean(CLUSTER_URL);

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  /** A migrated connection of the test's own. */
  open: () => Promise<Db>;
  /** Refuses every write until the returned function is called. */
  takeAway: () => () => void;
}

export const tempFolder = (): string => {
  const folder = mkdtempSync(join(tmpdir(), 'wind-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** Another way to the same PostgreSQL database, which can be cut without touching the others. */
export const relayTo = async (
  env: TestDatabase['env']
): Promise<Omit<TestDatabase, 'open'> & { hang: () => void }> => {
  const url = new URL(env.DATABASE_URL!);
  const port = Number(url.port);
  const sockets = new Set<Socket>();
  let away = false;
  const relay = createServer({ noDelay: true }, (near) => {
    if (away) return void near.destroy();
    const far = connect({ port, host: '127.0.0.1', noDelay: true });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.port = String((relay.address() as AddressInfo).port);

  const takeAway = () => {
    away = true;
    for (const socket of sockets) socket.destroy();
    return () => void (away = false);
  };
  onTestFinished(() => {
    takeAway();
    relay.close();
  });
  /** The open connections fall silent; new ones work. */
  const hang = () => sockets.forEach((socket) => socket.unpipe());
  return { env: { ...env, DATABASE_URL: url.href }, takeAway, hang };
};

const newPostgres = async (DATA_DIR: string) => {
  const name = `wind_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(CLUSTER_URL);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  const DATABASE_URL = new URL(name, CLUSTER_URL).href;
  return relayTo({ DATA_DIR, DATABASE_URL });
};

const newSqlite = (DATA_DIR: string) => ({
  env: { DATA_DIR },
  takeAway: () => {
    const rival = new Sqlite(join(DATA_DIR, SQLITE_FILE));
    rival.exec('begin immediate');
    return () => void rival.close();
  },
});

/** An empty database that lasts until the test ends. Call it in a test or in `beforeEach`. */
export const newDatabase = async (): Promise<TestDatabase> => {
  const database = await (onPostgres ? newPostgres : newSqlite)(tempFolder());
  const open = async () => {
    const db = await openDatabase(database.env);
    onTestFinished(() => db.destroy());
    return db;
  };
  return { ...database, open };
};
