import { type Photo, PHOTOS_PER_CHECK_IN } from '@cengia/core/photos';
import { usePathname } from 'expo-router';
import { useState } from 'react';

import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { type PickedPhoto, usePhotoPicker } from '@/src/hooks/photos/usePhotoPicker';
import { useOwnPhotos } from '@/src/hooks/photos/usePhotos';
import type { Write } from '@/src/lib/sync/kinds';

export interface CheckInPhotos {
  photos: (Photo | PickedPhoto)[];
  preparing: boolean;
  add: () => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** What saving the form must write beside the check-in. */
  writes: Write[];
}

/** The photos in a check-in's form. Nothing is queued or deleted until the form is saved. */
export function useCheckInPhotos(checkInId: string, routeId: string): CheckInPhotos {
  const askToDelete = useAskToDelete('photos');
  const saved = useOwnPhotos({ checkInId }) ?? [];
  const [picked, setPicked] = useState<PickedPhoto[]>([]);
  const [deleted, setDeleted] = useState<string[]>([]);
  const { pick, preparing } = usePhotoPicker({
    screen: usePathname(),
    onPicked: (more) => setPicked((before) => [...before, ...more]),
  });

  const isSaved = (id: string): boolean => saved.some((photo) => photo.id === id);
  const added = picked.filter(({ id }) => !isSaved(id));
  const photos = [...saved.filter(({ id }) => !deleted.includes(id)), ...added];
  const add = (): Promise<void> => pick(PHOTOS_PER_CHECK_IN - photos.length);

  async function remove(id: string): Promise<void> {
    if (!isSaved(id)) setPicked((before) => before.filter((photo) => photo.id !== id));
    else if (await askToDelete()) setDeleted((before) => [...before, id]);
  }

  // Deletions go first, to make room on the server for what takes their place.
  const writes = [
    ...deleted.map((id): Write => ({ kind: 'removePhoto', payload: { id } })),
    ...added.map((photo): Write => ({
      kind: 'uploadPhoto',
      payload: { ...photo, routeId, checkInId },
    })),
  ];

  return { photos, preparing, add, remove, writes };
}
