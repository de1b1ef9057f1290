import type { MapPacks } from '../../../mobile/src/lib/services/mapPacks';

export function fakeMapPacks(): MapPacks {
  return { remove: async () => undefined };
}
