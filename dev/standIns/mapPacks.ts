import type { MapPacks } from '@cengia/mobile/src/lib/services/mapPacks';

import { BASEMAP_SOURCES } from './mapBasemap';

const FILES = Object.values(BASEMAP_SOURCES).flatMap((source) => {
  if (source.type === 'image') return source.url;

  return source.type === 'geojson' && typeof source.data === 'string' ? source.data : [];
});

/**
 * The preview has one small basemap for all of the Alps. Saving brings that into the browser's
 * cache, so an area takes no room of its own, and there is nothing to remove.
 */
export const mapPacks: MapPacks = {
  available: true,

  async save(_name, _bounds, { signal, onProgress }) {
    await import('./mapDrawing');

    for (const [index, file] of FILES.entries()) {
      const response = await fetch(file, { signal });
      await response.blob();
      onProgress((index + 1) / FILES.length);
    }

    return 0;
  },

  remove: () => Promise.resolve(),
};
