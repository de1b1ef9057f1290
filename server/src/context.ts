import { type Db, openDatabase } from './db/open';

/** What every query needs. The server and the admin commands each open one. */
export interface Context {
  db: Db;
  /** The folder that holds the database and the media. */
  dataDir: string;
  now: () => Date;
}

export function openContext(dataDir: string, now = (): Date => new Date()): Context {
  return { db: openDatabase(dataDir), dataDir, now };
}
