import { randomUUID } from 'node:crypto';

import type { News } from '@cengia/core/inbox';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { markChanged } from '../sync/changes';
import { notices } from './tables';

function alreadyTold(ctx: Context, userId: string, news: News, actorId: string): boolean {
  const same = and(
    eq(notices.actorId, actorId),
    eq(notices.userId, userId),
    eq(notices.news, news),
  );

  return ctx.db.select({ id: notices.id }).from(notices).where(same).get() !== undefined;
}

/** Puts news in a member's inbox. `actorId` is the member who did it, where one did. */
export function notify(ctx: Context, userId: string, news: News, actorId?: string): void {
  // A like can be taken back and given again without end.
  if (news.kind === 'photo_liked' && actorId && alreadyTold(ctx, userId, news, actorId)) return;

  const id = randomUUID();
  const createdAt = ctx.now().toISOString();

  ctx.db.insert(notices).values({ id, userId, news, actorId, createdAt }).run();
  markChanged(ctx, userId, 'notice', id);
}
