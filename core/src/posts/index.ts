import { z } from 'zod';

import { instant, routeId } from '../fields';

export const POST_STATUSES = ['visible', 'hidden'] as const;

/** What reviews and tips have in common: a member's public words about a route. */
export const postSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  text: z.string(),
  status: z.enum(POST_STATUSES),
  createdAt: instant,
});
export type Post = z.infer<typeof postSchema>;
