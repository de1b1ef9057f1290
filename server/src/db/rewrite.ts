import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import type { Db } from './open';

// As text, so that it runs alike from the source and from the bundle.
const REWRITE = `
  const { driver, file } = require('node:worker_threads').workerData;
  const client = require(driver)(file, { fileMustExist: true });

  try {
    client.pragma('synchronous = FULL');
    client.exec('VACUUM');

    const [{ busy }] = client.pragma('wal_checkpoint(TRUNCATE)');
    if (busy) throw new Error('A long read kept the log from being emptied');
  } catch (error) {
    // The driver's own errors lose their message between threads.
    throw new Error(error.message);
  } finally {
    client.close();
  }
`;

/**
 * Writes the file afresh and empties its log, so that neither holds a byte of a deleted row. It
 * runs in another thread: reads go on meanwhile, and a write fails at once as `SQLITE_READONLY`.
 */
export async function rewriteDatabase({ $client }: Db): Promise<void> {
  const driver = createRequire(__filename).resolve('better-sqlite3');
  const workerData = { driver, file: $client.name };

  $client.pragma('query_only = ON');

  try {
    await once(new Worker(REWRITE, { eval: true, workerData }), 'exit');
  } finally {
    $client.pragma('query_only = OFF');
  }
}
