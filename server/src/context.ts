import { isFromLaterRelease } from './db/migrations';
import { type Db, openDatabase } from './db/open';

/** What every query needs. The server and the admin commands each open one. */
export interface Context {
  db: Db;
  /** The folder that holds the database and the media. */
  dataDir: string;
  now: () => Date;
}

export function openContext(dataDir: string, now = (): Date => new Date()): Context {
  const db = openDatabase(dataDir);

  if (isFromLaterRelease(db)) {
    db.$client.close();
    throw new Error('The database is from a later release. Run that, or restore an older backup');
  }

  return { db, dataDir, now };
}
