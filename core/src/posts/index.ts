import { z } from 'zod';

import { importId, instant, routeId } from '../fields';

export const POST_STATUSES = ['visible', 'hidden'] as const;

/** What reviews and tips have in common: a member's public words about a route. */
export const postSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  text: z.string(),
  status: z.enum(POST_STATUSES),
  importId,
  createdAt: instant,
});

/** The fields that others see. A new one is its author's alone until it is named here. */
export const PUBLIC_POST_FIELDS = {
  id: true,
  userId: true,
  routeId: true,
  text: true,
  status: true,
  createdAt: true,
} as const;

export type Post = z.infer<typeof postSchema>;
