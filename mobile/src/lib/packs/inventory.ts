import type { Route } from '@cengia/core/routes';

import {
  ANYONE,
  type OwnedPack,
  type Pack,
  type PartInfo,
  type PartName,
  ROUTE_PARTS,
  type RoutePart,
} from './tables';

export interface Summary {
  packs: OwnedPack[];
  /** By route or shared list. The contents stay in the database until a screen asks for them. */
  parts: ReadonlyMap<string, PartInfo[]>;
}

export interface PartStatus {
  route: Route;
  part: RoutePart;
  /** What the part is wanted for. When that changes, it is fetched again. */
  edition: string;
  /** An outdated part can be used meanwhile. */
  state: 'saved' | 'outdated' | 'missing';
  info?: PartInfo;
}

/** A member's packs, with those that were saved as a guest. */
export function packsSeenBy(packs: OwnedPack[], memberId: string | undefined): OwnedPack[] {
  return packs.filter(({ ownerId }) => ownerId === ANYONE || ownerId === memberId);
}

export function holds(pack: Pack, { subjectId, part }: PartName): boolean {
  if (part === 'sharedList') return pack.source === part && pack.id === subjectId;

  return pack.routeIds.includes(subjectId);
}

/** The route's record tells when any of these has changed, so nothing else need be asked. */
export function editionOf(route: Route | undefined, part: Exclude<RoutePart, 'map'>): string {
  return (part === 'track' ? route?.gpxUrl : route?.editions?.[part]) ?? '';
}

/** Each part that the route can have, and whether it is on the phone. */
export function partStatusesOf(
  route: Route,
  parts: Summary['parts'],
  withMap: boolean,
): PartStatus[] {
  const { id, gpxUrl, lat, lng, parkingLat, parkingLng } = route;
  const infoOf = (part: RoutePart): PartInfo | undefined =>
    parts.get(id)?.find((saved) => saved.part === part);

  const exists = { track: gpxUrl !== null, conditions: true, tips: true, map: withMap };
  // A map covers the track that the phone has, which may not be the newest.
  const mapEdition = [infoOf('track')?.edition, lat, lng, parkingLat, parkingLng].join();

  return ROUTE_PARTS.filter((part) => exists[part]).map((part) => {
    const edition = part === 'map' ? mapEdition : editionOf(route, part);
    const info = infoOf(part);
    if (!info) return { route, part, edition, state: 'missing' };

    return { route, part, edition, info, state: info.edition === edition ? 'saved' : 'outdated' };
  });
}

export function bytesOf(partStatuses: PartStatus[]): number {
  return partStatuses.reduce((sum, { info }) => sum + (info?.bytes ?? 0), 0);
}

/** When all of these last agreed with the server, given when the catalogue did. Maps do not age. */
export function checkedAtOf(
  partStatuses: PartStatus[],
  syncedAt: string | null,
): string | undefined {
  const outdated = partStatuses.filter(({ part, state }) => part !== 'map' && state === 'outdated');

  return [syncedAt, ...outdated.map(({ info }) => info?.savedAt)]
    .flatMap((at) => at ?? [])
    .sort()[0];
}
