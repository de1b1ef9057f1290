import { daysBetween } from '@cengia/core/days';
import type { Photo } from '@cengia/core/photos';
import { BACKUP_MAX_DAYS } from '@cengia/core/sync';

import type { OwnStore } from '@/src/lib/sync/store';

import { isPhotoFile, photoFileName } from './fileName';

/** Once every backup holds a photo, no restore can lose it. */
function isSafeOnServer({ status, createdAt }: Photo): boolean {
  return (
    status === 'visible' && daysBetween(createdAt, new Date().toISOString()) >= BACKUP_MAX_DAYS
  );
}

/**
 * Frees the space of photos that are deleted, were never saved, or have long been on the server.
 * For when an account opens, since a form that is open holds files that no record names yet.
 */
export async function tidyPhotoFiles(store: OwnStore): Promise<void> {
  const names = (await store.folder.names()).filter(isPhotoFile);
  if (names.length === 0) return;

  const photos = await store.read((draft) => draft.all('photo'));
  const needed = photos
    .filter((photo) => !isSafeOnServer(photo))
    .map(({ id }) => photoFileName(id));

  for (const name of names) {
    if (!needed.includes(name)) await store.folder.remove(name);
  }
}
