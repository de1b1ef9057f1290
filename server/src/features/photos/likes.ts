import type { Context } from '../../context';
import { notFound } from '../../http/refusal';
import { everHad } from '../../records/marks';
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
