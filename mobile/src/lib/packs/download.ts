import { parkingOf, type Route } from '@cengia/core/routes';
import { readGpx } from '@cengia/core/tracks';

import type { CallApi } from '@/src/lib/api/client';
import { boundsAround } from '@/src/lib/map/framing';
import type { Bounds } from '@/src/lib/services/map';
import type { MapPacks, Transfer } from '@/src/lib/services/mapPacks';
import { downloadTrackText } from '@/src/lib/tracks/trackText';

import { type Collection, fetchCollection } from './collections';
import { editionOf } from './inventory';
import type { PackStore } from './store';
import type { Part } from './tables';

/** Room for the approach and the way down: in the Alps, over 2 km on every side. */
const MAP_MARGIN_DEGREES = 0.03;

export interface Sources {
  /** Asks as a guest, so that nothing saved depends on who was signed in. */
  callAsGuest: CallApi;
  mapPacks: MapPacks;
  store: PackStore;
}

/** The map was refused or broke off. Mapbox says why only in English, and in no fixed words. */
export class MapFailure extends Error {}

async function areaOf(store: PackStore, route: Route): Promise<Bounds> {
  const track = await store.readPart(route.id, 'track');
  const line = track ? readGpx(track.content).segments.flat() : [];
  const parking = parkingOf(route) ?? route;

  const [west, south, east, north] = boundsAround([route, parking, ...line], 0);
  const margin = MAP_MARGIN_DEGREES;

  return [west - margin, south - margin, east + margin, north + margin];
}

function keep(
  { store }: Sources,
  { route, part }: { route: Route; part: Part },
  content: string,
  bytes = new TextEncoder().encode(content).length,
): Promise<void> {
  const edition = editionOf(route, part);
  const savedAt = new Date().toISOString();

  return store.putPart({ routeId: route.id, part, edition, bytes, savedAt, content });
}

async function saveCollection(sources: Sources, route: Route, part: Collection): Promise<void> {
  const reply = await fetchCollection(sources.callAsGuest, part, route.id);

  await keep(sources, { route, part }, JSON.stringify(reply));
}

async function saveTrack(sources: Sources, route: Route): Promise<void> {
  const text = await downloadTrackText(sources.callAsGuest, route);
  // This throws for a hut Wi-Fi's login page, which must not be kept as a track.
  readGpx(text);

  await keep(sources, { route, part: 'track' }, text);
}

async function saveMap(sources: Sources, route: Route, transfer: Transfer): Promise<void> {
  const area = await areaOf(sources.store, route);
  const bytes = await sources.mapPacks.save(route.id, area, transfer).catch((cause: unknown) => {
    throw new MapFailure('The map could not be saved', { cause });
  });

  await keep(sources, { route, part: 'map' }, '', bytes);
}

/** Fetches one part of a route, and stores it once it is whole. */
export function savePart(
  sources: Sources,
  { route, part }: { route: Route; part: Part },
  transfer: Transfer,
): Promise<void> {
  if (part === 'map') return saveMap(sources, route, transfer);

  const callAsGuest: CallApi = (endpoint, input) =>
    sources.callAsGuest(endpoint, input, { signal: transfer.signal });
  const stoppable = { ...sources, callAsGuest };

  return part === 'track' ? saveTrack(stoppable, route) : saveCollection(stoppable, route, part);
}
