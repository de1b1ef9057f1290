import type { Files } from '../../mobile/src/lib/services/files';

export function memoryFiles(): Files {
  const folders = new Map<string, Map<string, string>>();

  return {
    folder(folderName) {
      const uris = folders.get(folderName) ?? new Map<string, string>();
      folders.set(folderName, uris);

      return {
        keep: async (sourceUri, name) => void uris.set(name, sourceUri),
        uriOf: async (name) => uris.get(name) ?? null,
        remove: async (name) => void uris.delete(name),
        erase: async () => uris.clear(),
      };
    },
  };
}
