import type { VoteCount } from '@cengia/core/reviews';
import { and, eq, gt, not, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { reviews } from '../../tables/reviews';
import { voteCounts } from '../../tables/routes';

export type ReviewRow = typeof reviews.$inferSelect;

const rowByAuthor = prepared((db) =>
  db
    .select()
    .from(reviews)
    .where(
      and(
        eq(reviews.userId, sql.placeholder('userId')),
        eq(reviews.routeId, sql.placeholder('routeId')),
      ),
    ),
);

const votesByRating = prepared((db) =>
  db
    .select({ rating: voteCounts.rating, count: voteCounts.count })
    .from(voteCounts)
    .where(and(eq(voteCounts.routeId, sql.placeholder('routeId')), gt(voteCounts.count, 0)))
    .orderBy(voteCounts.rating),
);

/** The member's row for a route, which may be what a deleted review left behind. */
export function reviewRow(ctx: Context, userId: string, routeId: string): ReviewRow | undefined {
  return rowByAuthor(ctx.db).get({ userId, routeId });
}

export function ownReview(ctx: Context, userId: string, routeId: string): ReviewRow | undefined {
  const row = reviewRow(ctx, userId, routeId);

  return row?.deleted ? undefined : row;
}

export function findReview(ctx: Context, id: string): ReviewRow | undefined {
  return ctx.db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, id), not(reviews.deleted)))
    .get();
}

export function countVotes(ctx: Context, routeId: string): VoteCount[] {
  return votesByRating(ctx.db).all({ routeId });
}
