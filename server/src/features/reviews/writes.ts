import type { NewReview, Review, ReviewForm } from '@cengia/core/reviews';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { alreadyDeleted, idTaken, notAllowed, notFound } from '../../http/refusal';
import { refuseIfUndone } from '../../records/copies';
import { everHad, markChanged } from '../../records/marks';
import { inConsequence, redoing } from '../../records/redoing';
import { reviews } from '../../tables/reviews';
import { dropReports } from '../posts/reports';
import { requireRouteId } from '../routes/queries';
import { findReview, reviewRecords, type ReviewRow } from './records';

function revise(ctx: Context, before: ReviewRow, changes: Partial<ReviewForm>): Review {
  const given = { rating: changes.rating, text: changes.text };
  const { rating = before.rating, text = before.text } = given;
  const reworded = text !== before.text;
  if (!reworded && rating === before.rating) return reviewRecords.update(ctx, before, given);

  if (reworded) dropReports(ctx, { targetType: 'review', targetId: before.id }, 'dismissed');

  const editedAt = ctx.now().toISOString();
  inConsequence(() => reviewRecords.update(ctx, before, { deleted: false, editedAt }));

  return reviewRecords.update(ctx, before, given);
}

/** `id` is the review's own, or its route's. */
function findToChange(ctx: Context, userId: string, id: string): ReviewRow | undefined {
  const review = reviewRecords.find(ctx, { userId, routeId: id }) ?? findReview(ctx, id);
  if (review && review.userId !== userId) throw notAllowed();

  return review?.deleted ? undefined : review;
}

export function postReview(ctx: Context, userId: string, input: NewReview): Review {
  const { id, routeId } = input;
  requireRouteId(ctx, routeId);
  refuseIfUndone(ctx, userId, input);

  const existing = reviewRecords.keep(ctx, { userId, routeId });
  const withSameId = ctx.db.select().from(reviews).where(eq(reviews.id, id)).get();
  const isGone = !withSameId || withSameId.deleted;

  if (withSameId && withSameId.id !== existing?.id) throw idTaken();
  if (isGone && everHad(ctx, userId, 'review', id)) throw alreadyDeleted();

  // An export's words are older than any that the member has here.
  if (existing && !existing.deleted && input.importId && !redoing()) return existing;
  if (existing) return revise(ctx, existing, input);

  const createdAt = ctx.now().toISOString();

  return reviewRecords.insert(ctx, { ...input, userId, status: 'visible', createdAt });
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

export function removeReview(ctx: Context, userId: string, id: string): void {
  const review = findToChange(ctx, userId, id);

  // Its create may still be on the way.
  if (!review) return markChanged(ctx, userId, 'review', id, ['removed']);

  if (review.status === 'hidden') reviewRecords.update(ctx, review, { text: '', deleted: true });
  else reviewRecords.remove(ctx, review);
}
