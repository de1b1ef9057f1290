import type { FileLabel, ShareSheet } from '@cengia/mobile/src/lib/services/share';
import { showToast } from '@cengia/mobile/src/store/toasts';

function download({ name, mimeType }: FileLabel, parts: BlobPart[]): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  anchor.download = name;
  anchor.click();
}

/** A link or a text goes to the clipboard, and a file to the downloads. */
export const share: ShareSheet = {
  async link({ url }) {
    await navigator.clipboard.writeText(url);
    showToast(`Copied ${url}`);
  },

  async text(text) {
    await navigator.clipboard.writeText(text);
    showToast('Copied as text');
  },

  file: async ({ text, ...label }) => download(label, [text]),

  async stream(label, fill) {
    const parts: BlobPart[] = [];
    await fill((bytes) => parts.push(new Blob([bytes.slice()])));

    download(label, parts);
  },
};
