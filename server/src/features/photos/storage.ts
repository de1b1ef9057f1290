import { rmSync } from 'node:fs';
import { mkdir, open, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

import { MEDIA_SIZES } from '@cengia/core/photos';

import type { Context } from '../../context';

/** A folder for each: a photo as it was received, until it is processed, and as it is served. */
const VERSIONS = ['received', ...MEDIA_SIZES] as const;
type Version = (typeof VERSIONS)[number];

export function mediaFolder(ctx: Context, version: Version): string {
  return join(ctx.dataDir, 'media', version);
}

export function mediaFile(ctx: Context, version: Version, mediaId: string): string {
  return join(mediaFolder(ctx, version), mediaId);
}

export async function makeMediaFolders(ctx: Context): Promise<void> {
  for (const version of VERSIONS) await mkdir(mediaFolder(ctx, version), { recursive: true });
}

/** Returns once the bytes, and the folder's entry for them, would survive a power cut. */
export async function writeDurably(path: string, bytes: Buffer | Readable): Promise<void> {
  await writeFile(path, bytes, { flush: true });

  const folder = await open(dirname(path));
  await folder.sync().finally(() => folder.close());
}

export function removeMedia(ctx: Context, mediaId: string): void {
  for (const version of VERSIONS) rmSync(mediaFile(ctx, version, mediaId), { force: true });
}
