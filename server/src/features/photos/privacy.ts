import type { Photo } from '@cengia/core/photos';
import { and, eq, inArray } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { checkIns } from '../../tables/checkins';
import { photos } from '../../tables/photos';
import { photoRecords } from './records';

const findCheckIn = finderBy(checkIns, checkIns.id);

/** For a photo that is processed, and not hidden. It is as private as its check-in. */
export function readyStatus(ctx: Context, { checkInId }: Photo): 'visible' | 'private' {
  return checkInId && findCheckIn(ctx, checkInId)?.keptPrivate ? 'private' : 'visible';
}

/** After a check-in is made private, or shared again. */
export function followCheckIn(ctx: Context, checkInId: string): void {
  const ready = ctx.db
    .select()
    .from(photos)
    .where(and(eq(photos.checkInId, checkInId), inArray(photos.status, ['visible', 'private'])));

  for (const photo of ready.all()) {
    photoRecords.update(ctx, photo, { status: readyStatus(ctx, photo) });
  }
}
