import { z } from 'zod';

import { instant, routeId } from '../fields';

export const PHOTO_STATUSES = ['pending', 'visible', 'hidden', 'failed'] as const;

export const photoSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  checkInId: z.string().nullable(),
  mediaId: z.string(),
  width: z.int(),
  height: z.int(),
  likeCount: z.int(),
  status: z.enum(PHOTO_STATUSES),
  createdAt: instant,
});

/** It syncs under its photo's id. */
export const photoLikeSchema = z.object({
  photoId: z.string(),
  userId: z.string(),
  createdAt: instant,
});
