import type { Db } from './open';
import { inOtherThread } from './thread';

const REWRITE = `
  client.exec('VACUUM');

  const [{ busy }] = client.pragma('wal_checkpoint(TRUNCATE)');
  if (busy) throw new Error('A long read kept the log from being emptied');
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

  // A write that waited inside SQLite would stop this whole thread, so it fails at once.
  const usualWaitMs = Number(client.pragma('busy_timeout', { simple: true }));
  client.pragma('busy_timeout = 0');

  const ended = inOtherThread(db, REWRITE).finally(() => {
    running.delete(db);
    client.pragma(`busy_timeout = ${usualWaitMs}`);
  });

  running.set(db, Promise.allSettled([ended]));
  await ended;
}
