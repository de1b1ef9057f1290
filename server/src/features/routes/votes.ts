import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { checkIns } from '../../tables/checkins';
import { reviews } from '../../tables/reviews';
import { voteCounts, votes } from '../../tables/routes';
import { adjustTotals } from './queries';

const userId = sql.placeholder('userId');
const routeId = sql.placeholder('routeId');

const visibleReview = prepared((db) =>
  db
    .select({ rating: reviews.rating })
    .from(reviews)
    .where(
      and(eq(reviews.userId, userId), eq(reviews.routeId, routeId), eq(reviews.status, 'visible')),
    ),
);

const latestRatedCheckIn = prepared((db) =>
  db
    .select({ rating: checkIns.rating })
    .from(checkIns)
    .where(
      and(eq(checkIns.userId, userId), eq(checkIns.routeId, routeId), isNotNull(checkIns.rating)),
    )
    .orderBy(desc(checkIns.date), desc(sql`rowid`))
    .limit(fixedLimit(1)),
);

const isVote = and(eq(votes.userId, userId), eq(votes.routeId, routeId));

const findVote = prepared((db) => db.select({ rating: votes.rating }).from(votes).where(isVote));
const dropVote = prepared((db) => db.delete(votes).where(isVote));

const castVote = prepared((db) =>
  db.insert(votes).values({ userId, routeId, rating: sql.placeholder('rating') }),
);

const adjustCount = prepared((db) =>
  db
    .insert(voteCounts)
    .values({ routeId, rating: sql.placeholder('rating'), count: sql.placeholder('step') })
    .onConflictDoUpdate({
      target: [voteCounts.routeId, voteCounts.rating],
      set: { count: sql`count + excluded.count` },
    }),
);

/** A member has one vote on a route: their visible review, else their latest rated check-in. */
export function refreshVote(ctx: Context, voter: { userId: string; routeId: string }): void {
  const before = findVote(ctx.db).get(voter)?.rating ?? 0;
  const source = visibleReview(ctx.db).get(voter) ?? latestRatedCheckIn(ctx.db).get(voter);
  const rating = source?.rating ?? 0;
  if (rating === before) return;

  if (before > 0) {
    dropVote(ctx.db).run(voter);
    adjustCount(ctx.db).run({ routeId: voter.routeId, rating: before, step: -1 });
  }
  if (rating > 0) {
    castVote(ctx.db).run({ userId: voter.userId, routeId: voter.routeId, rating });
    adjustCount(ctx.db).run({ routeId: voter.routeId, rating, step: 1 });
  }

  adjustTotals(ctx, voter.routeId, {
    ratingSum: rating - before,
    ratingCount: Math.sign(rating) - Math.sign(before),
  });
}
