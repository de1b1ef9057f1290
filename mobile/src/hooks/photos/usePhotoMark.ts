import { useStore } from 'zustand';

import { useUnsentState } from '@/src/hooks/sync/useUnsent';
import { currentUpload } from '@/src/lib/photos/upload';

import type { ShownPhoto } from './usePhotos';

export type Mark =
  'featured' | 'waiting' | 'sending' | 'refused' | 'pending' | 'failed' | 'hidden' | 'private';

/** What there is to say of a photo, if anything: its honour, or why others cannot see it. */
export function usePhotoMark({ id, status, mediaId, featured }: ShownPhoto): Mark | null {
  const sending = useStore(currentUpload, (upload) => upload?.photoId === id);
  const unsent = useUnsentState(`photo:${id}`);

  if (status === 'visible') return featured ? 'featured' : null;
  if (mediaId !== '') return status;
  if (sending) return 'sending';
  if (unsent === 'failed') return 'refused';

  return unsent ?? 'pending';
}
