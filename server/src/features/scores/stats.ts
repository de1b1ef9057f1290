import { tallyOf } from '@cengia/core/scores';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { runningRewrite } from '../../db/rewrite';
import { inTransaction } from '../../db/transaction';
import { users } from '../../tables/members';
import { figureEditions } from '../../tables/scores';
import { markChanged } from '../sync/changes';
import { grantBadges } from './badges';
import { routesClimbedBy } from './climbed';
import { currentFigures } from './figures';

const isMember = eq(users.id, sql.placeholder('userId'));

const saveStats = prepared((db) =>
  db
    .update(users)
    .set({
      completedCount: sql`${sql.placeholder('completedCount')}`,
      maxAltitudeM: sql`${sql.placeholder('maxAltitudeM')}`,
      totalGainM: sql`${sql.placeholder('totalGainM')}`,
      regionsCount: sql`${sql.placeholder('regionsCount')}`,
      statsEdition: sql`${sql.placeholder('edition')}`,
    })
    .where(isMember),
);

const ifOutdated = prepared((db) =>
  db
    .select({ id: users.id })
    .from(figureEditions)
    .crossJoin(users)
    .where(and(isMember, ne(users.statsEdition, figureEditions.id), isNull(users.deletedAt))),
);

/** Recounts a member's statistics, and grants the badges that their climbs now reach. */
export function refreshStats(ctx: Context, userId: string): void {
  const figures = currentFigures(ctx);
  // Photos grant their own badge, when one becomes visible.
  const tally = tallyOf(routesClimbedBy(ctx, userId, figures), 0);

  saveStats(ctx.db).run({ userId, edition: figures.edition, ...tally });
  grantBadges(ctx, userId, tally);
  markChanged(ctx, userId, 'me', userId);
}

/**
 * Call it before statistics or badges are read. After a route's figures change, each member is
 * recounted when they are next looked at: a busy route has too many climbers to do at once.
 */
export function catchUpStats(ctx: Context, userId: string): void {
  if (runningRewrite(ctx.db) || !ifOutdated(ctx.db).get({ userId })) return;

  inTransaction(ctx.db, () => refreshStats(ctx, userId));
}
