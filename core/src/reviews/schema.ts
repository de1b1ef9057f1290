import { z } from 'zod';

import { instant, rating, routeId } from '../fields';

export const POST_STATUSES = ['visible', 'hidden'] as const;

/** A member has one a route, so it syncs under its route's id. */
export const reviewSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  rating,
  text: z.string(),
  status: z.enum(POST_STATUSES),
  createdAt: instant,
  editedAt: instant.nullable(),
});
