import type { Block } from '@cengia/core/blocks';
import { and, eq, or, type SQL } from 'drizzle-orm';

import type { Context } from '../../context';
import { found, notFound, Refusal } from '../../http/refusal';
import { blocks } from '../../tables/blocks';
import { users } from '../../tables/members';
import { clearNoticesFrom } from '../inbox/queries';
import { markChanged } from '../sync/changes';

function between(userId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId));
}

export function findBlock(ctx: Context, userId: string, blockedId: string): Block | undefined {
  return ctx.db
    .select({ blockedId: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(between(userId, blockedId))
    .get();
}

export function blockMember(ctx: Context, userId: string, blockedId: string): Block {
  if (blockedId === userId) throw new Refusal(422, 'own_account', 'You cannot block yourself');

  const member = ctx.db.select().from(users).where(eq(users.id, blockedId)).get();
  if (!member || member.deletedAt) throw notFound();

  const createdAt = ctx.now().toISOString();
  ctx.db.insert(blocks).values({ userId, blockedId, createdAt }).onConflictDoNothing().run();
  markChanged(ctx, userId, 'block', blockedId);
  clearNoticesFrom(ctx, userId, blockedId);

  return found(findBlock(ctx, userId, blockedId));
}

function lift(ctx: Context, which: SQL | undefined): void {
  const lifted = ctx.db.delete(blocks).where(which).returning().all();

  for (const { userId, blockedId } of lifted) markChanged(ctx, userId, 'block', blockedId);
}

export function unblockMember(ctx: Context, userId: string, blockedId: string): void {
  lift(ctx, between(userId, blockedId));
}

export function forgetBlocks(ctx: Context, userId: string): void {
  lift(ctx, or(eq(blocks.userId, userId), eq(blocks.blockedId, userId)));
}
