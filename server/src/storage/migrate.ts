import { type Migration, Migrator } from 'kysely';

import { createAccountTables } from './migrations/accounts';
import { createWindTables } from './migrations/wind';
import type { Db } from './tables';

/** Run in the order of their names. A released migration is never changed. */
const MIGRATIONS: Record<string, Migration> = {
  '001-wind': createWindTables,
  '002-accounts': createAccountTables,
};

export const migrate = async (db: Db): Promise<void> => {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) throw error;
};
