import type { Size } from '@cengia/core/photos';
import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { convertPhoto, pickFromLibrary } from '@/src/lib/device/photoLibrary';
import { photoFileName } from '@/src/lib/photos/fileName';
import type { OwnStore } from '@/src/lib/sync/store';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

/** A photo whose file is in the member's folder, ready to be queued. */
export interface PickedPhoto extends Size {
  id: string;
}

interface PhotoPicker {
  /** Gives up to `limit` photos. It tells the member of any that it could not take. */
  pick: (limit: number) => Promise<PickedPhoto[]>;
  preparing: boolean;
}

/** One at a time, since each is tens of megabytes while it is decoded. */
async function keepAll(store: OwnStore, uris: string[]): Promise<PickedPhoto[]> {
  const kept: PickedPhoto[] = [];

  for (const source of uris) {
    try {
      const id = store.newId();
      const { uri, width, height } = await convertPhoto(source);

      await store.folder.keep(uri, photoFileName(id));
      kept.push({ id, width, height });
    } catch (error) {
      console.warn(error);
    }
  }

  return kept;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [preparing, setPreparing] = useState(false);

  async function explainDenial(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('photos.denied'),
      message: t('photos.deniedMessage'),
      confirmLabel: t('photos.openSettings'),
    });

    if (confirmed) await openSettings();
  }

  async function pick(limit: number): Promise<PickedPhoto[]> {
    const chosen = await pickFromLibrary(limit);

    if (chosen === 'denied') await explainDenial();
    if (chosen === 'failed') showToast(t('photos.notOpened'), 'error');
    if (!Array.isArray(chosen) || !session.account) return [];

    // The file chooser of an older Android keeps to no limit.
    const uris = chosen.slice(0, limit);
    if (chosen.length > limit) showToast(t('photos.tooMany', { count: limit }), 'error');

    setPreparing(true);
    const kept = await keepAll(session.account.store, uris);
    setPreparing(false);

    const count = uris.length - kept.length;
    if (count > 0) showToast(t('photos.unusable', { count }), 'error');

    return kept;
  }

  return { pick, preparing };
}
