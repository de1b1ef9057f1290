import { type Tally, tallyOf } from '@cengia/core/scores';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { ifWritable } from '../../db/transaction';
import { markChanged } from '../../records/marks';
import { findUser, users } from '../../tables/members';
import { currentFigures } from '../routes/figures';
import { grantBadges } from './badges';
import { routesClimbedBy } from './climbed';

/** What a member's climbs add up to. Photos grant their own badge, when one becomes visible. */
export function statsOf(ctx: Context, userId: string): Tally {
  return tallyOf(routesClimbedBy(ctx, userId), 0);
}

/** Grants the badges that a member's climbs now reach, and has their phones fetch the new totals. */
export function refreshStats(ctx: Context, userId: string): void {
  if (findUser(ctx, userId)?.deletedAt) return;

  grantBadges(ctx, userId, statsOf(ctx, userId));
  markChanged(ctx, userId, 'me', userId);
}

/**
 * Call it before badges are read. After a route's figures change, each member is refreshed when
 * they are next looked at: a busy route has too many climbers to do at once.
 */
export function catchUpStats(ctx: Context, userId: string): void {
  const statsEdition = currentFigures(ctx).edition;
  const user = findUser(ctx, userId);
  if (!user || user.statsEdition === statsEdition) return;

  ifWritable(ctx.db, () => {
    ctx.db.update(users).set({ statsEdition }).where(eq(users.id, userId)).run();
    refreshStats(ctx, userId);
  });
}
