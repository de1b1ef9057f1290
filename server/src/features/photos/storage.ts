import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { MEDIA_SIZES } from '@cengia/core/photos';

import type { Context } from '../../context';
import { checkWritable } from '../../disk';
import { Refusal } from '../../http/refusal';
import { photos } from '../../tables/photos';

/** A folder for each: a photo as it was received, until it is processed, and as it is served. */
export const VERSIONS = ['received', ...MEDIA_SIZES] as const;
export type Version = (typeof VERSIONS)[number];

/** The server's own, or a backup. */
export type DataFolder = Pick<Context, 'dataDir'>;

export function mediaFolder({ dataDir }: DataFolder, version: Version): string {
  return join(dataDir, 'media', version);
}

export function mediaFile(folder: DataFolder, version: Version, mediaId: string): string {
  return join(mediaFolder(folder, version), mediaId);
}

function hasMediaFolders(folder: DataFolder): boolean {
  return VERSIONS.every((version) => existsSync(mediaFolder(folder, version)));
}

export function makeMediaFolders(folder: DataFolder): void {
  for (const version of VERSIONS) mkdirSync(mediaFolder(folder, version), { recursive: true });
}

/** At start. New folders in place of a disk that is not mounted would hide that photos are missing. */
export function prepareMedia(ctx: Context): void {
  if (!hasMediaFolders(ctx) && ctx.db.select({ id: photos.id }).from(photos).limit(1).get()) {
    throw new Error(
      `The photos are missing from ${join(ctx.dataDir, 'media')}. Mount it, or restore a backup. ` +
        `To go on without them, make these folders in it: ${VERSIONS.join(', ')}`,
    );
  }

  makeMediaFolders(ctx);
  checkWritable(VERSIONS.map((version) => mediaFolder(ctx, version)));
}

/** Before a missing file is taken to be gone: its disk may only be away. */
export function requireMedia(folder: DataFolder): void {
  if (!hasMediaFolders(folder)) {
    throw new Refusal(503, 'server_error', "The server's folder of photos is missing");
  }
}

export function removeMedia(folder: DataFolder, mediaId: string): void {
  requireMedia(folder);

  for (const version of VERSIONS) rmSync(mediaFile(folder, version, mediaId), { force: true });
}
