import { subHours } from 'date-fns/subHours';
import { and, desc, eq, lt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { fixedLimit } from '../../db/limit';
import { prepared } from '../../db/prepared';
import { runningRewrite } from '../../db/rewrite';
import { inTransaction } from '../../db/transaction';
import { hasRecentLikes, isRecentLike, photoLikes, photos } from '../../tables/photos';

const FEATURED_COUNT = 3;
const FEATURED_DAYS = 90;

const hasAged = and(isRecentLike, lt(photoLikes.createdAt, sql.placeholder('since')));

const agedLikes = prepared((db) =>
  db.select({ photoId: photoLikes.photoId }).from(photoLikes).where(hasAged),
);

const markAged = prepared((db) => db.update(photoLikes).set({ recent: false }).where(hasAged));

const dropRecentLike = prepared((db) =>
  db
    .update(photos)
    .set({ recentLikeCount: sql`${photos.recentLikeCount} - 1` })
    .where(eq(photos.id, sql.placeholder('photoId'))),
);

const mostLikedOfLate = prepared((db) =>
  db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.status, 'visible'),
        eq(photos.routeId, sql.placeholder('routeId')),
        hasRecentLikes,
      ),
    )
    .orderBy(desc(photos.recentLikeCount), photos.createdAt, photos.id)
    .limit(fixedLimit(FEATURED_COUNT)),
);

/** Takes the likes that have grown too old out of their photos' counts. Mostly there are none. */
function ageLikes({ db, now }: Context): void {
  const since = subHours(now(), FEATURED_DAYS * 24).toISOString();
  if (!agedLikes(db).get({ since })) return;

  inTransaction(db, () => {
    for (const like of agedLikes(db).all({ since })) dropRecentLike(db).run(like);
    markAged(db).run({ since });
  });
}

/** The visible photos of a route that were liked most of late. Each has at least one such like. */
export function featuredPhotoIds(ctx: Context, routeId: string): string[] {
  if (!runningRewrite(ctx.db)) ageLikes(ctx);

  return mostLikedOfLate(ctx.db)
    .all({ routeId })
    .map(({ id }) => id);
}
