import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import type { Feature } from '../feature';
import { users } from '../members/tables';
import { changes, receipts } from '../sync/tables';

/** Time for other members' phones to pull the tombstones that the purge removes. */
const SOONEST_DAYS = 7;

/** A purge rewrites the whole database while requests wait, so a week's deletions share one. */
const LATEST_DAYS = 14;

function deletedDaysAgo(ctx: Context, days: number): string[] {
  const cutOff = subDays(ctx.now(), days).toISOString();
  const rows = ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletedAt, cutOff))
    .all();

  return rows.map(({ id }) => id);
}

/** What sync keeps for other members can name these: someone's block, or a group's old owner. */
function removeMentions({ db }: Context, userIds: string[]): void {
  const anyOfThem = new RegExp(userIds.join('|'));
  db.$client.function('names_purged', (text: string) => Number(anyOfThem.test(text)));

  db.delete(receipts)
    .where(sql`names_purged(${receipts.request} || ${receipts.reply})`)
    .run();
  db.delete(changes)
    .where(and(eq(changes.type, 'block'), inArray(changes.id, userIds)))
    .run();
}

/** Removes the last traces of deleted members, from the tables and from the files' bytes. */
export function purgeDeleted(ctx: Context, features: readonly Feature[]): void {
  if (deletedDaysAgo(ctx, LATEST_DAYS).length === 0) return;

  const { db } = ctx;
  const userIds = deletedDaysAgo(ctx, SOONEST_DAYS);

  inTransaction(db, () => {
    // Once more, for a write that was on its way in when the account was deleted.
    for (const userId of userIds) {
      for (const feature of features) feature.forget?.(ctx, userId);
    }

    removeMentions(ctx, userIds);
    db.delete(users).where(inArray(users.id, userIds)).run();
  });

  // Even `secure_delete` leaves copies of rows that SQLite once moved between pages, and the log.
  db.$client.exec('VACUUM');
  db.$client.pragma('wal_checkpoint(TRUNCATE)');
}
