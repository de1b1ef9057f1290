import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';

import { shippedPath } from '../paths';
import type { Db } from './open';

const config = { migrationsFolder: shippedPath('migrations') };

export function runMigrations(db: Db): void {
  // A migration may rebuild a table that others point to, and cannot set this in its transaction.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, config);
  db.$client.pragma('foreign_keys = ON');
}

/** Whether it has had a migration that this release lacks. Writing to it could then damage it. */
export function isFromLaterRelease({ $client }: Db): boolean {
  const latest = $client.prepare('select max(created_at) from __drizzle_migrations').pluck().get();

  return readMigrationFiles(config).every(({ folderMillis }) => folderMillis < Number(latest));
}
