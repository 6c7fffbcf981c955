import { resolve } from 'node:path';

import { Kysely } from 'kysely';

import { causeOf } from '../log';
import type { Settings } from '../settings';
import { StartError } from '../startError';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db } from './tables';

/** Opens the database that the settings name and brings its tables up to date. */
export const openDatabase = async ({
  DATA_DIR,
  DATABASE_URL,
}: Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>): Promise<Db> => {
  let db: Db | undefined;
  try {
    db = new Kysely({
      dialect: DATABASE_URL
        ? postgresDialect(DATABASE_URL)
        : sqliteDialect(DATA_DIR),
    });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const place = DATABASE_URL
      ? 'the PostgreSQL database that DATABASE_URL names'
      : `the data folder ${resolve(DATA_DIR)} (DATA_DIR)`;
    throw new StartError(`Cannot write to ${place}: ${causeOf(error)}`);
  }
};
