import type { Spot } from '@cengia/core/distance';

import type { Bounds, MapViewProps } from '@/src/lib/services/map';

/** With the margin around them, these show the whole country. */
export const ITALY: Bounds = [7.7, 38.1, 16.15, 47.1];

export const ZOOM_LIMITS = { min: 3, max: 17 };
export const GLIDE_MS = 500;

/** A tapped marker goes this far above the middle, where its card leaves it free on a small phone. */
export const CHOSEN_LIFT = 100;

/** Room for a marker that stands on the edge of the bounds. */
const MARGIN = 40;

/** What more it takes to clear the buttons that float over a map with controls. */
const BUTTONS = { right: 40, bottom: 64 };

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
  covered: MapViewProps['covered'],
): Record<'top' | 'right' | 'bottom' | 'left', number> {
  if (!covered) return { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

  return {
    top: covered.top + MARGIN,
    right: BUTTONS.right + MARGIN,
    bottom: Math.max(covered.bottom, BUTTONS.bottom) + MARGIN,
    left: MARGIN,
  };
}
