import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import type { Db } from './open';

// As text, so that it runs alike from the source and from the bundle.
const WORKER = `
  const { driver, file } = require('node:worker_threads').workerData;
  const client = require(driver)(file);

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

const running = new WeakMap<Db, Promise<unknown>>();

/** The end of the rewrite that has the write lock, if one has. It never rejects. */
export function runningRewrite(db: Db): Promise<unknown> | undefined {
  return running.get(db);
}

/**
 * Writes the file afresh and empties its log, so that neither holds a byte of a deleted row. It
 * runs in another thread: reads go on meanwhile, and writes must wait for `runningRewrite`.
 */
export async function rewriteDatabase(db: Db): Promise<void> {
  const client = db.$client;
  const driver = createRequire(__filename).resolve('better-sqlite3');
  const worker = new Worker(WORKER, { eval: true, workerData: { driver, file: client.name } });

  // A write that waited inside SQLite would stop this whole thread, so it fails at once.
  const usualWaitMs = Number(client.pragma('busy_timeout', { simple: true }));
  client.pragma('busy_timeout = 0');

  const ended = once(worker, 'exit').finally(() => {
    running.delete(db);
    client.pragma(`busy_timeout = ${usualWaitMs}`);
  });

  running.set(db, Promise.allSettled([ended]));
  await ended;
}
