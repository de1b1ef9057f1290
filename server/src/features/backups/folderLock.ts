import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { backupsFolder } from '../../backupFolders';
import { DATABASE_FILES } from '../../db/open';
import { checkWritable } from '../../disk';

type Release = () => void;

/** Where a restore prepares the new data. */
export function stagingFolder(dataDir: string): string {
  return join(dataDir, 'restoring');
}

/** Where a restore keeps the old data, until the new is all in place. */
export function replacedFolder(dataDir: string): string {
  return join(dataDir, 'replaced');
}

/** A transaction on an empty database, because the system frees its lock however a process ends. */
function lock(dataDir: string, transaction: string, whenTaken: string): Release {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite would open such a file for reading, and say nothing until a member writes.
  checkWritable([
    dataDir,
    backupsFolder(dataDir),
    ...DATABASE_FILES.map((name) => join(dataDir, name)),
  ]);

  const file = new Sqlite(join(dataDir, 'in-use.lock'), { timeout: 0 });

  try {
    file.exec(transaction);
  } catch (error) {
    file.close();
    const isTaken = error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY';

    throw isTaken ? new Error(whenTaken) : error;
  }

  return () => file.close();
}

/** For the server and the commands that run beside it. It keeps a restore from starting. */
export function shareDataFolder(dataDir: string): Release {
  const release = lock(
    dataDir,
    'BEGIN; SELECT * FROM sqlite_schema',
    `A restore is running in ${dataDir}. Wait until it ends`,
  );

  if (existsSync(replacedFolder(dataDir))) {
    release();
    throw new Error(
      `A restore was cut short. Run it again. The earlier data is in ${replacedFolder(dataDir)}`,
    );
  }

  return release;
}

/** For a restore, which needs the folder to itself. */
export function claimDataFolder(dataDir: string): Release {
  return lock(
    dataDir,
    'BEGIN EXCLUSIVE',
    `The server or another command is using ${dataDir}. Stop it first`,
  );
}
