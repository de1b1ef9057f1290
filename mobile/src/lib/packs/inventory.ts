import type { Route } from '@cengia/core/routes';

import type { Summary } from './store';
import { type Part, type PartInfo, PARTS } from './tables';

export interface PartStatus {
  route: Route;
  part: Part;
  /** An outdated part can be used, and will be fetched again. */
  state: 'saved' | 'outdated' | 'missing';
  info?: PartInfo;
}

/** The facts of a route that a part depends on. When they change, it is fetched again. */
export function editionOf(route: Route, part: Part): string {
  const { gpxUrl, lat, lng, parkingLat, parkingLng } = route;
  if (part === 'map') return [gpxUrl, lat, lng, parkingLat, parkingLng].join();

  return part === 'track' ? String(gpxUrl) : '';
}

/** Each part that the route can have, and whether it is on the phone. */
export function partStatusesOf(
  route: Route,
  parts: Summary['parts'],
  withMap: boolean,
): PartStatus[] {
  const exists = { track: route.gpxUrl !== null, conditions: true, tips: true, map: withMap };

  return PARTS.filter((part) => exists[part]).map((part) => {
    const info = parts.get(route.id)?.find((saved) => saved.part === part);
    if (!info) return { route, part, state: 'missing' };

    const isCurrent = info.edition === editionOf(route, part);

    return { route, part, info, state: isCurrent ? 'saved' : 'outdated' };
  });
}

export function bytesOf(partStatuses: PartStatus[]): number {
  return partStatuses.reduce((sum, { info }) => sum + (info?.bytes ?? 0), 0);
}

/** A pack is as old as its oldest tips or conditions. Tracks and maps do not age. */
export function savedAtOf(partStatuses: PartStatus[]): string | undefined {
  return partStatuses
    .filter(({ part }) => part === 'tips' || part === 'conditions')
    .flatMap(({ info }) => info?.savedAt ?? [])
    .sort()[0];
}
