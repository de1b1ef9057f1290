import type { FastifyInstance } from 'fastify';

import type { Db } from './open';
import { runningRewrite } from './rewrite';
import { inOtherThread } from './thread';

const CHECK_EVERY_MS = 100;

/** A longer log costs no durability, and a page that many writes touch is copied only once. */
export const LONG_LOG_PAGES = 20_000;

// Each pass copies what was written during the one before, and so is shorter.
const COPY_BACK = `
  for (let pass = 0; pass < 3; pass++) client.pragma('wal_checkpoint(PASSIVE)');
`;

export function pagesToCopyBack({ $client }: Db): number {
  const [state] = $client.pragma('wal_checkpoint(NOOP)') as [{ log: number; checkpointed: number }];

  return state.log - state.checkpointed;
}

function isFree(db: Db): boolean {
  return !db.$client.inTransaction && !runningRewrite(db);
}

async function copyBackIfLong(db: Db): Promise<void> {
  if (!isFree(db) || pagesToCopyBack(db) < LONG_LOG_PAGES) return;

  await inOtherThread(db, COPY_BACK);

  // The log starts again only once all of it is copied, which needs a pause between two writes.
  if (isFree(db)) db.$client.pragma('wal_checkpoint(PASSIVE)');
}

/** Copies a long log back into the database in another thread, so that no request waits for it. */
export function scheduleCheckpoints(app: FastifyInstance, db: Db): void {
  let copying: Promise<void> | undefined;

  function check(): void {
    copying ??= copyBackIfLong(db)
      .catch((error: unknown) => app.log.error(error, 'A checkpoint failed'))
      .finally(() => (copying = undefined));
  }

  const timer = setInterval(check, CHECK_EVERY_MS).unref();

  app.addHook('onClose', async () => {
    clearInterval(timer);
    await copying;
  });
}
