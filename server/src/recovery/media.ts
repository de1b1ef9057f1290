import { existsSync, readdirSync, rmSync } from 'node:fs';
import { link, readFile, rename, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { MEDIA_SIZES, type Photo } from '@cengia/core/photos';
import { ne } from 'drizzle-orm';

import type { Context } from '../context';
import { flushFolder } from '../disk';
import {
  type DataFolder,
  makeMediaFolders,
  mediaFile,
  mediaFolder,
  type Version,
  VERSIONS,
} from '../features/photos/storage';
import { photos } from '../tables/photos';

export type StoredPhoto = Pick<Photo, 'id' | 'userId' | 'mediaId' | 'status'>;

interface Copying {
  from: DataFolder;
  to: DataFolder;
  /** An earlier backup, whose files are shared so that each photo takes its space once. */
  sharingWith?: DataFolder;
}

/** The photos that should have files. It reads only columns that every release has. */
export function storedPhotos({ db }: Context): StoredPhoto[] {
  const { id, userId, mediaId, status } = photos;

  return db.select({ id, userId, mediaId, status }).from(photos).where(ne(status, 'failed')).all();
}

/** A pending photo has no sizes yet. */
export function lacksFiles(folder: DataFolder, { mediaId, status }: StoredPhoto): boolean {
  const isMissing = (size: Version): boolean => !existsSync(mediaFile(folder, size, mediaId));

  return status !== 'pending' && MEDIA_SIZES.some(isMissing);
}

export function listMedia(folder: DataFolder): string[] {
  return VERSIONS.filter((version) => existsSync(mediaFolder(folder, version))).flatMap((version) =>
    readdirSync(mediaFolder(folder, version), { withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ name }) => mediaFile(folder, version, name)),
  );
}

export function removeOtherMedia(folder: DataFolder, kept: StoredPhoto[]): void {
  const mediaIds = new Set(kept.map(({ mediaId }) => mediaId));

  for (const path of listMedia(folder)) if (!mediaIds.has(basename(path))) rmSync(path);
}

function readIfThere(path: string): Promise<Buffer | undefined> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;

    return undefined;
  });
}

/** False if there is no such file. A target that differs is replaced in one step. */
async function copyIfThere(source: string, target: string): Promise<boolean> {
  const bytes = await readIfThere(source);

  if (bytes && !(await readIfThere(target))?.equals(bytes)) {
    await writeFile(`${target}.new`, bytes, { flush: true });
    await rename(`${target}.new`, target);
  }

  return bytes !== undefined;
}

/** False if there is no such file, or the disk has no hard links. */
function shareIfPossible(source: string, target: string): Promise<boolean> {
  return link(source, target).then(
    () => true,
    () => false,
  );
}

async function copyPhoto({ mediaId, status }: StoredPhoto, copying: Copying): Promise<void> {
  const { from, to, sharingWith } = copying;
  const copy = (version: Version): Promise<boolean> =>
    copyIfThere(mediaFile(from, version, mediaId), mediaFile(to, version, mediaId));
  const share = (size: Version): Promise<boolean> | undefined =>
    sharingWith &&
    shareIfPossible(mediaFile(sharingWith, size, mediaId), mediaFile(to, size, mediaId));

  // The upload is removed only once its sizes are whole, so in this order one of them is found.
  if (status === 'pending' && (await copy('received'))) return;

  for (const size of MEDIA_SIZES) if (!(await share(size))) await copy(size);
}

/** Copies those of the photos' files that are there, and leaves all others as they are. */
export async function copyMedia(wanted: StoredPhoto[], copying: Copying): Promise<void> {
  makeMediaFolders(copying.to);

  for (const photo of wanted) await copyPhoto(photo, copying);
  for (const version of VERSIONS) await flushFolder(mediaFolder(copying.to, version));
}
