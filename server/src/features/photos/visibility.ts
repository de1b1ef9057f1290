import type { Photo } from '@cengia/core/photos';
import { tallyOf } from '@cengia/core/scores';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { photos } from '../../tables/photos';
import { grantBadges } from '../scores/badges';
import { award, withdraw } from '../scores/ledger';
import { markChanged } from '../sync/changes';
import { countVisiblePhotos, photoById } from './queries';

type Status = Photo['status'];

/** Moves a photo on, if it still has the status `from`. Only a visible one has points. */
export function changeStatus(ctx: Context, id: string, from: Status, to: Status): void {
  const photo = photoById(ctx, id);
  if (photo?.status !== from) return;

  ctx.db.update(photos).set({ status: to }).where(eq(photos.id, id)).run();
  markChanged(ctx, photo.userId, 'photo', id);

  if (to === 'visible') award(ctx, 'photo', photo);
  else withdraw(ctx, 'photo', id);

  grantBadges(ctx, photo.userId, tallyOf([], countVisiblePhotos(ctx, photo.userId)));
}

export function setPhotoHidden(ctx: Context, id: string, hidden: boolean): void {
  if (hidden) changeStatus(ctx, id, 'visible', 'hidden');
  else changeStatus(ctx, id, 'hidden', 'visible');
}
