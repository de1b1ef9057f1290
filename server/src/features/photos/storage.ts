import { rmSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { MEDIA_SIZES } from '@cengia/core/photos';

import type { Context } from '../../context';

/** A folder for each: a photo as it was received, until it is processed, and as it is served. */
export const VERSIONS = ['received', ...MEDIA_SIZES] as const;
export type Version = (typeof VERSIONS)[number];

export function mediaFolder(ctx: Context, version: Version): string {
  return join(ctx.dataDir, 'media', version);
}

export function mediaFile(ctx: Context, version: Version, mediaId: string): string {
  return join(mediaFolder(ctx, version), mediaId);
}

export async function makeMediaFolders(ctx: Context): Promise<void> {
  for (const version of VERSIONS) await mkdir(mediaFolder(ctx, version), { recursive: true });
}

export function removeMedia(ctx: Context, mediaId: string): void {
  for (const version of VERSIONS) rmSync(mediaFile(ctx, version, mediaId), { force: true });
}
