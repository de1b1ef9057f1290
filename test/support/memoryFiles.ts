import type { Files } from '../../mobile/src/lib/services/files';

/** A file is its address. Keep a base64 `data:` address for one whose bytes matter. */
export function memoryFiles(): Files {
  const folders = new Map<string, Map<string, string>>();

  return {
    clearCache: async () => undefined,
    folder(folderName) {
      const uris = folders.get(folderName) ?? new Map<string, string>();
      folders.set(folderName, uris);

      return {
        keep: async (sourceUri, name) => void uris.set(name, sourceUri),
        names: async () => [...uris.keys()],
        uriOf: async (name) => uris.get(name) ?? null,
        async formPartOf(name, type) {
          const uri = uris.get(name);
          if (uri === undefined) return null;

          return new Blob([Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')], { type });
        },
        remove: async (name) => void uris.delete(name),
        erase: async () => uris.clear(),
      };
    },
  };
}
