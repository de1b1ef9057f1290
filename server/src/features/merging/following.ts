import { and, between, eq, getTableColumns, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { type AnyRecords, recordsOnRoutes } from '../../records/syncedRecords';
import { routes } from '../../tables/routes';
import { changes } from '../../tables/sync';
import { rerouteOutings } from '../outings/ofRoutes';
import { currentRouteId } from '../routes/queries';

const ROWS_SCANNED_A_STEP = 5000;

/** Few tables have an index by route, so it goes through the whole table, a stretch at a time. */
function* moveAll(ctx: Context, records: AnyRecords, duplicateId: string): Steps {
  const { table } = records;
  const rowid = sql`${table}.rowid`;
  const last = Number(
    ctx.db
      .select({ rowid: max(rowid) })
      .from(table)
      .get()?.rowid,
  );
  // The plus keeps SQLite from reading all of the route's index again for each stretch.
  const isOfDuplicate = eq(sql`+${getTableColumns(table).routeId}`, duplicateId);

  for (let first = 0; first <= last; first += ROWS_SCANNED_A_STEP) {
    const inStretch = between(rowid, first, first + ROWS_SCANNED_A_STEP);

    for (const row of ctx.db.select().from(table).where(and(inStretch, isOfDuplicate)).all()) {
      yield records.move(ctx, row, currentRouteId(ctx, duplicateId));
    }
    yield;
  }
}

/** Moves every record that names a merged route. It can be cut short, and started again. */
export function* finishMerges(ctx: Context): Steps {
  const unfinished = ctx.db
    .select({ id: routes.id })
    .from(routes)
    .where(eq(routes.isMerging, true));

  for (const { id } of unfinished.all()) {
    for (const records of recordsOnRoutes.values()) yield* moveAll(ctx, records, id);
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
