import { oncePer } from '@cengia/core/memo';
import { subHours } from 'date-fns/subHours';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { ifWritable, inTransaction, type Steps } from '../../db/transaction';
import { isActive, users } from '../../tables/members';
import { hasRecentLikes, isRecentLike, photoLikes, photos } from '../../tables/photos';
import { likeRecords } from './records';

const FEATURED_COUNT = 3;
const FEATURED_DAYS = 90;
const LIKES_AGED_AT_ONCE = 100;

const hasAged = and(isRecentLike, lt(photoLikes.createdAt, sql.placeholder('since')));

const agedLikes = oncePer((db: Db) =>
  db.select().from(photoLikes).where(hasAged).limit(LIKES_AGED_AT_ONCE).prepare(),
);

const mostLikedOfLate = oncePer((db: Db) =>
  db
    .select({ id: photos.id })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.userId))
    .where(
      and(
        eq(photos.status, 'visible'),
        eq(photos.routeId, sql.placeholder('routeId')),
        hasRecentLikes,
        isActive,
      ),
    )
    .orderBy(desc(photos.recentLikeCount), photos.createdAt, photos.id)
    .limit(FEATURED_COUNT)
    .prepare(),
);

/** Takes some likes that have grown too old out of their photos' counts. Mostly there are none. */
function ageLikes(ctx: Context, write: typeof ifWritable): number {
  const since = subHours(ctx.now(), FEATURED_DAYS * 24).toISOString();
  const likes = agedLikes(ctx.db).all({ since });
  if (likes.length === 0) return 0;

  write(ctx.db, () => {
    for (const like of likes) likeRecords.update(ctx, like, { recent: false });
  });

  return likes.length;
}

/** For housekeeping, so that a gallery finds at most an hour's likes left to age. */
export function* ageAllLikes(ctx: Context): Steps {
  while (ageLikes(ctx, inTransaction) > 0) yield;
}

/** The visible photos of a route that were liked most of late. Each has at least one such like. */
export function featuredPhotoIds(ctx: Context, routeId: string): string[] {
  if (!ctx.clockHasJumped) ageLikes(ctx, ifWritable);

  return mostLikedOfLate(ctx.db)
    .all({ routeId })
    .map(({ id }) => id);
}
