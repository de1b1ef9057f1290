import type { PickedFile } from '@cengia/core/importing';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files, Folder } from '@/src/lib/services/files';

/** The folder in the cache for files that go to the share sheet. */
export const SHARED_FOLDER = 'shared';

/** Where expo-image-picker and expo-image-manipulator put their results, on both platforms. */
const PICKED_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const PICKED_FILES_FOLDER = 'DocumentPicker';

function folder(folderName: string): Folder {
  const directory = new Directory(Paths.document, folderName);

  return {
    async keep(sourceUri, name) {
      directory.create({ idempotent: true });
      await new File(sourceUri).move(new File(directory, name));
    },
    async write(name, bytes) {
      directory.create({ idempotent: true });
      new File(directory, name).write(bytes);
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

function removeFromCache(folderName: string): void {
  const directory = new Directory(Paths.cache, folderName);
  if (directory.exists) directory.delete();
}

function pickedFileOf({ uri, name }: DocumentPickerAsset): PickedFile {
  const file = new File(uri);

  return {
    name,
    size: file.size,
    // The file's own `slice` reads all of it first.
    async slice(start, end) {
      const handle = file.open(FileMode.ReadOnly);

      try {
        handle.offset = start;

        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

export const files: Files = {
  folder,
  async withPicked({ multiple }, read) {
    try {
      // Any type is offered: phones seldom know those of recordings, and would grey them out.
      const { assets } = await getDocumentAsync({ multiple });

      return assets && (await read(assets.map(pickedFileOf)));
    } finally {
      removeFromCache(PICKED_FILES_FOLDER);
    }
  },
  clearCache: async () =>
    [SHARED_FOLDER, PICKED_FILES_FOLDER, ...PICKED_FOLDERS].forEach(removeFromCache),
};
