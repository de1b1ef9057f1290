import type { MapPacks } from '@cengia/mobile/src/lib/services/mapPacks';

export const mapPacks: MapPacks = { remove: () => Promise.resolve() };
