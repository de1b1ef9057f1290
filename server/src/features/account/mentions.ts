import { and, between, max, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { changes, receipts } from '../../tables/sync';

const COMPARISONS_A_STEP = 10_000;

/** No index finds them, so it goes through the whole table, a stretch at a time. */
function* removeRowsNaming(
  { db }: Context,
  userIds: string[],
  table: SQLiteTable,
  text: SQL,
): Steps {
  const rowid = sql`${table}.rowid`;
  const last = Number(
    db
      .select({ rowid: max(rowid) })
      .from(table)
      .get()?.rowid,
  );
  const stretch = Math.ceil(COMPARISONS_A_STEP / userIds.length);
  const namesOne = sql`exists (select 1 from json_each(${JSON.stringify(userIds)}) where instr(${text}, value))`;

  for (let first = 0; first <= last; first += stretch) {
    db.delete(table)
      .where(and(between(rowid, first, first + stretch), namesOne))
      .run();
    yield;
  }
}

/** What sync keeps for other members can name these: someone's block, or a removal from a group. */
export function* removeMentions(ctx: Context, userIds: string[]): Steps {
  yield* removeRowsNaming(ctx, userIds, receipts, sql`${receipts.request} || ${receipts.recordId}`);
  yield* removeRowsNaming(ctx, userIds, changes, sql`${changes.id}`);
}
