import { markOf } from '../../imports';
import { type NewReview, newReviewSchema, type Review } from '../../reviews';
import { type NewTip, newTipSchema, type Tip, TIPS_PER_ROUTE } from '../../tips';
import type { Exported } from './exported';
import { newAmong, oldestFirst, type Sieve } from './sieve';

/** A member has one review of a route, and the one that they have now stays. */
export function freshReviews(
  exported: Exported,
  held: readonly Review[],
  sieve: Sieve,
): NewReview[] {
  const isUnreviewed = newAmong(held.map(({ routeId }) => routeId));

  return sieve.sift('review', oldestFirst(exported.review), (review) => {
    const routeId = sieve.routeIdOf(review);
    if (!routeId) return 'no_route';
    if (review.status !== 'visible') return 'hidden';
    if (!isUnreviewed(routeId)) return 'held';

    return newReviewSchema.safeParse({ ...review, routeId }).data ?? 'invalid';
  });
}

export function freshTips(exported: Exported, held: readonly Tip[], sieve: Sieve): NewTip[] {
  const isNew = newAmong(held.flatMap(({ id, routeId, text }) => [markOf(id), routeId + text]));
  const routeIds = held.map(({ routeId }) => routeId);

  return sieve.sift('tip', oldestFirst(exported.tip), (tip) => {
    const routeId = sieve.routeIdOf(tip);
    if (!routeId) return 'no_route';
    if (tip.status !== 'visible') return 'hidden';
    if (!isNew(markOf(tip.id)) || !isNew(routeId + tip.text)) return 'held';
    if (routeIds.filter((id) => id === routeId).length >= TIPS_PER_ROUTE) return 'no_room';

    routeIds.push(routeId);

    return newTipSchema.safeParse({ ...tip, routeId }).data ?? 'invalid';
  });
}
