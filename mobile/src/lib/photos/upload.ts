import { type Photo, photoApi } from '@cengia/core/photos';
import { createStore } from 'zustand';

import type { CallApi } from '@/src/lib/api/client';

/** Long enough for 750 kB at 20 kbit/s. */
const UPLOAD_TIMEOUT_MS = 5 * 60_000;

/** The photo that is on its way, and the share of it that has left the phone. */
export const currentUpload = createStore<{ photoId: string; share: number } | null>(() => null);

type Fields = Pick<Photo, 'id' | 'routeId' | 'checkInId' | 'importId'> & { keptPrivate?: boolean };

export async function uploadPhoto(
  call: CallApi,
  { id, routeId, checkInId, importId, keptPrivate }: Fields,
  file: Blob,
): Promise<Photo> {
  const form = new FormData();
  form.append('id', id);
  form.append('routeId', routeId);
  if (checkInId !== null) form.append('checkInId', checkInId);
  if (importId) form.append('importId', importId);
  if (keptPrivate) form.append('keptPrivate', 'true');
  form.append('file', file);

  currentUpload.setState({ photoId: id, share: 0 });

  try {
    return await call(
      photoApi.upload,
      {},
      {
        data: form,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          currentUpload.setState({ photoId: id, share: progress }),
      },
    );
  } finally {
    currentUpload.setState(null);
  }
}
