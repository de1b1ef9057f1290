import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { notFound } from '../../http/refusal';
import { everHad } from '../../records/marks';
import { isActiveMember } from '../../tables/members';
import { photoLikes } from '../../tables/photos';
import { notify } from '../inbox/notify';
import { likeRecords, photoRecords } from './records';

export function likePhoto(ctx: Context, userId: string, photoId: string): void {
  const photo = photoRecords.find(ctx, { id: photoId });

  if (photo?.status !== 'visible' && photo?.status !== 'pending') throw notFound();
  if (likeRecords.keep(ctx, { userId, photoId })) return;

  // Its author hears of each admirer once, however often they change their mind.
  if (photo.userId !== userId && !everHad(ctx, userId, 'photoLike', photoId)) {
    notify(ctx, photo.userId, { kind: 'photo_liked', photoId, routeId: photo.routeId }, userId);
  }

  likeRecords.insert(ctx, {
    photoId,
    userId,
    recent: photo.userId !== userId,
    createdAt: ctx.now().toISOString(),
  });
}

/** Takes a suspended member's likes out of every count, or puts a reinstated one's back. */
export function* recountLikes(ctx: Context, userId: string): Steps {
  for (const key of ctx.db.select().from(photoLikes).where(eq(photoLikes.userId, userId)).all()) {
    const counted = isActiveMember(ctx, userId);

    // It may have gone between two steps.
    if (likeRecords.find(ctx, key)?.counted === !counted) likeRecords.update(ctx, key, { counted });
    yield;
  }
}
