import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { subDays } from 'date-fns/subDays';
import { eq, lte } from 'drizzle-orm';

import type { Context } from '../../context';
import { rewriteDatabase } from '../../db/rewrite';
import { inTransaction } from '../../db/transaction';
import { users } from '../../tables/members';
import type { Feature } from '../feature';
import { removeMentions } from './mentions';

/** Time for other members' phones to pull the tombstones that the purge removes. */
const SOONEST_DAYS = 7;

/** A purge rewrites the whole database while writes wait, so a week's deletions share one. */
const LATEST_DAYS = 14;

/** Three or four at night in the Alps. A server that is up then purges on the night before. */
const QUIET_HOUR_UTC = 2;

/** In the data folder until the rewrite has ended, so that one that was cut short is run again. */
const REWRITE_DUE_FILE = 'rewrite-due';

function deletedDaysAgo(ctx: Context, days: number): string[] {
  const cutOff = subDays(ctx.now(), days).toISOString();
  const rows = ctx.db
    .select({ id: users.id })
    .from(users)
    .where(lte(users.deletedAt, cutOff))
    .all();

  return rows.map(({ id }) => id);
}

async function removeRows(ctx: Context, features: readonly Feature[]): Promise<void> {
  const { db } = ctx;
  const userIds = deletedDaysAgo(ctx, SOONEST_DAYS);

  await removeMentions(ctx, userIds);

  for (const userId of userIds) {
    await letRequestsIn();

    inTransaction(db, () => {
      // Once more, for a write that was on its way in when the account was deleted.
      for (const feature of features) feature.forget?.(ctx, userId);
      db.delete(users).where(eq(users.id, userId)).run();
    });
  }
}

/** Removes the last traces of deleted members, from the tables and from the files' bytes. */
export async function purgeDeleted(ctx: Context, features: readonly Feature[]): Promise<void> {
  const rewriteDue = join(ctx.dataDir, REWRITE_DUE_FILE);
  const isQuiet = ctx.now().getUTCHours() === QUIET_HOUR_UTC;

  if (deletedDaysAgo(ctx, isQuiet ? LATEST_DAYS - 1 : LATEST_DAYS).length > 0) {
    writeFileSync(rewriteDue, '', { flush: true });
    await removeRows(ctx, features);
  }

  if (!existsSync(rewriteDue)) return;

  // The rest of housekeeping writes too, and goes first.
  await letRequestsIn();

  // Even `secure_delete` leaves copies of rows that SQLite once moved between pages, and the log.
  await rewriteDatabase(ctx.db);
  rmSync(rewriteDue);
}
