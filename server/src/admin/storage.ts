import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { type Context, openContext } from '../context';
import { DATABASE_FILE } from '../db/open';
import { loadCatalogue } from '../features/routes/facts';
import { readSettings, storageSettings } from '../settings';

/** Runs a command on the server's database, whether the server is running or has never run. */
export async function withStorage(work: (ctx: Context) => void | Promise<void>): Promise<void> {
  const dataDir = resolve(readSettings(storageSettings, process.env).DATA_DIR);

  // A mistyped DATA_DIR would otherwise pass for a success.
  if (!existsSync(resolve(dataDir, DATABASE_FILE)))
    console.warn(`Starting a new database in ${dataDir}`);

  const ctx = openContext(dataDir);

  try {
    loadCatalogue(ctx);
    await work(ctx);
  } finally {
    ctx.db.$client.close();
  }
}
