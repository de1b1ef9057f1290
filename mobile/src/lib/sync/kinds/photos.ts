import { idParams } from '@cengia/core/fields';
import { type Photo, photoApi, photoSchema } from '@cengia/core/photos';
import { z } from 'zod';

import { ApiError } from '@/src/lib/api/errors';
import { photoFileName } from '@/src/lib/photos/fileName';
import { uploadPhoto } from '@/src/lib/photos/upload';

import { parentsOfCopy } from './copies';
import { type RecordKey, writeKind } from './kind';
import { unlessGone } from './unlessGone';

function target({ id }: { id: string }): RecordKey {
  return `photo:${id}`;
}

/** Any other is as private as its check-in, which another phone may have shared since. */
function isPrivateByItself({ status, checkInId, importId }: Photo): boolean {
  return importId ? status !== 'visible' : status === 'private' && checkInId === null;
}

export const photoKinds = {
  /** Its file is in the member's folder already, under `photoFileName(id)`. */
  uploadPhoto: writeKind({
    payload: photoSchema
      .pick({ id: true, routeId: true, checkInId: true, width: true, height: true, importId: true })
      .extend({ keptPrivate: z.boolean().optional(), resent: z.boolean().optional() }),
    effect: 'create',
    upload: true,
    target,
    parents: (photo) =>
      photo.checkInId === null
        ? parentsOfCopy(photo)
        : [`checkIn:${photo.checkInId}`, ...parentsOfCopy(photo)],
    subject: ({ routeId }) => ({ routeId }),
    apply({ id, routeId, checkInId, width, height, importId }, draft, made) {
      const photo = { id, routeId, checkInId, width, height, importId, ...made };

      return draft.add('photo', id, { ...photo, mediaId: '', likeCount: 0, status: 'pending' });
    },
    async send(photo, call, folder) {
      const file = await folder.formPartOf(photoFileName(photo.id), 'image/jpeg');

      // After a restore all the member's phones miss the photo, and only one has its file.
      if (file) await uploadPhoto(call, photo, file);
      else if (!photo.resent) throw new ApiError(410, 'photo_missing', 'The file is missing');
    },
    discard: ({ id }, folder) => folder.remove(photoFileName(id)),
    resend: (lost) =>
      lost.created(
        'photo',
        (photo) =>
          ['pending', 'visible', 'private'].includes(photo.status) && {
            ...photo,
            keptPrivate: isPrivateByItself(photo),
            resent: true,
          },
      ),
  }),

  removePhoto: writeKind({
    payload: idParams,
    effect: 'remove',
    cancelsCreate: true,
    target,
    subject: async ({ id }, draft) => ({ routeId: (await draft.get('photo', id))?.routeId }),
    async apply({ id }, draft) {
      await draft.remove('photo', id);
      await draft.remove('photoLike', id);
    },
    async send(params, call, folder) {
      await call(photoApi.remove, { params });
      await folder.remove(photoFileName(params.id));
    },
    resend: (lost) => lost.removed('photo', (id) => ({ id })),
  }),

  setPhotoLike: writeKind({
    payload: z.object({ photoId: z.string(), liked: z.boolean(), routeId: z.string().optional() }),
    effect: 'change',
    target: ({ photoId }) => `photoLike:${photoId}`,
    parents: ({ photoId }) => [target({ id: photoId })],
    subject: ({ routeId }) => ({ routeId }),
    async apply({ photoId, liked }, draft, made) {
      if (liked === Boolean(await draft.get('photoLike', photoId))) return;

      if (liked) await draft.put('photoLike', photoId, { photoId, ...made });
      else await draft.remove('photoLike', photoId);

      const own = await draft.get('photo', photoId);
      if (own) await draft.patch('photo', photoId, { likeCount: own.likeCount + (liked ? 1 : -1) });
    },
    send: ({ photoId, liked }, call) =>
      unlessGone(call(photoApi.setLike, { params: { id: photoId }, body: { liked } })),
    resend: (lost) => [
      ...lost.removed('photoLike', (photoId) => ({ photoId, liked: false })),
      ...lost.created('photoLike', ({ photoId }) => ({ photoId, liked: true })),
    ],
  }),
};
