import { readdirSync, rmSync, statSync } from 'node:fs';

import type { Photo } from '@cengia/core/photos';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { inTransaction } from '../../db/transaction';
import { discardedMedia, photoLikes, photoQuotas, photos } from '../../tables/photos';
import { dropReports } from '../reports/drop';
import { withdraw } from '../scores/ledger';
import { markChanged } from '../sync/changes';
import { unlikePhoto } from './likes';
import { ownPhoto, photoByMedia } from './queries';
import { mediaFile, mediaFolder, removeMedia } from './storage';

/** A file that has not grown for this long is no longer being uploaded. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

const isOnPhoto = eq(photoLikes.photoId, sql.placeholder('id'));

const likesOn = prepared((db) => db.select().from(photoLikes).where(isOnPhoto));
const dropLikes = prepared((db) => db.delete(photoLikes).where(isOnPhoto));
const dropPhoto = prepared((db) => db.delete(photos).where(eq(photos.id, sql.placeholder('id'))));

const discardMedia = prepared((db) =>
  db.insert(discardedMedia).values({ mediaId: sql.placeholder('mediaId') }),
);

function erase(ctx: Context, { id, mediaId }: Photo): void {
  for (const { userId } of likesOn(ctx.db).all({ id })) markChanged(ctx, userId, 'photoLike', id);

  dropLikes(ctx.db).run({ id });
  dropPhoto(ctx.db).run({ id });
  discardMedia(ctx.db).run({ mediaId });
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
