import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';

export type Db = BetterSQLite3Database & { $client: Sqlite.Database };

export const DATABASE_FILE = 'cengia.db';

/** With those that SQLite keeps beside it. */
export const DATABASE_FILES = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`];

export function openDatabase(dataDir: string): Db {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  const client = new Sqlite(join(dataDir, DATABASE_FILE));
  client.pragma('journal_mode = WAL');
  // A phone forgets a write once it is acknowledged, so it must be on the disk by then.
  client.pragma('synchronous = FULL');

  // Or the log would stay as large as the largest migration made it.
  client.pragma('journal_size_limit = 250000000');
  // In kB: room for the members' names and sessions, which nearly every request reads.
  client.pragma('cache_size = -32000');
  // Deleted rows are overwritten, not left in free pages.
  client.pragma('secure_delete = ON');

  return drizzle({ client, casing: 'snake_case' });
}
