import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareSheet } from '@/src/lib/services/share';

import { SHARED_FOLDER } from './files';

export const share: ShareSheet = {
  async link({ title, url }) {
    // Android's sheet ignores `url`.
    const message = Platform.OS === 'android' ? `${title}\n${url}` : title;

    await Share.share({ title, message, url });
  },

  async text(message) {
    await Share.share({ message });
  },

  async file({ name, text, mimeType, uti }) {
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);

    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },
};
