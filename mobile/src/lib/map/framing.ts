import type { Spot } from '@cengia/core/search';

import type { Bounds, MapViewProps } from '../services/map';

/** With the margin around them, these show the whole country. */
export const ITALY: Bounds = [7.7, 36.6, 17.4, 47.1];

export const ZOOM_LIMITS = { min: 3, max: 17 };
export const GLIDE_MS = 500;

/** Room for a marker that stands on the edge of the bounds. */
const MARGIN = 40;

/** The box that holds the spots, and reaches at least so many degrees from its middle. */
export function boundsAround(spots: readonly Spot[], leastReach: number): Bounds {
  function span(degrees: number[]): [number, number] {
    const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
    const middle = (low + high) / 2;

    return [Math.min(low, middle - leastReach), Math.max(high, middle + leastReach)];
  }

  const [west, east] = span(spots.map(({ lng }) => lng));
  const [south, north] = span(spots.map(({ lat }) => lat));

  return [west, south, east, north];
}

export function paddingFor(
  covered: MapViewProps['covered'] = { top: 0, bottom: 0 },
): Record<'top' | 'right' | 'bottom' | 'left', number> {
  return {
    top: covered.top + MARGIN,
    right: MARGIN,
    bottom: covered.bottom + MARGIN,
    left: MARGIN,
  };
}
