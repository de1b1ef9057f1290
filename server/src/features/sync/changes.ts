import { oncePer } from '@cengia/core/memo';
import { max } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { epochs } from '../../tables/sync';

const latestEpoch = oncePer((db: Db) =>
  db
    .select({ epoch: max(epochs.epoch) })
    .from(epochs)
    .prepare(),
);

export function currentEpoch(ctx: Context): number {
  return latestEpoch(ctx.db).get()?.epoch ?? 0;
}

/**
 * Tells phones that the server has lost its latest changes. Sequences go on from the epoch's
 * number, far above any cursor, so a phone can tell what was deleted since from what was lost.
 */
export function startEpoch(ctx: Context): void {
  const epoch = Math.max(ctx.now().getTime() * 1000, currentEpoch(ctx) + 1_000_000_000);

  ctx.db.insert(epochs).values({ epoch }).run();
}
