import { oncePer } from '@cengia/core/memo';
import { eq, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { inTransaction } from '../../db/transaction';
import { latestRun, startRun } from '../../records/sequence';
import { routes } from '../../tables/routes';
import { epochs } from '../../tables/sync';
import { nextUpdatedAt } from '../routes/queries';

const latestEpoch = oncePer((db: Db) =>
  db
    .select({ epoch: max(epochs.epoch) })
    .from(epochs)
    .prepare(),
);

export function currentEpoch(ctx: Context): number {
  return latestEpoch(ctx.db).get()?.epoch ?? 0;
}

/** Tells phones that the server has lost its latest changes, to their records and to routes. */
export function startEpoch(ctx: Context, highestKnownSeq?: number): void {
  ctx.db
    .insert(epochs)
    .values({ epoch: startRun(ctx, highestKnownSeq) })
    .run();

  const first = Date.parse(nextUpdatedAt(ctx));
  const touch = ctx.db
    .update(routes)
    .set({ updatedAt: sql`${sql.placeholder('updatedAt')}` })
    .where(eq(routes.id, sql.placeholder('id')))
    .prepare();

  for (const [index, { id }] of ctx.db.select({ id: routes.id }).from(routes).all().entries()) {
    touch.run({ id, updatedAt: new Date(first + index).toISOString() });
  }
}

/** A cursor that this database never gave out shows that it was put back from a copy. */
export function checkCursor(ctx: Context, cursor: number): void {
  const epoch = currentEpoch(ctx);
  const isLost = cursor > epoch && cursor > latestRun(ctx, cursor).last;

  // Once for each start, so that made-up cursors cannot keep every phone pulling afresh.
  if (isLost && epoch < latestRun(ctx).first) inTransaction(ctx.db, () => startEpoch(ctx));
}
