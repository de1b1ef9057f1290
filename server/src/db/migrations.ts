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

/** The release whose migrations a database has had. An empty one counts as earlier. */
export function releaseOf({ $client }: Db): 'earlier' | 'this' | 'later' {
  if (!$client.prepare("select 1 from pragma_table_list('__drizzle_migrations')").get()) {
    return 'earlier';
  }

  const had = $client.prepare('select max(created_at) from __drizzle_migrations').pluck().get();
  const known = Math.max(...readMigrationFiles(config).map(({ folderMillis }) => folderMillis));
  if (had === known) return 'this';

  return Number(had) < known ? 'earlier' : 'later';
}
