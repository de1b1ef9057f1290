import { readdirSync, rmSync, statSync } from 'node:fs';

import type { Photo } from '@cengia/core/photos';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { inTransaction } from '../../db/transaction';
import { dropReports } from '../reports/drop';
import { withdraw } from '../scores/ledger';
import { markChanged } from '../sync/changes';
import { unlikePhoto } from './likes';
import { ownPhoto, photoByMedia } from './queries';
import { mediaFile, mediaFolder, removeMedia } from './storage';
import { discardedMedia, photoLikes, photoQuotas, photos } from './tables';

/** A file that has not grown for this long is no longer being uploaded. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

function erase(ctx: Context, { id, mediaId }: Photo): void {
  const likes = ctx.db.delete(photoLikes).where(eq(photoLikes.photoId, id)).returning().all();
  for (const { userId } of likes) markChanged(ctx, userId, 'photoLike', id);

  ctx.db.delete(photos).where(eq(photos.id, id)).run();
  ctx.db.insert(discardedMedia).values({ mediaId }).run();
  withdraw(ctx, 'photo', id);
  dropReports(ctx, { targetType: 'photo', targetId: id });
}

export function removePhoto(ctx: Context, userId: string, id: string): void {
  const photo = ownPhoto.beforeRemove(ctx, userId, id);

  if (photo) erase(ctx, photo);
}

export function forgetPhotos(ctx: Context, userId: string): void {
  const likes = ctx.db.select().from(photoLikes).where(eq(photoLikes.userId, userId)).all();
  for (const { photoId } of likes) unlikePhoto(ctx, userId, photoId);

  const shared = ctx.db.select().from(photos).where(eq(photos.userId, userId)).all();
  for (const photo of shared) erase(ctx, photo);

  ctx.db.delete(photoQuotas).where(eq(photoQuotas.userId, userId)).run();
}

/** Removes the files of deleted photos. If that fails, their rows stay for the next try. */
export function sweepDiscarded(ctx: Context): void {
  inTransaction(ctx.db, () => {
    const discarded = ctx.db.delete(discardedMedia).returning().all();

    for (const { mediaId } of discarded) removeMedia(ctx, mediaId);
  });
}

/** Removes what a crash left of uploads that are not waiting to be processed. */
export function sweepAbandoned(ctx: Context): void {
  for (const mediaId of readdirSync(mediaFolder(ctx, 'received'))) {
    if (photoByMedia(ctx, mediaId)?.status === 'pending') continue;

    const path = mediaFile(ctx, 'received', mediaId);
    const file = statSync(path, { throwIfNoEntry: false });

    if (file && Date.now() - file.mtimeMs > ABANDONED_AFTER_MS) rmSync(path, { force: true });
  }
}
