import { BADGES_FOR_CLIMBS, badgesReached, type Tally, tallyOf } from '@cengia/core/scores';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { ifWritable } from '../../db/transaction';
import { markChanged } from '../../records/marks';
import { findUser, users } from '../../tables/members';
import { currentFigures } from '../routes/figures';
import { badgesOf, grantBadges, showBadge } from './badges';
import { type Audience, routesClimbedBy } from './climbed';

/** What a member's climbs add up to. Photos grant their own badge, when one becomes visible. */
export function statsOf(ctx: Context, userId: string): Record<Audience, Tally> {
  const climbed = routesClimbedBy(ctx, userId);
  const self = tallyOf(climbed.self, 0);

  return { self, others: climbed.others === climbed.self ? self : tallyOf(climbed.others, 0) };
}

/** Once a climb is made private, hides from others the badges that would give it away. */
export function withholdBadges(ctx: Context, userId: string): void {
  const { self, others } = statsOf(ctx, userId);
  const accountedFor = badgesReached(others);

  for (const code of badgesReached(self)) {
    if (!accountedFor.includes(code)) showBadge(ctx, userId, code, null);
  }
}

/** The member whose climbs are changing by the hundred. A change never awaits, so there is one. */
let inBulk: string | undefined;

/** Grants the badges that a member's climbs now reach, and has their phones fetch the new totals. */
export function refreshStats(ctx: Context, userId: string): void {
  if (inBulk === userId || findUser(ctx, userId)?.deletedAt) return;

  // A long logbook is costly to count, and seldom has a badge left to earn.
  const shown = badgesOf(ctx, userId, 'others').map(({ code }) => code);

  if (BADGES_FOR_CLIMBS.some((code) => !shown.includes(code))) {
    const { self, others } = statsOf(ctx, userId);
    grantBadges(ctx, userId, self, others);
  }

  markChanged(ctx, userId, 'me', userId);
}

/** For work on many climbs, after each of which the whole logbook would be added up. */
export function refreshingStatsOnce(ctx: Context, userId: string, work: () => void): void {
  try {
    inBulk = userId;
    work();
  } finally {
    inBulk = undefined;
  }

  refreshStats(ctx, userId);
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
