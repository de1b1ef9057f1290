import { and, eq, not } from 'drizzle-orm';

import type { Context } from '../../context';
import { joinTexts } from '../../records/joinTexts';
import { markChanged } from '../../records/marks';
import { SyncedRecords } from '../../records/syncedRecords';
import { reviews } from '../../tables/reviews';
import { dropReports } from '../posts/reports';
import { renewEdition } from '../routes/queries';
import { rankAuthor } from '../scores/standings';
import { refreshVote } from '../scores/votes';

export type ReviewRow = typeof reviews.$inferSelect;

/** Phones name a review by its route, since two of them may have given it different ids. */
export const reviewRecords = new SyncedRecords({
  type: 'review',
  table: reviews,
  key: ['userId', 'routeId'],
  owner: 'userId',
  guards: { status: true, deleted: true },
  present: (_ctx, review) => (review.deleted ? undefined : review),
  beforeRemove: (ctx, { id }) => dropReports(ctx, { targetType: 'review', targetId: id }),

  combine(kept, dropped) {
    if (dropped.status === 'hidden') return {};

    const isLater = (dropped.editedAt ?? dropped.createdAt) > (kept.editedAt ?? kept.createdAt);
    const { rating } = isLater ? dropped : kept;

    return { rating, text: joinTexts(kept.text, dropped.text), deleted: false };
  },

  afterChange(ctx, review, { after }) {
    refreshVote(ctx, review);
    rankAuthor(ctx, review);
    renewEdition(ctx, review.routeId, 'reviews');

    // The route can be reviewed anew, so it is this id that a late create must find spent.
    if (!after || after.deleted) markChanged(ctx, review.userId, 'review', review.id);
  },
});

export function findReview(ctx: Context, id: string): ReviewRow | undefined {
  return ctx.db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, id), not(reviews.deleted)))
    .get();
}
