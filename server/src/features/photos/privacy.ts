import type { CheckIn } from '@cengia/core/checkins';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { isStamped, markChanged } from '../../records/marks';
import { photos } from '../../tables/photos';
import { photoRecords } from './records';

const ENDED_SHARED = 'endedShared';

/** For a photo that is processed, and not hidden. */
export function readyStatus({ keptPrivate }: { keptPrivate: boolean }): 'visible' | 'private' {
  return keptPrivate ? 'private' : 'visible';
}

/** After a check-in is made private, or shared again. */
export function followCheckIn(ctx: Context, checkInId: string, keptPrivate: boolean): void {
  for (const photo of ctx.db.select().from(photos).where(eq(photos.checkInId, checkInId)).all()) {
    const isReady = photo.status === 'visible' || photo.status === 'private';
    const status = isReady ? readyStatus({ keptPrivate }) : undefined;

    photoRecords.update(ctx, photo, { keptPrivate, status });
  }
}

/** Before a check-in is deleted, for its photos that are still on their way. */
export function noteIfShared(ctx: Context, { id, userId, keptPrivate }: CheckIn): void {
  if (!keptPrivate) markChanged(ctx, userId, 'checkIn', id, [ENDED_SHARED]);
}

/** False too for a check-in that never arrived, or that a restore has lost. */
export function endedShared(ctx: Context, userId: string, checkInId: string): boolean {
  return isStamped(ctx, userId, 'checkIn', checkInId, ENDED_SHARED);
}
