import type { Files, Folder } from '@cengia/mobile/src/lib/services/files';

// Cache Storage keeps blobs under names, and outlives a reload as a phone's folder does.
function folder(folderName: string): Folder {
  const open = (): Promise<Cache> => caches.open(folderName);

  return {
    async keep(sourceUri, name) {
      const blob = await (await fetch(sourceUri)).blob();
      await (await open()).put(`/${name}`, new Response(blob));
    },
    async uriOf(name) {
      const stored = await (await open()).match(`/${name}`);

      return stored ? URL.createObjectURL(await stored.blob()) : null;
    },
    async remove(name) {
      await (await open()).delete(`/${name}`);
    },
    async erase() {
      await caches.delete(folderName);
    },
  };
}

export const files: Files = { folder };
