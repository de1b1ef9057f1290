import { randomUUID } from 'node:crypto';

import {
  type Photo,
  type photoApi,
  PHOTOS_PER_CHECK_IN,
  PHOTOS_PER_DAY,
} from '@cengia/core/photos';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Call } from '../../http/api';
import { notAllowed, Refusal } from '../../http/refusal';
import { isCopyOf, refuseIfHeld, refuseIfUndone } from '../../records/copies';
import { everHad } from '../../records/marks';
import { madeBefore } from '../../records/ownership';
import { checkIns } from '../../tables/checkins';
import { photoQuotas, photos } from '../../tables/photos';
import { currentRouteId, requireRouteId } from '../routes/queries';
import { romeDay, secondsLeftInRomeDay } from '../scores/periods';
import { receiveForm } from './form';
import { inspectImage } from './images';
import { endedShared } from './privacy';
import { photoRecords } from './records';
import { mediaFile, removeMedia } from './storage';

function spendQuota(ctx: Context, { userId, createdAt }: Photo): void {
  const day = romeDay(createdAt);
  const last = ctx.db.select().from(photoQuotas).where(eq(photoQuotas.userId, userId)).get();
  const used = (last?.day === day ? last.used : 0) + 1;

  if (used > PHOTOS_PER_DAY) {
    const message = `You can upload at most ${PHOTOS_PER_DAY} photos a day`;
    throw new Refusal(403, 'photo_quota', message, secondsLeftInRomeDay(createdAt));
  }

  ctx.db
    .insert(photoQuotas)
    .values({ userId, day, used })
    .onConflictDoUpdate({ target: photoQuotas.userId, set: { day, used } })
    .run();
}

type Belonging = Pick<typeof photos.$inferSelect, 'checkInId' | 'keptPrivate'>;

/** The climb of an imported photo may have come by another phone, under an id of its own. */
function climbOf(ctx: Context, { checkInId, importId, userId, routeId }: Photo): string | null {
  if (!importId || checkInId === null || everHad(ctx, userId, 'checkIn', checkInId))
    return checkInId;

  const isOnRoute = and(eq(checkIns.userId, userId), eq(checkIns.routeId, routeId));
  const twin = ctx.db
    .select()
    .from(checkIns)
    .where(and(isOnRoute, isCopyOf(checkIns.id, checkInId)))
    .get();

  return twin?.id ?? checkInId;
}

/** A photo whose check-in has gone joins the gallery only if that is known to have been shared. */
function belongingOf(ctx: Context, { checkInId, userId, routeId }: Photo): Belonging {
  if (checkInId === null) return { checkInId, keptPrivate: false };

  const checkIn = ctx.db.select().from(checkIns).where(eq(checkIns.id, checkInId)).get();
  if (!checkIn) return { checkInId: null, keptPrivate: !endedShared(ctx, userId, checkInId) };

  if (checkIn.userId !== userId) throw notAllowed();
  if (currentRouteId(ctx, checkIn.routeId) !== routeId) {
    throw new Refusal(422, 'invalid', 'checkInId: that check-in is of another route');
  }

  const joined = ctx.db.select().from(photos).where(eq(photos.checkInId, checkInId)).all();
  if (joined.length >= PHOTOS_PER_CHECK_IN) {
    const message = `A check-in can have at most ${PHOTOS_PER_CHECK_IN} photos`;
    throw new Refusal(422, 'check_in_full', message);
  }

  return { checkInId, keptPrivate: checkIn.keptPrivate };
}

function createPhoto(ctx: Context, sent: Photo & Belonging): Photo {
  const existing = madeBefore(ctx, photoRecords, sent.userId, sent.id);
  if (existing) return existing;

  requireRouteId(ctx, sent.routeId);
  refuseIfUndone(ctx, sent.userId, sent);
  refuseIfHeld(ctx, photos, eq(photos.userId, sent.userId), sent);

  const { checkInId, keptPrivate } = belongingOf(ctx, { ...sent, checkInId: climbOf(ctx, sent) });
  const photo = { ...sent, checkInId, keptPrivate: keptPrivate || sent.keptPrivate };
  spendQuota(ctx, photo);

  // After a restore, its phone may have no check-in left to name.
  if (photo.keptPrivate)
    photoRecords.withdrawals.keepFor(ctx, { id: photo.id }, { keptPrivate: true });

  return photoRecords.insert(ctx, photo);
}

/** The file is on the disk before its row, so a photo that was acknowledged is never lost. */
export async function receivePhoto(
  ctx: Context,
  { caller, request, commit }: Call<typeof photoApi.upload>,
): Promise<Photo> {
  const mediaId = randomUUID();
  const path = mediaFile(ctx, 'received', mediaId);
  let photo: Photo | undefined;

  try {
    const form = await receiveForm(request, path);
    const { id = randomUUID(), routeId, checkInId = null, importId, keptPrivate = false } = form;
    const size = await inspectImage(path);

    photo = commit(() =>
      createPhoto(ctx, {
        id,
        userId: caller.id,
        routeId: currentRouteId(ctx, routeId),
        checkInId,
        importId,
        keptPrivate,
        mediaId,
        ...size,
        likeCount: 0,
        status: 'pending',
        createdAt: ctx.now().toISOString(),
      }),
    );

    return photo;
  } finally {
    // A refusal or a replay leaves a file that no photo names.
    if (photo?.mediaId !== mediaId) removeMedia(ctx, mediaId);
  }
}
