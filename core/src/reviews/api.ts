import { z } from 'zod';

import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams, rating } from '../fields';
import { authorSchema } from '../members';
import { PUBLIC_POST_FIELDS } from '../posts';
import { newReviewSchema, reviewChangesSchema, reviewSchema } from './schema';

const publicReviewSchema = reviewSchema.pick({
  ...PUBLIC_POST_FIELDS,
  rating: true,
  editedAt: true,
});

const voteCountSchema = z.object({ rating, count: z.int() });
export type VoteCount = z.infer<typeof voteCountSchema>;

export const reviewApi = {
  ofRoute: {
    method: 'GET',
    path: '/routes/:id/reviews',
    summary: "A route's visible reviews, newest first, and how many members gave it each rating",
    access: 'public',
    params: idParams,
    query: pageQuery,
    reply: pageOf(publicReviewSchema.extend({ author: authorSchema })).extend({
      votes: z.array(voteCountSchema),
    }),
  },
  create: {
    method: 'POST',
    path: '/reviews',
    summary: "Review a route. Posting again edits the member's one review of it.",
    access: 'member',
    body: newReviewSchema,
    reply: reviewSchema,
  },
  edit: {
    method: 'PUT',
    path: '/reviews/:id',
    summary: "Change the given fields of one's review, named by its own id or by its route's",
    access: 'owner',
    params: idParams,
    body: reviewChangesSchema,
    reply: reviewSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/reviews/:id',
    summary: "Delete one's review, named by its own id or by its route's",
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
} as const satisfies Endpoints;
