import type { NewReview, Review, ReviewForm } from '@cengia/core/reviews';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { alreadyDeleted, found, idTaken, notAllowed, notFound } from '../../http/refusal';
import { reviews } from '../../tables/reviews';
import { settlePoints } from '../posts/points';
import { dropReports } from '../reports/drop';
import { requireRoute } from '../routes/queries';
import { refreshVote } from '../routes/votes';
import { withdraw } from '../scores/ledger';
import { everHad, markChanged } from '../sync/changes';
import { findReview, ownReview, type ReviewRow, reviewRow } from './queries';

function save(ctx: Context, review: ReviewRow): Review {
  ctx.db
    .insert(reviews)
    .values(review)
    .onConflictDoUpdate({ target: reviews.id, set: review })
    .run();

  markChanged(ctx, review.userId, 'review', review.routeId);
  refreshVote(ctx, review);
  settlePoints(ctx, 'review', review);

  return review;
}

function revise(ctx: Context, before: ReviewRow, changes: Partial<ReviewForm>): Review {
  const { rating = before.rating, text = before.text } = changes;
  const reworded = text !== before.text;

  if (!reworded && rating === before.rating) return before;
  if (reworded) dropReports(ctx, { targetType: 'review', targetId: before.id }, 'dismissed');

  return save(ctx, { ...before, rating, text, deleted: false, editedAt: ctx.now().toISOString() });
}

/** Phones name a review by its route, since two of them may have given it different ids. */
function findToChange(ctx: Context, userId: string, id: string): ReviewRow | undefined {
  const review = ownReview(ctx, userId, id) ?? findReview(ctx, id);
  if (review && review.userId !== userId) throw notAllowed();

  return review;
}

export function postReview(ctx: Context, userId: string, input: NewReview): Review {
  requireRoute(ctx, input.routeId);

  const existing = reviewRow(ctx, userId, input.routeId);
  const withSameId = ctx.db.select().from(reviews).where(eq(reviews.id, input.id)).get();
  if (withSameId && withSameId.id !== existing?.id) throw idTaken();
  if (existing) return revise(ctx, existing, input);

  const createdAt = ctx.now().toISOString();

  return save(ctx, {
    ...input,
    userId,
    status: 'visible',
    createdAt,
    editedAt: null,
    deleted: false,
  });
}

export function editReview(
  ctx: Context,
  userId: string,
  id: string,
  changes: Partial<ReviewForm>,
): Review {
  const review = findToChange(ctx, userId, id);
  if (!review) throw everHad(ctx, userId, 'review', id) ? alreadyDeleted() : notFound();

  return revise(ctx, review, changes);
}

export function setReviewHidden(ctx: Context, id: string, hidden: boolean): void {
  save(ctx, { ...found(findReview(ctx, id)), status: hidden ? 'hidden' : 'visible' });
}

function erase(ctx: Context, review: Review): void {
  ctx.db.delete(reviews).where(eq(reviews.id, review.id)).run();

  markChanged(ctx, review.userId, 'review', review.routeId);
  refreshVote(ctx, review);
  withdraw(ctx, 'review', review.id);
  dropReports(ctx, { targetType: 'review', targetId: review.id });
}

export function removeReview(ctx: Context, userId: string, id: string): void {
  const review = findToChange(ctx, userId, id);
  if (!review) return;

  if (review.status === 'hidden') save(ctx, { ...review, text: '', deleted: true });
  else erase(ctx, review);
}

export function forgetReviews(ctx: Context, userId: string): void {
  const written = ctx.db.select().from(reviews).where(eq(reviews.userId, userId)).all();

  for (const review of written) erase(ctx, review);
}
