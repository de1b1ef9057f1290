import { type ClimbedRoute, type Tally, tallyOf } from '@cengia/core/scores';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { checkIns } from '../checkins/tables';
import { users } from '../members/tables';
import { photos } from '../photos/tables';
import { markChanged } from '../sync/changes';
import { grantBadges } from './badges';
import { figuresChanged, routesClimbedBy } from './climbed';

const member = sql.placeholder('userId');

const visiblePhotos = prepared((db) =>
  db
    .select({ count: count() })
    .from(photos)
    .where(and(eq(photos.userId, member), eq(photos.status, 'visible'))),
);

const saveStats = prepared((db) =>
  db
    .update(users)
    .set({
      completedCount: sql`${sql.placeholder('completedCount')}`,
      maxAltitudeM: sql`${sql.placeholder('maxAltitudeM')}`,
      totalGainM: sql`${sql.placeholder('totalGainM')}`,
      regionsCount: sql`${sql.placeholder('regionsCount')}`,
    })
    .where(eq(users.id, member)),
);

export function recount(ctx: Context, userId: string): { climbed: ClimbedRoute[]; tally: Tally } {
  const climbed = routesClimbedBy(ctx, userId);
  const photoCount = visiblePhotos(ctx.db).get({ userId })?.count ?? 0;

  return { climbed, tally: tallyOf(climbed, photoCount) };
}

/** Recounts a member's statistics, and grants the badges that they now reach. */
export function refreshStats(ctx: Context, userId: string): void {
  const { tally } = recount(ctx, userId);

  saveStats(ctx.db).run({ ...tally, userId });
  grantBadges(ctx, userId, tally);
  markChanged(ctx, userId, 'me', userId);
}

/** Call it once a figure that statistics count has changed. */
export function refreshClimbersOf(ctx: Context, routeId: string): void {
  figuresChanged(ctx);

  const climbers = ctx.db
    .selectDistinct({ userId: checkIns.userId })
    .from(checkIns)
    .where(eq(checkIns.routeId, routeId))
    .all();

  for (const { userId } of climbers) refreshStats(ctx, userId);
}
