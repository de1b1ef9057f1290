import type { PickedFile } from '@cengia/core/importing';
import type { Files, Folder } from '@cengia/mobile/src/lib/services/files';
import { getDocumentAsync } from 'expo-document-picker';

// Cache Storage keeps blobs under names, and outlives a reload as a phone's folder does.
function folder(folderName: string): Folder {
  const open = (): Promise<Cache> => caches.open(folderName);

  async function read(name: string): Promise<Blob | undefined> {
    return (await caches.match(`/${name}`, { cacheName: folderName }))?.blob();
  }

  return {
    async keep(sourceUri, name) {
      const blob = await (await fetch(sourceUri)).blob();
      await (await open()).put(`/${name}`, new Response(blob));
    },
    async write(name, bytes) {
      await (await open()).put(`/${name}`, new Response(new Uint8Array(bytes)));
    },
    async names() {
      const stored = await (await open()).keys();

      return stored.map(({ url }) => new URL(url).pathname.slice(1));
    },
    async uriOf(name) {
      const blob = await read(name);

      return blob ? URL.createObjectURL(blob) : null;
    },
    async bytesOf(name) {
      const blob = await read(name);

      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    async formPartOf(name, type) {
      const blob = await read(name);

      return blob ? new File([blob], name, { type }) : null;
    },
    async remove(name) {
      await (await open()).delete(`/${name}`);
    },
    async erase() {
      await caches.delete(folderName);
    },
  };
}

function pickedFileOf(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    slice: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}

export const files: Files = {
  folder,
  async withPicked({ multiple }, read) {
    const { output } = await getDocumentAsync({ multiple, base64: false });

    return output ? read(Array.from(output, pickedFileOf)) : null;
  },
  // A browser keeps no copy of a download, or of a picked photo.
  clearCache: () => Promise.resolve(),
};
