import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { type Context, openAndMigrate, openContext } from '../context';
import { DATABASE_FILE } from '../db/open';
import { shareDataFolder } from '../features/backups/folderLock';
import { loadCatalogue } from '../features/routes/facts';
import { readSettings, storageSettings } from '../settings';

type Work = (ctx: Context) => void | Promise<void>;

export function readDataDir(): string {
  return resolve(readSettings(storageSettings, process.env).DATA_DIR);
}

// A mistyped DATA_DIR would otherwise pass for a success.
function hasDatabase(): boolean {
  return existsSync(resolve(readDataDir(), DATABASE_FILE));
}

async function run(work: Work, open: typeof openContext): Promise<void> {
  const release = shareDataFolder(readDataDir());
  const ctx = open(readDataDir());

  try {
    await work(ctx);
  } finally {
    ctx.db.$client.close();
    release();
  }
}

/** Runs a command on the server's database, whether the server is running or not. */
export function withStorage(work: Work, open = openContext): Promise<void> {
  if (!hasDatabase()) throw new Error(`There is no database in ${readDataDir()}. Check DATA_DIR`);

  return run(work, open);
}

/** Runs a command that needs only the routes, and so can come before the server's first start. */
export function withCatalogue(work: Work): Promise<void> {
  if (hasDatabase()) return withStorage(work);

  console.warn(`Starting a new database in ${readDataDir()}`);

  return run((ctx) => {
    loadCatalogue(ctx);

    return work(ctx);
  }, openAndMigrate);
}
