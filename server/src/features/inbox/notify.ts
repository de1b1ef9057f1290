import { randomUUID } from 'node:crypto';

import type { News } from '@cengia/core/inbox';
import { oncePer } from '@cengia/core/memo';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { blocks } from '../../tables/blocks';
import { notices } from '../../tables/inbox';
import { noticeRecords } from './queries';

const given = sql.placeholder;
const isBlock = and(eq(blocks.userId, given('userId')), eq(blocks.blockedId, given('actorId')));

const blockOf = oncePer((db: Db) => db.select().from(blocks).where(isBlock).prepare());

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
  if (actorId && blockOf(ctx.db).get({ userId, actorId })) return;
  if (actorId && isRepeatedLike(ctx, userId, news, actorId)) return;

  addNotice(ctx, { userId, news, actorId, createdAt: ctx.now().toISOString() });
}
