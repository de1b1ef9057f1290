import type { Route } from '@cengia/core/routes';

import type { Stock } from './shelf';
import { type Part, type PartLabel, PARTS } from './tables';

export interface Holding {
  route: Route;
  part: Part;
  /** An outdated part can be used, and will be fetched again. */
  state: 'saved' | 'outdated' | 'missing';
  label?: PartLabel;
}

/** The facts of a route that a part depends on. When they change, it is fetched again. */
export function editionOf(route: Route, part: Part): string {
  const { gpxUrl, lat, lng, parkingLat, parkingLng } = route;
  if (part === 'map') return [gpxUrl, lat, lng, parkingLat, parkingLng].join();

  return part === 'track' ? String(gpxUrl) : '';
}

/** Each part that the route can have, and whether it is on the phone. */
export function holdingsOf(route: Route, parts: Stock['parts'], withMap: boolean): Holding[] {
  const exists = { track: route.gpxUrl !== null, conditions: true, tips: true, map: withMap };

  return PARTS.filter((part) => exists[part]).map((part) => {
    const label = parts.get(route.id)?.find((saved) => saved.part === part);
    if (!label) return { route, part, state: 'missing' };

    const isCurrent = label.edition === editionOf(route, part);

    return { route, part, label, state: isCurrent ? 'saved' : 'outdated' };
  });
}

export function bytesOf(holdings: Holding[]): number {
  return holdings.reduce((sum, { label }) => sum + (label?.bytes ?? 0), 0);
}

/** A pack is as old as its oldest tips or conditions. Tracks and maps do not age. */
export function savedAtOf(holdings: Holding[]): string | undefined {
  return holdings
    .filter(({ part }) => part === 'tips' || part === 'conditions')
    .flatMap(({ label }) => label?.savedAt ?? [])
    .sort()[0];
}
