import { z } from 'zod';

import { civil, importId, instant, rating, recordId, routeId, text } from '../fields';
import { postSchema } from '../posts';

export const REVIEW_TEXT_MAX = 1000;

/** A member has one a route, so it syncs under its route's id. */
export const reviewSchema = postSchema.extend({ rating, editedAt: instant.nullable() });
export type Review = z.infer<typeof reviewSchema>;

export const reviewFormSchema = z.object({ rating, text: civil(text(10, REVIEW_TEXT_MAX)) });
export type ReviewForm = z.infer<typeof reviewFormSchema>;

export const newReviewSchema = reviewFormSchema.extend({ id: recordId, routeId, importId });
export type NewReview = z.infer<typeof newReviewSchema>;

export const reviewChangesSchema = reviewFormSchema.partial();
