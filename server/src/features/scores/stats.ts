import { BADGES_FOR_CLIMBS, badgesReached, type Tally, tallyOf } from '@cengia/core/scores';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { beforeCommit, ifWritable } from '../../db/transaction';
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

/** Has a member's phones fetch their totals again, once their badges are seen to. */
function renewStats(ctx: Context, userId: string, settleBadges: () => void): void {
  if (findUser(ctx, userId)?.deletedAt) return;

  settleBadges();
  markChanged(ctx, userId, 'me', userId);
}

/** For a climb that is made private: it earns nothing, and no badge may give it away to others. */
export function withholdBadges(ctx: Context, userId: string): void {
  renewStats(ctx, userId, () => {
    const { self, others } = statsOf(ctx, userId);
    const accountedFor = badgesReached(others);

    for (const code of badgesReached(self)) {
      if (!accountedFor.includes(code)) showBadge(ctx, userId, code, null);
    }
  });
}

/** Grants the badges that a member's climbs now reach. */
export function refreshStats(ctx: Context, userId: string): void {
  renewStats(ctx, userId, () => {
    // A long logbook is costly to count, and seldom has a badge left to earn.
    const shown = badgesOf(ctx, userId, 'others').map(({ code }) => code);
    if (BADGES_FOR_CLIMBS.every((code) => shown.includes(code))) return;

    const { self, others } = statsOf(ctx, userId);
    grantBadges(ctx, userId, self, others);
  });
}

/** However many of a member's climbs a transaction changes, their logbook is added up once. */
export function refreshStatsAtCommit(ctx: Context, userId: string): void {
  beforeCommit(`stats of ${userId}`, () => refreshStats(ctx, userId));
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
