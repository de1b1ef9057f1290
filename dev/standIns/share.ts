import type { ShareSheet } from '@cengia/mobile/src/lib/services/share';
import { showToast } from '@cengia/mobile/src/store/toasts';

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

  async file({ name, text, mimeType }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    anchor.download = name;
    anchor.click();
  },
};
