import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

import type { Db } from './open';

/**
 * Runs a script in another thread, with its own connection as `client`. The script is text, so
 * that it runs alike from the source and from the bundle.
 */
export async function inOtherThread(db: Db, script: string): Promise<void> {
  const driver = createRequire(__filename).resolve('better-sqlite3');

  const program = `
    const { driver, file } = require('node:worker_threads').workerData;
    const client = require(driver)(file, { fileMustExist: true });

    try {
      client.pragma('synchronous = FULL');
      ${script}
    } catch (error) {
      // The driver's own errors lose their message between threads.
      throw new Error(error.message);
    } finally {
      client.close();
    }
  `;

  const workerData = { driver, file: db.$client.name };
  await once(new Worker(program, { eval: true, workerData }), 'exit');
}
