import type { PhotoLike } from '@cengia/core/photos';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { notFound } from '../../http/refusal';
import { notify } from '../inbox/notify';
import { everHad, markChanged } from '../sync/changes';
import { photoById } from './queries';
import { photoLikes, photos } from './tables';

function likeBy(userId: string, photoId: string): SQL | undefined {
  return and(eq(photoLikes.photoId, photoId), eq(photoLikes.userId, userId));
}

function countLike(ctx: Context, userId: string, photoId: string, step: 1 | -1): void {
  const photo = ctx.db
    .update(photos)
    .set({ likeCount: sql`${photos.likeCount} + ${step}` })
    .where(eq(photos.id, photoId))
    .returning({ userId: photos.userId })
    .get();

  markChanged(ctx, userId, 'photoLike', photoId);
  markChanged(ctx, photo.userId, 'photo', photoId);
}

export function loadLike(ctx: Context, userId: string, photoId: string): PhotoLike | undefined {
  return ctx.db.select().from(photoLikes).where(likeBy(userId, photoId)).get();
}

export function likePhoto(ctx: Context, userId: string, photoId: string): void {
  const photo = photoById(ctx, photoId);
  if (photo?.status !== 'visible' && photo?.status !== 'pending') throw notFound();
  if (loadLike(ctx, userId, photoId)) return;

  const { routeId } = photo;
  const createdAt = ctx.now().toISOString();

  // Its author hears of each admirer once, however often they change their mind.
  if (photo.userId !== userId && !everHad(ctx, userId, 'photoLike', photoId)) {
    notify(ctx, photo.userId, { kind: 'photo_liked', photoId, routeId }, userId);
  }

  ctx.db.insert(photoLikes).values({ photoId, userId, routeId, createdAt }).run();
  countLike(ctx, userId, photoId, 1);
}

export function unlikePhoto(ctx: Context, userId: string, photoId: string): void {
  const { changes } = ctx.db.delete(photoLikes).where(likeBy(userId, photoId)).run();

  if (changes > 0) countLike(ctx, userId, photoId, -1);
}
