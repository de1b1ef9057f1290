import { exportedPhotoFormat, type Format } from '@cengia/core/importing';
import { copyId, markOf } from '@cengia/core/imports';

import { photoFileName } from '@/src/lib/photos/fileName';
import type { OwnStore } from '@/src/lib/sync/store';

/**
 * The photos of an export, which wait in the member's folder while it is reviewed: the picked file
 * is gone by then, and too large for memory. Any that a killed app leaves go at its next launch.
 */
export class PhotoCopies {
  /** Each one's new id, by its old one. */
  readonly ids = new Map<string, string>();
  readonly format: Format = exportedPhotoFormat((id, bytes) => this.keep(id, bytes));

  private heldMarks: Promise<Set<string>> | undefined;

  constructor(private readonly store: OwnStore) {}

  /** Removes the files of all that were not saved. */
  async drop(): Promise<void> {
    if (this.ids.size === 0) return;

    const copies = [...this.ids.values()];
    // The account may have closed meanwhile. Its folder is then erased, or tidied when it opens.
    const saved = await this.store.read((draft) => draft.some('photo', copies)).catch(() => null);
    if (!saved) return;

    const savedIds = new Set(saved.map(({ id }) => id));

    for (const id of copies) {
      if (!savedIds.has(id)) await this.store.folder.remove(photoFileName(id));
    }
  }

  private async keep(original: string, bytes: Uint8Array): Promise<void> {
    this.heldMarks ??= this.store
      .read((draft) => draft.all('photo'))
      .then((held) => new Set(held.map(({ id }) => markOf(id))));

    const isHeld = (await this.heldMarks).has(markOf(original));
    if (isHeld || this.ids.has(original)) return;

    const id = copyId(original, this.store.newId());
    await this.store.folder.write(photoFileName(id), bytes);
    this.ids.set(original, id);
  }
}
