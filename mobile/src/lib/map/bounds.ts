import type { Spot } from '@cengia/core/distance';

import type { Bounds, MapViewProps } from '@/src/lib/services/map';

import { paddingFor } from './framing';

/** On each side, this share of the routes may lie outside the opening view. */
const OUTLYING = 0.05;

export function liesWithin([west, south, east, north]: Bounds, { lat, lng }: Spot): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

/** The box of nearly all the spots. A few on islands would fill half of the view with sea. */
export function boundsOfMost(spots: readonly Spot[]): Bounds {
  function span(degrees: number[]): [number, number] {
    const inOrder = Float64Array.from(degrees).sort();
    const outlying = Math.floor(inOrder.length * OUTLYING);

    return [inOrder[outlying] ?? 0, inOrder[inOrder.length - 1 - outlying] ?? 0];
  }

  const [west, east] = span(spots.map(({ lng }) => lng));
  const [south, north] = span(spots.map(({ lat }) => lat));

  return [west, south, east, north];
}

/** On a Mercator map, degrees of latitude grow towards the poles. */
function latitudeBetween(south: number, north: number, share: number): number {
  const [low = 0, high = 0] = [south, north].map((lat) =>
    Math.asinh(Math.tan((lat * Math.PI) / 180)),
  );

  return (Math.atan(Math.sinh(low + (high - low) * share)) * 180) / Math.PI;
}

/** The bounds that bring this view back, once a map has put its padding around them. */
export function boundsToReopen(
  [west, south, east, north]: Bounds,
  { width, height }: { width: number; height: number },
  covered: MapViewProps['covered'],
): Bounds | null {
  const { top, right, bottom, left } = paddingFor(covered);
  if (left + right >= width || top + bottom >= height) return null;

  return [
    west + ((east - west) * left) / width,
    latitudeBetween(south, north, bottom / height),
    east - ((east - west) * right) / width,
    latitudeBetween(south, north, 1 - top / height),
  ];
}
