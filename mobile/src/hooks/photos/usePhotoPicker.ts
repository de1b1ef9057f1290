import type { Size } from '@cengia/core/photos';
import { openSettings } from 'expo-linking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { convertPhoto, pickFromLibrary } from '@/src/lib/device/photoLibrary';
import { photoFileName } from '@/src/lib/photos/fileName';
import { lastPick } from '@/src/lib/photos/lastPick';
import type { OwnStore } from '@/src/lib/sync/store';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

/** A photo whose file is in the member's folder, ready to be queued. */
export interface PickedPhoto extends Size {
  id: string;
}

interface Options {
  /** The address that shows this picker again, should the app be ended meanwhile. */
  screen: string;
  onPicked: (photos: PickedPhoto[]) => unknown;
}

interface PhotoPicker {
  /** Takes up to `limit` photos. It tells the member of any that it could not take. */
  pick: (limit: number) => Promise<void>;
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

export function usePhotoPicker({ screen, onPicked }: Options): PhotoPicker {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const [last, setLast] = usePreference(lastPick);
  const [preparing, setPreparing] = useState(false);

  async function explainDenial(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('photos.denied'),
      message: t('photos.deniedMessage'),
      confirmLabel: t('photos.openSettings'),
    });

    if (confirmed) await openSettings();
  }

  async function take(chosen: string[], limit: number): Promise<void> {
    if (!session.account) return;

    // The file chooser of an older Android keeps to no limit.
    const uris = chosen.slice(0, limit);
    if (chosen.length > limit) showToast(t('photos.tooMany', { count: limit }), 'error');

    setPreparing(true);
    const kept = await keepAll(session.account.store, uris);
    setPreparing(false);

    const count = uris.length - kept.length;
    if (count > 0) showToast(t('photos.unusable', { count }), 'error');
    if (kept.length > 0) await onPicked(kept);
  }

  async function pick(limit: number): Promise<void> {
    void setLast({ screen, limit });
    const chosen = await pickFromLibrary(limit);

    if (chosen === 'denied') await explainDenial();
    else if (chosen === 'failed') showToast(t('photos.notOpened'), 'error');
    else await take(chosen, limit);
  }

  const takeStranded = useEffectEvent(() => {
    if (last?.screen !== screen) return;

    const { stranded, limit } = last;
    if (stranded) void setLast(null).then(() => take(stranded, limit));
  });

  useEffect(() => void takeStranded(), [last, screen]);

  return { pick, preparing };
}
