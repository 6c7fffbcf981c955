import { Socket } from 'node:net';

import { SECOND } from '@livewind/core';
import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

const LONGEST_SILENCE = 10 * SECOND;

/** A database that hangs must fail like one that is down. */
const impatientSocket = (): Socket => {
  const socket = new Socket();
  return socket.setTimeout(LONGEST_SILENCE, () => socket.destroy());
};

export const connectionTo = (url: string): pg.ClientConfig => ({
  connectionString: url,
  application_name: 'live-wind-map',
  connectionTimeoutMillis: 3 * SECOND,
  stream: impatientSocket,
});

/** The query that meets a broken connection reports it; unheard, the event would end the process. */
export const ignoreBreak = (): void => {};

export const postgresDialect = (url: string): Dialect => {
  const types = new pg.TypeOverrides();
  // Times and counts fit a number, as they do in SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionTo(url),
    types,
    idleTimeoutMillis: LONGEST_SILENCE / 2,
  });
  pool.on('error', ignoreBreak);
  pool.on('connect', (client) => client.on('error', ignoreBreak));
  return new PostgresDialect({ pool });
};
