import type { Photo } from '@cengia/core/photos';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { prepared } from '../../db/prepared';
import { photos } from '../../tables/photos';
import { Ownership } from '../sync/ownership';

const visibleCount = prepared((db) =>
  db
    .select({ count: count() })
    .from(photos)
    .where(and(eq(photos.userId, sql.placeholder('userId')), eq(photos.status, 'visible'))),
);

export const photoById = finderBy(photos, photos.id);
export const photoByMedia = finderBy(photos, photos.mediaId);

export const ownPhoto = new Ownership<Photo>(
  'photo',
  photoById,
  (photo, userId) => photo.userId === userId,
);

export function countVisiblePhotos(ctx: Context, userId: string): number {
  return visibleCount(ctx.db).get({ userId })?.count ?? 0;
}
