import type { Photo } from '@cengia/core/photos';

import { finderBy } from '../../db/finder';
import { Ownership } from '../sync/ownership';
import { photos } from './tables';

export const photoById = finderBy(photos, photos.id);
export const photoByMedia = finderBy(photos, photos.mediaId);

export const ownPhoto = new Ownership<Photo>(
  'photo',
  photoById,
  (photo, userId) => photo.userId === userId,
);
