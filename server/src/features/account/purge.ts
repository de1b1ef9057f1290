import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as letRequestsIn } from 'node:timers/promises';

import { subDays } from 'date-fns/subDays';
import { and, eq, isNotNull, lte } from 'drizzle-orm';

import type { Context } from '../../context';
import { rewriteDatabase } from '../../db/rewrite';
import { inSteps, type Steps } from '../../db/transaction';
import { isInactive, users } from '../../tables/members';
import type { Feature } from '../feature';
import { eraseAccount } from './deletion';
import { removeMentions } from './mentions';

/** Time for other members' phones to pull the tombstones that the purge removes. */
const SOONEST_DAYS = 7;

/** Writes are refused while a purge rewrites the database, so a week's deletions share one. */
const LATEST_DAYS = 14;

/** Three or four at night in the Alps. A server that is up then purges on the night before. */
const QUIET_HOUR_UTC = 2;

/** In the data folder until the rewrite has ended, so that one that was cut short is run again. */
export const REWRITE_DUE_FILE = 'rewrite-due';

function idsOfDeleted({ db }: Context, which = isNotNull(users.deletedAt)): string[] {
  const rows = db.select({ id: users.id }).from(users).where(and(isInactive, which)).all();

  return rows.map(({ id }) => id);
}

function deletedDaysAgo(ctx: Context, days: number): string[] {
  const cutOff = subDays(ctx.now(), days).toISOString();

  return idsOfDeleted(ctx, lte(users.deletedAt, cutOff));
}

function* removeRows(ctx: Context): Steps {
  const userIds = deletedDaysAgo(ctx, SOONEST_DAYS);
  yield* removeMentions(ctx, userIds);

  for (const userId of userIds) {
    ctx.db.delete(users).where(eq(users.id, userId)).run();
    yield;
  }
}

/** Removes the last traces of deleted members, from the tables and from the files' bytes. */
export async function purgeDeleted(ctx: Context, features: readonly Feature[]): Promise<void> {
  for (const userId of idsOfDeleted(ctx)) {
    await inSteps(ctx.db, eraseAccount(ctx, features, userId));
    await letRequestsIn();
  }

  const rewriteDue = join(ctx.dataDir, REWRITE_DUE_FILE);
  const isQuiet = ctx.now().getUTCHours() === QUIET_HOUR_UTC;

  if (deletedDaysAgo(ctx, isQuiet ? LATEST_DAYS - 1 : LATEST_DAYS).length > 0) {
    writeFileSync(rewriteDue, '', { flush: true });
    await inSteps(ctx.db, removeRows(ctx));
  }

  if (!existsSync(rewriteDue)) return;

  // Even `secure_delete` leaves copies of rows that SQLite once moved between pages, and the log.
  await rewriteDatabase(ctx.db);
  rmSync(rewriteDue);
}
