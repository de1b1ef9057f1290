import { reviewApi } from '@cengia/core/reviews';

import { reviews } from '../../tables/reviews';
import type { Feature } from '../feature';
import { dayOnly } from '../posts/dayOnly';
import { listingOf } from '../posts/listing';
import { countVotes } from '../scores/votes';
import { reviewRecords } from './records';
import { editReview, postReview, removeReview } from './writes';

const listReviews = listingOf(reviews);

export const reviewsFeature: Feature = {
  serve(api) {
    const { ctx } = api;

    api.handle(reviewApi.ofRoute, (call) => {
      const { items, next } = listReviews(ctx, call);

      return {
        items: items.map((review) => ({
          ...review,
          editedAt: review.editedAt && dayOnly(review.editedAt),
        })),
        next,
        votes: countVotes(ctx, call.params.id),
      };
    });

    api.write(reviewApi.create, ({ caller, body }) => postReview(ctx, caller.id, body));

    api.write(reviewApi.edit, ({ caller, params, body }) =>
      editReview(ctx, caller.id, params.id, body),
    );

    api.act(reviewApi.remove, ({ caller, params }) => removeReview(ctx, caller.id, params.id));
  },

  records: [reviewRecords],
};
