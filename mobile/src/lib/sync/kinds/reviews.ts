import { routeId as routeIdSchema } from '@cengia/core/fields';
import { newReviewSchema, reviewApi, reviewChangesSchema } from '@cengia/core/reviews';
import { z } from 'zod';

import { parentsOfCopy } from './copies';
import { type RecordKey, writeKind } from './kind';

// A review goes by its route: the server keeps the id of whichever phone posted it first.
const reviewKey = z.object({ routeId: routeIdSchema });

function target({ routeId }: { routeId: string }): RecordKey {
  return `review:${routeId}`;
}

export const reviewKinds = {
  postReview: writeKind({
    payload: newReviewSchema,
    effect: 'create',
    target,
    parents: parentsOfCopy,
    subject: ({ routeId, text }) => ({ routeId, text }),
    async apply(review, draft, made) {
      const { routeId, rating, text } = review;

      await draft.add('review', routeId, { ...review, ...made, status: 'visible', editedAt: null });
      await draft.patch('review', routeId, { rating, text });
    },
    send: (body, call) => call(reviewApi.create, { body }),
    resend: (lost) => lost.created('review', (review) => review.status === 'visible' && review),
  }),

  editReview: writeKind({
    payload: reviewKey.extend({ changes: reviewChangesSchema }),
    effect: 'change',
    target,
    subject: ({ routeId, changes }) => ({ routeId, text: changes.text }),
    apply: ({ routeId, changes }, draft) => draft.patch('review', routeId, changes),
    send: ({ routeId, changes }, call) =>
      call(reviewApi.edit, { params: { id: routeId }, body: changes }),
    resend: (lost) =>
      lost.edited('review', reviewChangesSchema.keyof().options, ({ routeId }, changes) => ({
        routeId,
        changes,
      })),
  }),

  removeReview: writeKind({
    payload: reviewKey,
    effect: 'remove',
    target,
    subject: ({ routeId }) => ({ routeId }),
    apply: ({ routeId }, draft) => draft.remove('review', routeId),
    send: ({ routeId }, call) => call(reviewApi.remove, { params: { id: routeId } }),
    resend: (lost) => lost.removed('review', (routeId) => ({ routeId })),
  }),
};
