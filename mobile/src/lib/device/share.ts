import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileLabel, ShareSheet } from '@/src/lib/services/share';

import { SHARED_FOLDER } from './files';

async function offer(
  { name, mimeType, uti }: FileLabel,
  fill: (file: File) => Promise<void>,
): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });

  try {
    await fill(file);
  } catch (error) {
    file.delete();
    throw error;
  }

  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
}

export const share: ShareSheet = {
  async link({ title, url }) {
    // Android's sheet ignores `url`.
    const message = Platform.OS === 'android' ? `${title}\n${url}` : title;

    await Share.share({ title, message, url });
  },

  async text(message) {
    await Share.share({ message });
  },

  file: ({ text, ...label }) => offer(label, async (file) => file.write(text)),

  stream: (label, fill) =>
    offer(label, (file) => {
      const handle = file.open();

      return fill((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
    }),
};
