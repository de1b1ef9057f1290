import { firstDisplayName, type Me } from '@cengia/core/members';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { found } from '../../http/refusal';
import { users } from '../../tables/members';
import { latestClosure } from '../inbox/closures';
import { badgesOf } from '../scores/badges';
import { currentFigures } from '../scores/figures';
import { catchUpStats } from '../scores/stats';
import { markChanged } from '../sync/changes';

const userById = finderBy(users, users.id);

/** Adds a member, who accepted the terms by signing in. */
export function createMember(ctx: Context, id: string, name: string): void {
  const createdAt = ctx.now().toISOString();

  ctx.db
    .insert(users)
    .values({
      id,
      displayName: firstDisplayName(name),
      createdAt,
      termsAcceptedAt: createdAt,
      statsEdition: currentFigures(ctx).edition,
      closuresHeard: latestClosure(ctx),
    })
    .run();
  markChanged(ctx, id, 'me', id);
}

export function changeMember(
  ctx: Context,
  id: string,
  changes: Partial<Omit<typeof users.$inferInsert, 'id'>>,
): void {
  if (Object.keys(changes).length === 0) return;

  ctx.db.update(users).set(changes).where(eq(users.id, id)).run();
  markChanged(ctx, id, 'me', id);
}

/** For a pull, which has caught up already and must not write while it reads. */
export function readMe(ctx: Context, id: string): Me {
  const user = found(userById(ctx, id));
  const { completedCount, maxAltitudeM, totalGainM, regionsCount } = user;

  return {
    id,
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    role: user.role,
    reputation: user.reputation,
    stats: { completedCount, maxAltitudeM, totalGainM, regionsCount },
    badges: badgesOf(ctx, id),
    createdAt: user.createdAt,
    termsAcceptedAt: user.termsAcceptedAt,
    onboarded: user.onboarded,
  };
}

export function loadMe(ctx: Context, id: string): Me {
  catchUpStats(ctx, id);

  return readMe(ctx, id);
}
