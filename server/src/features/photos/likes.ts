import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { found, notFound } from '../../http/refusal';
import { photoLikes, photos } from '../../tables/photos';
import { notify } from '../inbox/notify';
import { everHad, markChanged } from '../sync/changes';
import { photoById } from './queries';

type LikeRow = typeof photoLikes.$inferSelect;

const hasKey = and(
  eq(photoLikes.userId, sql.placeholder('userId')),
  eq(photoLikes.photoId, sql.placeholder('photoId')),
);

const likeByKey = prepared((db) => db.select().from(photoLikes).where(hasKey));
const dropLike = prepared((db) => db.delete(photoLikes).where(hasKey));

const adjustCounts = prepared((db) =>
  db
    .update(photos)
    .set({
      likeCount: sql`${photos.likeCount} + ${sql.placeholder('step')}`,
      recentLikeCount: sql`${photos.recentLikeCount} + ${sql.placeholder('recentStep')}`,
    })
    .where(eq(photos.id, sql.placeholder('photoId'))),
);

function countLike(ctx: Context, { userId, photoId, recent }: LikeRow, step: 1 | -1): void {
  const photo = found(photoById(ctx, photoId));
  adjustCounts(ctx.db).run({ photoId, step, recentStep: recent ? step : 0 });

  markChanged(ctx, userId, 'photoLike', photoId);
  markChanged(ctx, photo.userId, 'photo', photoId);
}

export function likePhoto(ctx: Context, userId: string, photoId: string): void {
  const photo = photoById(ctx, photoId);
  if (photo?.status !== 'visible' && photo?.status !== 'pending') throw notFound();
  if (likeByKey(ctx.db).get({ userId, photoId })) return;

  const { routeId } = photo;
  const like = { photoId, userId, recent: true, createdAt: ctx.now().toISOString() };

  // Its author hears of each admirer once, however often they change their mind.
  if (photo.userId !== userId && !everHad(ctx, userId, 'photoLike', photoId)) {
    notify(ctx, photo.userId, { kind: 'photo_liked', photoId, routeId }, userId);
  }

  ctx.db.insert(photoLikes).values(like).run();
  countLike(ctx, like, 1);
}

export function unlikePhoto(ctx: Context, userId: string, photoId: string): void {
  const like = likeByKey(ctx.db).get({ userId, photoId });
  if (!like) return;

  dropLike(ctx.db).run(like);
  countLike(ctx, like, -1);
}
