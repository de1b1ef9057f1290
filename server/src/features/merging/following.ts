import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { recordsOnRoutes } from '../../records/syncedRecords';
import { routes } from '../../tables/routes';
import { changes } from '../../tables/sync';
import { rerouteOutings } from '../outings/ofRoutes';
import { currentRouteId } from '../routes/queries';

/** Moves every record that names a merged route. It can be cut short, and started again. */
export function* finishMerges(ctx: Context): Steps {
  const unfinished = ctx.db
    .select({ id: routes.id })
    .from(routes)
    .where(eq(routes.isMerging, true));

  for (const { id } of unfinished.all()) {
    for (const records of recordsOnRoutes.values()) {
      // Asked for each row, since the route that stays may itself be merged meanwhile.
      yield* records.moveInSteps(ctx, id, () => currentRouteId(ctx, id));
    }

    yield* rerouteOutings(ctx, id);

    ctx.db.update(routes).set({ isMerging: false }).where(eq(routes.id, id)).run();
  }
}

/** Moves, ahead of their turn, the records that a member's phones know by the duplicate's id. */
export function moveKeyedRecords(ctx: Context, userId: string, duplicateId: string): void {
  const namesDuplicate = sql`instr('/' || ${changes.id} || '/', ${`/${duplicateId}/`})`;
  const theirs = ctx.db
    .select()
    .from(changes)
    .where(and(eq(changes.userId, userId), namesDuplicate));

  for (const { type, id } of theirs.all()) {
    const records = recordsOnRoutes.get(type);

    records?.move(ctx, records.keyOf(userId, id), currentRouteId(ctx, duplicateId));
  }
}
