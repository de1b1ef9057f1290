import { type News, NOTICE_KEPT_DAYS } from '@cengia/core/inbox';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import { closures, notices } from '../../tables/inbox';
import { users } from '../../tables/members';
import { markChanged } from '../sync/changes';
import { ownRow } from '../sync/sources';

const address = { id: notices.id, userId: notices.userId };

const ownNotice = ownRow(notices, notices.userId, notices.id);
const actorName = sql`(select display_name from ${users} where id = ${notices.actorId})`;

export const noticeSource = { ...ownNotice, fields: { ...ownNotice.fields, actorName } };

function tellPhones(ctx: Context, changed: { id: string; userId: string }[]): void {
  for (const { id, userId } of changed) markChanged(ctx, userId, 'notice', id);
}

export function markRead(ctx: Context, userId: string, ids: string[]): void {
  const own = and(inArray(notices.id, ids), eq(notices.userId, userId));

  tellPhones(ctx, ctx.db.update(notices).set({ read: true }).where(own).returning(address).all());
}

export function clearNoticesFrom(ctx: Context, userId: string, actorId: string): void {
  const theirs = and(eq(notices.actorId, actorId), eq(notices.userId, userId));

  tellPhones(ctx, ctx.db.delete(notices).where(theirs).returning(address).all());
}

/** Removes the latest notice of news that no longer holds. */
export function retractNotice(ctx: Context, userId: string, news: News): void {
  const same = and(eq(notices.userId, userId), eq(notices.news, news));
  const latest = ctx.db.delete(notices).where(same).orderBy(desc(notices.createdAt)).limit(1);

  tellPhones(ctx, latest.returning(address).all());
}

/** Their own inbox goes, and so does every notice that names them in someone else's. */
export function forgetNotices(ctx: Context, userId: string): void {
  const { db } = ctx;

  db.delete(notices).where(eq(notices.userId, userId)).run();
  tellPhones(ctx, db.delete(notices).where(eq(notices.actorId, userId)).returning(address).all());
}

export function clearOldNotices(ctx: Context): void {
  const { db } = ctx;
  const cutOff = subDays(ctx.now(), NOTICE_KEPT_DAYS).toISOString();

  inTransaction(db, () => {
    db.delete(closures).where(lt(closures.createdAt, cutOff)).run();
    tellPhones(
      ctx,
      db.delete(notices).where(lt(notices.createdAt, cutOff)).returning(address).all(),
    );
  });
}
