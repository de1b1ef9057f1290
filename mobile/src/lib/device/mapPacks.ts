import { offlineManager } from '@rnmapbox/maps';

import type { MapPacks } from '../services/mapPacks';

export function createMapPacks(_token: string | undefined): MapPacks {
  return { remove: (name) => offlineManager.deletePack(name) };
}
