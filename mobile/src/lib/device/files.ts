import { Directory, File, Paths } from 'expo-file-system';

import type { Files, Folder } from '@/src/lib/services/files';

/** The folder in the cache for files that go to the share sheet. */
export const SHARED_FOLDER = 'shared';

/** Where expo-image-picker and expo-image-manipulator put their results, on both platforms. */
const PICKED_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function folder(folderName: string): Folder {
  const directory = new Directory(Paths.document, folderName);

  return {
    async keep(sourceUri, name) {
      directory.create({ idempotent: true });
      await new File(sourceUri).move(new File(directory, name));
    },
    async names() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    async uriOf(name) {
      const file = new File(directory, name);

      return file.exists ? file.uri : null;
    },
    async bytesOf(name) {
      const file = new File(directory, name);

      return file.exists ? await file.bytes() : null;
    },
    async formPartOf(name, type) {
      const file = new File(directory, name);

      // React Native's FormData takes this in place of a blob, and reads the file natively.
      return file.exists ? ({ uri: file.uri, name, type } as unknown as Blob) : null;
    },
    async remove(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
    async erase() {
      if (directory.exists) directory.delete();
    },
  };
}

async function clearCache(): Promise<void> {
  for (const name of [SHARED_FOLDER, ...PICKED_FOLDERS]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const files: Files = { folder, clearCache };
