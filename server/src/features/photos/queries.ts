import type { Photo } from '@cengia/core/photos';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { Ownership } from '../sync/ownership';
import { photos } from './tables';

function finder(column: 'id' | 'mediaId'): (ctx: Context, value: string) => Photo | undefined {
  const query = prepared((db) =>
    db
      .select()
      .from(photos)
      .where(eq(photos[column], sql.placeholder('value'))),
  );

  return (ctx, value) => query(ctx.db).get({ value });
}

export const photoById = finder('id');
export const photoByMedia = finder('mediaId');

export const ownPhoto = new Ownership<Photo>(
  'photo',
  photoById,
  (photo, userId) => photo.userId === userId,
);
