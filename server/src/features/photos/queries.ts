import { oncePer } from '@cengia/core/memo';
import { and, count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import type { Db } from '../../db/open';
import { photos } from '../../tables/photos';

const visibleCount = oncePer((db: Db) =>
  db
    .select({ count: count() })
    .from(photos)
    .where(and(eq(photos.userId, sql.placeholder('userId')), eq(photos.status, 'visible')))
    .prepare(),
);

export const photoByMedia = finderBy(photos, photos.mediaId);

export function countVisiblePhotos(ctx: Context, userId: string): number {
  return visibleCount(ctx.db).get({ userId })?.count ?? 0;
}
