import type { Files } from '../../mobile/src/lib/services/files';

/** A file is its address. Keep a base64 `data:` address for one whose bytes matter. */
export function memoryFiles(): Files {
  const folders = new Map<string, Map<string, string>>();

  return {
    withPicked: async () => null,
    clearCache: async () => undefined,
    folder(folderName) {
      const uris = folders.get(folderName) ?? new Map<string, string>();
      folders.set(folderName, uris);

      async function bytesOf(name: string): Promise<Buffer<ArrayBuffer> | null> {
        const uri = uris.get(name);

        return uri === undefined ? null : Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64');
      }

      return {
        keep: async (sourceUri, name) => void uris.set(name, sourceUri),
        async write(name, bytes) {
          uris.set(name, `data:;base64,${Buffer.from(bytes).toString('base64')}`);
        },
        names: async () => [...uris.keys()],
        uriOf: async (name) => uris.get(name) ?? null,
        bytesOf,
        async formPartOf(name, type) {
          const bytes = await bytesOf(name);

          return bytes && new Blob([bytes], { type });
        },
        remove: async (name) => void uris.delete(name),
        erase: async () => uris.clear(),
      };
    },
  };
}
