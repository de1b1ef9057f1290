import { NOT_BACK_YET } from '@cengia/core/sync';

import { photoFileName } from '../../../mobile/src/lib/photos/fileName';
import { kindOf } from '../../../mobile/src/lib/sync/kinds';
import { aPicture } from '../../support/photos';
import { type Area, onSome, someRoute } from './area';

const SIZE = { width: 8, height: 8 };

const picture = aPicture(SIZE.width, SIZE.height).toBuffer();

export const photos: Area = {
  actions: {
    uploadPhoto: {
      async make({ dice, draft, folder }) {
        const id = dice.id();
        const checkIn = dice.pick(await draft.all('checkIn'));
        const routeId = checkIn?.routeId ?? someRoute(dice);

        const uri = `data:image/jpeg;base64,${(await picture).toString('base64')}`;
        await folder.keep(uri, photoFileName(id));

        return { id, routeId, checkInId: checkIn?.id ?? null, ...SIZE };
      },
      refusals: ['check_in_full', 'photo_quota'],
      // After a restore, its file may be on the other phone only, or gone with the photo.
      needNotArrive: ({ id, resent }, writes) =>
        resent === true ||
        writes.some(
          (write) =>
            write.kind === 'removePhoto' && kindOf(write).target(write.payload) === `photo:${id}`,
        ),
    },
    removePhoto: onSome('photo', ({ id }) => ({ id })),
    setPhotoLike: {
      async make({ dice, draft, neighbour }) {
        const own = (await draft.all('photo')).map(({ id }) => id);
        const photoId = dice.pick([neighbour.photoId, ...own]);

        return { photoId, liked: !(await draft.get('photoLike', photoId)) };
      },
      refusals: ['not_found', NOT_BACK_YET],
      creates: ({ liked }) => liked,
    },
  },

  records: {
    photo: { chosen: ({ id, routeId }) => [id, routeId] },
    photoLike: { chosen: ({ photoId }) => [photoId] },
  },
};
