import { oncePer } from '@cengia/core/memo';
import { tallyOf } from '@cengia/core/scores';
import { eq, sql } from 'drizzle-orm';

import type { Db } from '../../db/open';
import { found } from '../../http/refusal';
import { SyncedRecords } from '../../records/syncedRecords';
import { discardedMedia, photoLikes, photos } from '../../tables/photos';
import { dropReports } from '../posts/reports';
import { grantBadges } from '../scores/badges';
import { rankAuthor } from '../scores/standings';
import { countVisiblePhotos } from './queries';

const adjustLikeCounts = oncePer((db: Db) =>
  db
    .update(photos)
    .set({
      likeCount: sql`${photos.likeCount} + ${sql.placeholder('step')}`,
      recentLikeCount: sql`${photos.recentLikeCount} + ${sql.placeholder('recentStep')}`,
    })
    .where(eq(photos.id, sql.placeholder('photoId')))
    .returning()
    .prepare(),
);

export const photoRecords = new SyncedRecords({
  type: 'photo',
  table: photos,
  key: ['id'],
  owner: 'userId',
  guards: {
    keptPrivate: true,
    // One that is pending has no files to show or hide yet.
    status: (_next, present) => present !== 'pending' && present !== 'failed',
  },

  beforeRemove(ctx, { id, mediaId }): void {
    likeRecords.removeWhere(ctx, eq(photoLikes.photoId, id));
    dropReports(ctx, { targetType: 'photo', targetId: id });
    ctx.db.insert(discardedMedia).values({ mediaId }).run();
  },

  afterChange(ctx, photo, { after }) {
    rankAuthor(ctx, photo);

    if (after?.status === 'visible') {
      grantBadges(ctx, photo.userId, tallyOf([], countVisiblePhotos(ctx, photo.userId)));
    }
  },
});

export const likeRecords = new SyncedRecords({
  type: 'photoLike',
  table: photoLikes,
  key: ['userId', 'photoId'],
  owner: 'userId',

  afterChange(ctx, { photoId }, { before, after }): void {
    const step = Number(!!after?.counted) - Number(!!before?.counted);
    const recentStep =
      Number(!!after?.counted && after.recent) - Number(!!before?.counted && before.recent);
    const photo = adjustLikeCounts(ctx.db).get({ photoId, step, recentStep });

    photoRecords.touch(ctx, found(photo));
  },
});
