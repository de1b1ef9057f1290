import { offlineManager } from '@rnmapbox/maps';

import type { MapPacks } from '@/src/lib/services/mapPacks';

import { downloadRegion } from './mapboxRegion';
import { MAPBOX_STYLES } from './mapboxView';

/** A phone can turn dark on the way down, so every area is kept in both styles. */
const STYLES = Object.entries(MAPBOX_STYLES);

/** The library can go on listing a region that it has deleted, and then refuses to delete it. */
function unlessDeleted(error: Error): void {
  if (!error.message.includes('already been deleted')) throw error;
}

export function createMapPacks(token: string | undefined): MapPacks {
  return {
    available: Boolean(token),

    async save(name, bounds, { signal, onProgress }) {
      let bytes = 0;

      for (const [index, [theme, styleURL]] of STYLES.entries()) {
        bytes += await downloadRegion(
          { name: `${name}/${theme}`, styleURL, bounds },
          { signal, onProgress: (share) => onProgress((index + share) / STYLES.length) },
        );
      }

      return bytes;
    },

    async remove(name) {
      for (const [theme] of STYLES) {
        await offlineManager.deletePack(`${name}/${theme}`).catch(unlessDeleted);
      }
    },
  };
}
