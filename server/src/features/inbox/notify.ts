import { randomUUID } from 'node:crypto';

import type { News } from '@cengia/core/inbox';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { blocks } from '../../tables/blocks';
import { notices } from '../../tables/inbox';
import { noticeRecords } from './queries';

function hasBlocked(ctx: Context, userId: string, actorId: string): boolean {
  const block = and(eq(blocks.userId, userId), eq(blocks.blockedId, actorId));

  return ctx.db.select().from(blocks).where(block).get() !== undefined;
}

/** A like can be taken back and given again without end. */
function isRepeatedLike(ctx: Context, userId: string, news: News, actorId: string): boolean {
  if (news.kind !== 'photo_liked') return false;

  const same = and(
    eq(notices.actorId, actorId),
    eq(notices.userId, userId),
    eq(notices.news, news),
  );

  return ctx.db.select().from(notices).where(same).get() !== undefined;
}

export function addNotice(ctx: Context, notice: Omit<typeof notices.$inferInsert, 'id'>): void {
  noticeRecords.insert(ctx, { id: randomUUID(), ...notice });
}

/** Puts news in a member's inbox. `actorId` is the member who did it, where one did. */
export function notify(ctx: Context, userId: string, news: News, actorId?: string): void {
  if (actorId && hasBlocked(ctx, userId, actorId)) return;
  if (actorId && isRepeatedLike(ctx, userId, news, actorId)) return;

  addNotice(ctx, { userId, news, actorId, createdAt: ctx.now().toISOString() });
}
