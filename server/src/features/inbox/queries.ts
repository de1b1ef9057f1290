import { type News, NOTICE_KEPT_DAYS } from '@cengia/core/inbox';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, lt, or } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { SyncedRecords } from '../../records/syncedRecords';
import { closures, notices } from '../../tables/inbox';
import { findUser } from '../../tables/members';

export const noticeRecords = new SyncedRecords({
  type: 'notice',
  table: notices,
  key: ['id'],
  owner: 'userId',
  erasedWith: (userId) => or(eq(notices.userId, userId), eq(notices.actorId, userId)),

  present(ctx, notice) {
    const actor = notice.actorId ? findUser(ctx, notice.actorId) : undefined;

    return { ...notice, actorName: actor?.displayName ?? null };
  },
});

export function markRead(ctx: Context, userId: string, ids: string[]): void {
  for (const id of ids) {
    const isOwn = noticeRecords.find(ctx, { id })?.userId === userId;
    if (isOwn) noticeRecords.update(ctx, { id }, { read: true });
  }
}

export function clearNoticesFrom(ctx: Context, userId: string, actorId: string): void {
  noticeRecords.removeWhere(ctx, and(eq(notices.actorId, actorId), eq(notices.userId, userId)));
}

/** Removes the latest notice of news that no longer holds. */
export function retractNotice(ctx: Context, userId: string, news: News): void {
  const same = and(eq(notices.userId, userId), eq(notices.news, news));
  const latest = ctx.db.select().from(notices).where(same).orderBy(desc(notices.createdAt)).get();

  if (latest) noticeRecords.remove(ctx, latest);
}

export function* clearOldNotices(ctx: Context): Steps {
  const cutOff = subDays(ctx.now(), NOTICE_KEPT_DAYS).toISOString();

  ctx.db.delete(closures).where(lt(closures.createdAt, cutOff)).run();
  yield* noticeRecords.removeInSteps(ctx, lt(notices.createdAt, cutOff));
}
