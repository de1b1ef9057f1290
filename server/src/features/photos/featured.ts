import { subHours } from 'date-fns/subHours';
import { and, count, desc, eq, gte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { photoLikes, photos } from './tables';

const FEATURED_COUNT = 3;
const FEATURED_DAYS = 90;

const mostLikedSince = prepared((db) => {
  const recent = db
    .select({ photoId: photoLikes.photoId, likes: count().as('likes') })
    .from(photoLikes)
    .where(
      and(
        eq(photoLikes.routeId, sql.placeholder('routeId')),
        gte(photoLikes.createdAt, sql.placeholder('since')),
      ),
    )
    .groupBy(photoLikes.photoId)
    .as('recent');

  // A cross join makes SQLite start from the route's likes, and not from every visible photo.
  return db
    .select({ id: photos.id })
    .from(recent)
    .crossJoin(photos)
    .where(and(eq(photos.id, recent.photoId), eq(photos.status, 'visible')))
    .orderBy(desc(recent.likes), photos.createdAt, photos.id)
    .limit(FEATURED_COUNT);
});

/** The visible photos of a route that were liked most of late. Each has at least one such like. */
export function featuredPhotoIds(ctx: Context, routeId: string): string[] {
  const since = subHours(ctx.now(), FEATURED_DAYS * 24).toISOString();

  return mostLikedSince(ctx.db)
    .all({ routeId, since })
    .map(({ id }) => id);
}
