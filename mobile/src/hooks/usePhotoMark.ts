import { useStore } from 'zustand';

import { currentUpload } from '../lib/photos/upload';
import { kindOf } from '../lib/sync/kinds';
import type { ShownPhoto } from './usePhotos';
import { useUnsent } from './useUnsent';

export type Mark = 'featured' | 'waiting' | 'sending' | 'refused' | 'pending' | 'failed' | 'hidden';

/** What there is to say of a photo, if anything: its honour, or why others cannot see it. */
export function usePhotoMark({ id, status, mediaId, featured }: ShownPhoto): Mark | null {
  const sending = useStore(currentUpload, (upload) => upload?.photoId === id);
  const unsent = useUnsent();

  if (status === 'visible') return featured ? 'featured' : null;
  if (mediaId !== '') return status;
  if (sending) return 'sending';

  const upload = unsent?.find((write) => kindOf(write).target(write.payload) === `photo:${id}`);
  if (!upload) return 'pending';

  return upload.state === 'failed' ? 'refused' : 'waiting';
}
