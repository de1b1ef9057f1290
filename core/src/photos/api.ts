import { z } from 'zod';

import { doneSchema, type Endpoints, pageOf, pageQuery } from '../api';
import { idParams } from '../fields';
import { PHOTO_MAX_MB } from './limits';
import {
  galleryPhotoSchema,
  MEDIA_SIZES,
  type MediaSize,
  newPhotoSchema,
  photoSchema,
  sharedPhotoSchema,
} from './schema';

export const photoApi = {
  upload: {
    method: 'POST',
    path: '/media',
    summary:
      `Upload a photo as multipart/form-data: one JPEG or PNG file of up to ${PHOTO_MAX_MB} MB, ` +
      '`routeId`, and optionally `id`, `checkInId`, `keptPrivate` and `importId`. It is `pending` until it is processed.',
    access: 'member',
    form: newPhotoSchema,
    reply: photoSchema,
  },
  file: {
    method: 'GET',
    path: '/media/:mediaId',
    summary: "A visible photo's JPEG. Moderators also get that of a hidden one.",
    access: 'public',
    params: z.object({ mediaId: z.string() }),
    query: z.object({ size: z.enum(MEDIA_SIZES).default('full') }),
    reply: z.unknown(),
  },
  remove: {
    method: 'DELETE',
    path: '/photos/:id',
    summary: 'Delete a photo',
    access: 'owner',
    params: idParams,
    reply: doneSchema,
  },
  setLike: {
    method: 'PUT',
    path: '/photos/:id/like',
    summary: 'Like a photo, or take the like back',
    access: 'member',
    params: idParams,
    body: z.object({ liked: z.boolean() }),
    reply: doneSchema,
  },
  gallery: {
    method: 'GET',
    path: '/routes/:id/photos',
    summary: "A route's photos, most liked first and older first on a tie",
    access: 'public',
    params: idParams,
    query: pageQuery,
    reply: pageOf(galleryPhotoSchema).extend({
      /** With the first page: the featured photo with the most likes of late, wherever it is listed. */
      cover: galleryPhotoSchema.optional(),
    }),
  },
  ofMember: {
    method: 'GET',
    path: '/users/:id/photos',
    summary: "A member's photos, newest first",
    access: 'public',
    params: idParams,
    query: pageQuery,
    reply: pageOf(sharedPhotoSchema),
  },
} as const satisfies Endpoints;

/** Where on the server an image finds a photo's file. */
export function mediaPath(mediaId: string, size: MediaSize): string {
  return `/media/${mediaId}?size=${size}`;
}
