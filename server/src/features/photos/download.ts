import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';

import type { photoApi } from '@cengia/core/photos';

import type { Context } from '../../context';
import type { Call } from '../../http/api';
import { found, notFound } from '../../http/refusal';
import { isActiveMember } from '../../tables/members';
import { photoByMedia } from './queries';
import { mediaFile } from './storage';

export async function servePhoto(
  ctx: Context,
  { caller, params, query, response }: Call<typeof photoApi.file>,
): Promise<Readable> {
  const { mediaId, status, userId, keptPrivate } = found(photoByMedia(ctx, params.mediaId));
  const isUnderReview = status === 'hidden' && !keptPrivate && caller?.role === 'moderator';
  const isOwnPrivate = status === 'private' && caller?.id === userId;

  if (status !== 'visible' && !isUnderReview && !isOwnPrivate) throw notFound();
  if (!isActiveMember(ctx, userId)) throw notFound();

  const file = await open(mediaFile(ctx, query.size, mediaId));

  response.headers({
    'Content-Type': 'image/jpeg',
    'Content-Length': (await file.stat()).size,
    // Private, so that no proxy goes on serving a photo that has been hidden or deleted.
    'Cache-Control': status === 'visible' ? 'private, max-age=3600' : 'no-store',
  });

  return file.createReadStream();
}
