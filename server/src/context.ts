import { releaseOf, runMigrations } from './db/migrations';
import { type Db, openDatabase } from './db/open';

/** What every query needs. The server and the admin commands each open one. */
export interface Context {
  db: Db;
  /** The folder that holds the database and the media. */
  dataDir: string;
  now: () => Date;
  /** Set by housekeeping while `now` cannot be trusted to tell what has grown old. */
  clockHasJumped?: boolean;
}

/** Opens a data folder as it is, though an earlier release may have left it. */
export function openAsItIs(dataDir: string, now = (): Date => new Date()): Context {
  const db = openDatabase(dataDir);

  if (releaseOf(db) === 'later') {
    db.$client.close();
    throw new Error('The database is from a later release. Run that, or restore an older backup');
  }

  return { db, dataDir, now };
}

/** For a command. It never migrates, since the server beside it may be the earlier release. */
export function openContext(dataDir: string, now?: () => Date): Context {
  const ctx = openAsItIs(dataDir, now);

  if (releaseOf(ctx.db) === 'earlier') {
    ctx.db.$client.close();
    throw new Error("The database is from an earlier release. Start this release's server first");
  }

  return ctx;
}

/** For the server's start, and for a folder that no server has used. */
export function openAndMigrate(dataDir: string, now?: () => Date): Context {
  const ctx = openAsItIs(dataDir, now);
  runMigrations(ctx.db);

  return ctx;
}
