import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteAdapter, SqliteDialect } from 'kysely';

export const SQLITE_FILE = 'wind.sqlite';
/** Waiting for another program's lock holds up every request, so it is kept short. */
const LOCK_WAIT_MS = 250;

/** SQLite can undo schema changes, so a crash during a migration need leave nothing half made. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrationsAdapter();
  }
}

export const sqliteDialect = (dataDir: string): Dialect => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, SQLITE_FILE), {
    timeout: LOCK_WAIT_MS,
  });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // A batch touches a page per station; a longer log copies each page back less often.
  database.pragma('wal_autocheckpoint = 8000');
  database.pragma('foreign_keys = ON');
  // SQLite opens a read-only file without complaint; only a write finds it out.
  database.pragma('user_version = 0');
  return new AtomicMigrationsDialect({ database });
};
