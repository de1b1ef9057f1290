import { z } from 'zod';

import { importId, instant, recordId, routeId } from '../fields';
import { authorSchema } from '../members';

/** A `private` one belongs to a check-in that is kept private, and only its author can fetch it. */
export const PHOTO_STATUSES = ['pending', 'visible', 'private', 'hidden', 'failed'] as const;

export const MEDIA_SIZES = ['full', 'thumb'] as const;
export type MediaSize = (typeof MEDIA_SIZES)[number];

export const photoSchema = z.object({
  id: z.string(),
  userId: z.string(),
  routeId,
  /** The check-in that it was added to, which may have been deleted since. */
  checkInId: z.string().nullable(),
  /** On a phone it is empty until the server has the file. */
  mediaId: z.string(),
  width: z.int(),
  height: z.int(),
  likeCount: z.int(),
  status: z.enum(PHOTO_STATUSES),
  importId,
  createdAt: instant,
});
export type Photo = z.infer<typeof photoSchema>;

/** The form fields beside an uploaded file. */
export const newPhotoSchema = z.object({
  id: recordId.optional(),
  routeId,
  checkInId: recordId.optional(),
  importId,
  /** Keeps it private whatever its check-in is. */
  keptPrivate: z.stringbool().optional(),
});
export type NewPhoto = z.infer<typeof newPhotoSchema>;

const publicPhotoSchema = photoSchema.pick({
  id: true,
  userId: true,
  routeId: true,
  checkInId: true,
  mediaId: true,
  width: true,
  height: true,
  likeCount: true,
  status: true,
  createdAt: true,
});

export const sharedPhotoSchema = publicPhotoSchema.extend({
  author: authorSchema,
  /** Whether `likeCount` includes a like from whoever asked. */
  liked: z.boolean(),
});
export type SharedPhoto = z.infer<typeof sharedPhotoSchema>;

export const galleryPhotoSchema = sharedPhotoSchema.extend({ featured: z.boolean() });
export type GalleryPhoto = z.infer<typeof galleryPhotoSchema>;

/** It syncs under its photo's id. */
export const photoLikeSchema = z.object({
  photoId: z.string(),
  userId: z.string(),
  createdAt: instant,
});
