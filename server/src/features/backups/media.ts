import { link, readFile, writeFile } from 'node:fs/promises';

import { MEDIA_SIZES, type Photo } from '@cengia/core/photos';
import { ne } from 'drizzle-orm';

import type { Context } from '../../context';
import { flushFolder } from '../../disk';
import { photos } from '../../tables/photos';
import {
  makeMediaFolders,
  mediaFile,
  mediaFolder,
  type Version,
  VERSIONS,
} from '../photos/storage';

interface Sources {
  /** The data folder, or the backup, to copy from. */
  from: string;
  /** An earlier backup, whose files are shared so that each photo takes its space once. */
  sharingWith?: string;
}

/** False if there is no such file. */
async function copyIfThere(source: string, target: string): Promise<boolean> {
  const bytes = await readFile(source).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  if (bytes) await writeFile(target, bytes, { flush: true });

  return bytes !== undefined;
}

/** False if there is no such file, or the disk has no hard links. */
function shareIfPossible(source: string, target: string): Promise<boolean> {
  return link(source, target).then(
    () => true,
    () => false,
  );
}

async function copyPhoto(copy: Context, photo: Photo, sources: Sources): Promise<boolean> {
  const { from, sharingWith } = sources;
  const pathIn = (dataDir: string, version: Version): string =>
    mediaFile({ ...copy, dataDir }, version, photo.mediaId);

  // The upload is removed only once its sizes are whole, so in this order one of them is found.
  if (photo.status === 'pending') {
    if (await copyIfThere(pathIn(from, 'received'), pathIn(copy.dataDir, 'received'))) return true;
  }

  const copies = MEDIA_SIZES.map(async (size) => {
    const target = pathIn(copy.dataDir, size);
    if (sharingWith && (await shareIfPossible(pathIn(sharingWith, size), target))) return true;

    return copyIfThere(pathIn(from, size), target);
  });

  return (await Promise.all(copies)).every(Boolean);
}

/** Gives a copied database the files that it names. Returns the photos whose files are gone. */
export async function copyMedia(copy: Context, sources: Sources): Promise<Photo[]> {
  const missing: Photo[] = [];

  await makeMediaFolders(copy);

  for (const photo of copy.db.select().from(photos).where(ne(photos.status, 'failed')).all()) {
    if (!(await copyPhoto(copy, photo, sources))) missing.push(photo);
  }

  for (const version of VERSIONS) await flushFolder(mediaFolder(copy, version));

  return missing;
}
