import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import type { Photo } from '@cengia/core/photos';
import type { Context } from '@cengia/server/context';
import { photoByMedia } from '@cengia/server/features/photos/queries';
import { mediaFolder } from '@cengia/server/features/photos/storage';
import sharp, { type Sharp } from 'sharp';

import { uploadPhoto } from '../../mobile/src/lib/photos/upload';
import { TRIDENTINA } from './factories';
import type { TestMember } from './testServer';

export function aPicture(width = 64, height = 48, background = 'steelblue'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

/** Uploads as the app does. */
export async function sharePhoto(
  member: Pick<TestMember, 'call'>,
  { bytes, ...fields }: Partial<Photo> & { bytes?: Buffer } = {},
): Promise<Photo> {
  const file = new Blob([new Uint8Array(bytes ?? (await aPicture().toBuffer()))]);
  const photo = { id: randomUUID(), routeId: TRIDENTINA.id, checkInId: null, ...fields };

  return uploadPhoto(member.call, photo, file);
}

/** Waits until the server has processed every photo that it has accepted. */
export async function photosProcessed({ ctx }: { ctx: Context }): Promise<void> {
  const received = mediaFolder(ctx, 'received');

  while (readdirSync(received).some((mediaId) => photoByMedia(ctx, mediaId))) await setTimeout(5);
}
