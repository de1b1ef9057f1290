import { oncePer } from '@cengia/core/memo';
import type { VoteCount } from '@cengia/core/reviews';
import { and, count, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { checkIns, isSharedClimb } from '../../tables/checkins';
import { isActiveMember } from '../../tables/members';
import { reviews } from '../../tables/reviews';
import { votes } from '../../tables/routes';
import { adjustTotals } from '../routes/queries';

type Voter = Record<'userId' | 'routeId', string>;

const NO_VOTE = 0;

const userId = sql.placeholder('userId');
const routeId = sql.placeholder('routeId');
const isVote = and(eq(votes.userId, userId), eq(votes.routeId, routeId));

const queries = oncePer((db: Db) => ({
  visibleReview: db
    .select({ rating: reviews.rating })
    .from(reviews)
    .where(
      and(eq(reviews.userId, userId), eq(reviews.routeId, routeId), eq(reviews.status, 'visible')),
    )
    .prepare(),

  latestRatedCheckIn: db
    .select({ rating: checkIns.rating })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.userId, userId),
        eq(checkIns.routeId, routeId),
        isSharedClimb,
        isNotNull(checkIns.rating),
      ),
    )
    .orderBy(desc(checkIns.date), desc(sql`rowid`))
    .prepare(),

  byRating: db
    .select({ rating: votes.rating, count: count() })
    .from(votes)
    .where(eq(votes.routeId, routeId))
    .groupBy(votes.rating)
    .orderBy(votes.rating)
    .prepare(),

  find: db.select().from(votes).where(isVote).prepare(),
  drop: db.delete(votes).where(isVote).prepare(),
  cast: db
    .insert(votes)
    .values({ userId, routeId, rating: sql.placeholder('rating') })
    .prepare(),
}));

function ratingBy(ctx: Context, voter: Voter): number {
  if (!isActiveMember(ctx, voter.userId)) return NO_VOTE;

  const { visibleReview, latestRatedCheckIn } = queries(ctx.db);

  return (visibleReview.get(voter) ?? latestRatedCheckIn.get(voter))?.rating ?? NO_VOTE;
}

/** A member has one vote on a route: their visible review, else their latest rated check-in. */
export function refreshVote(ctx: Context, voter: Voter): void {
  const { find, drop, cast } = queries(ctx.db);
  const before = find.get(voter)?.rating ?? NO_VOTE;
  const rating = ratingBy(ctx, voter);
  if (rating === before) return;

  drop.run(voter);
  if (rating !== NO_VOTE) cast.run({ ...voter, rating });

  adjustTotals(ctx, voter.routeId, {
    ratingSum: rating - before,
    ratingCount: Math.sign(rating) - Math.sign(before),
  });
}

export function countVotes(ctx: Context, routeId: string): VoteCount[] {
  return queries(ctx.db).byRating.all({ routeId });
}
