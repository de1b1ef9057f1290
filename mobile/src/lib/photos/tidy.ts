import type { OwnStore } from '../sync/store';
import { isPhotoFile, photoFileName } from './fileName';

/** As long as the server keeps a backup: after that, no restore can lose the photo. */
const KEPT_FOR_MS = 30 * 24 * 3_600_000;

/**
 * Frees the space of photos that are deleted, were never saved, or have long been on the server.
 * For when an account opens, since a form that is open holds files that no record names yet.
 */
export async function tidyPhotoFiles(store: OwnStore): Promise<void> {
  const names = (await store.folder.names()).filter(isPhotoFile);
  if (names.length === 0) return;

  const photos = await store.read((draft) => draft.all('photo'));
  const needed = photos
    .filter(
      ({ status, createdAt }) =>
        status !== 'visible' || Date.now() - Date.parse(createdAt) < KEPT_FOR_MS,
    )
    .map(({ id }) => photoFileName(id));

  for (const name of names) {
    if (!needed.includes(name)) await store.folder.remove(name);
  }
}
