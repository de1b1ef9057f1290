import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

import { shippedPath } from '../paths';

export type Db = BetterSQLite3Database & { $client: Sqlite.Database };

export const DATABASE_FILE = 'cengia.db';

export function openDatabase(dataDir: string): Db {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });

  const client = new Sqlite(join(dataDir, DATABASE_FILE));
  client.pragma('journal_mode = WAL');
  // A phone forgets a write once it is acknowledged, so it must be on the disk by then.
  client.pragma('synchronous = FULL');
  // A longer log costs no durability, and copies a page that many writes touch back only once.
  client.pragma('wal_autocheckpoint = 8000');
  // In kB: room for the members' names and sessions, which nearly every request reads.
  client.pragma('cache_size = -32000');
  client.pragma('foreign_keys = ON');
  // Deleted rows are overwritten, not left in free pages.
  client.pragma('secure_delete = ON');

  const db = drizzle({ client, casing: 'snake_case' });
  migrate(db, { migrationsFolder: shippedPath('migrations') });

  return db;
}
