import { subDays } from 'date-fns/subDays';
import { isNotNull, lte } from 'drizzle-orm';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import type { Feature } from '../feature';
import { users } from '../members/tables';

/** A purge rewrites the whole database while requests wait, so deletions gather for a week. */
const GATHERING_DAYS = 7;

function isDue(ctx: Context): boolean {
  const cutOff = subDays(ctx.now(), GATHERING_DAYS).toISOString();

  return ctx.db.select().from(users).where(lte(users.deletedAt, cutOff)).get() !== undefined;
}

/** Removes the last traces of deleted members, from the tables and from the files' bytes. */
export function purgeDeleted(ctx: Context, features: readonly Feature[]): void {
  if (!isDue(ctx)) return;

  const { db } = ctx;
  const isDeleted = isNotNull(users.deletedAt);

  inTransaction(db, () => {
    for (const { id } of db.select({ id: users.id }).from(users).where(isDeleted).all()) {
      // Once more, for a write that was on its way in when the account was deleted.
      for (const feature of features) feature.forget?.(ctx, id);
    }

    db.delete(users).where(isDeleted).run();
  });

  // Even `secure_delete` leaves copies of rows that SQLite once moved between pages, and the log.
  db.$client.exec('VACUUM');
  db.$client.pragma('wal_checkpoint(TRUNCATE)');
}
