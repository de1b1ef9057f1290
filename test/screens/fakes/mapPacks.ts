import type { Bounds } from '../../../mobile/src/lib/services/map';
import type { MapPacks } from '../../../mobile/src/lib/services/mapPacks';

const AREA_BYTES = 2_000_000;

export function fakeMapPacks(): MapPacks & { areas: Map<string, Bounds> } {
  const areas = new Map<string, Bounds>();

  return {
    areas,
    available: true,
    async save(name, bounds) {
      areas.set(name, bounds);

      return AREA_BYTES;
    },
    remove: async (name) => void areas.delete(name),
  };
}
