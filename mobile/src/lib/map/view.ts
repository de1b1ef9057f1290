import type { Spot } from '@cengia/core/distance';

import type { Bounds } from '@/src/lib/services/map';

import { boundsAround, ITALY, paddingFor, ZOOM_LIMITS } from './framing';

/** The world's width in points at zoom 0, as Mapbox has it. Paper and tiles must agree. */
const WORLD = 512;
const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;

/** A lone spot is shown with the summits around it, and a short route with some ground. */
const FITTED_ZOOM = { lone: 12.5, closest: 15.5 };

const SCALE_BAR_MAX = 84;

/** Beyond the margin that every edge has. */
const ROOM_FOR_BUTTONS = 28;

export interface Size {
  width: number;
  height: number;
}

/** In points from the top left. */
export interface Point {
  x: number;
  y: number;
}

/** What a map of some size shows, in Web Mercator with north up. */
export interface View extends Size {
  centre: Spot;
  zoom: number;
}

/** From 0 to 1 across the world. */
function mercator({ lat, lng }: Spot): Point {
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI) };
}

function unmercator({ x, y }: Point): Spot {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lng: (x - 0.5) * 360 };
}

function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function projection({ centre, zoom, width, height }: View): (spot: Spot) => Point {
  const middle = mercator(centre);
  const scale = WORLD * 2 ** zoom;

  return (spot) => {
    const { x, y } = mercator(spot);

    return { x: (x - middle.x) * scale + width / 2, y: (y - middle.y) * scale + height / 2 };
  };
}

export function spotAt({ centre, zoom, width, height }: View, { x, y }: Point): Spot {
  const middle = mercator(centre);
  const scale = WORLD * 2 ** zoom;

  return unmercator({
    x: clamp(middle.x + (x - width / 2) / scale, 0, 1),
    y: clamp(middle.y + (y - height / 2) / scale, 0, 1),
  });
}

/** The closest view that holds the spots, with room for their pins. */
export function viewOf(spots: readonly Spot[], size: Size): View {
  const [west, south, east, north] = spots.length > 0 ? boundsAround(spots, 0) : ITALY;
  const from = mercator({ lat: north, lng: west });
  const to = mercator({ lat: south, lng: east });
  const { top, right, bottom, left } = paddingFor(undefined);

  const scale = Math.min(
    Math.max(size.width - left - right, 1) / (to.x - from.x),
    Math.max(size.height - top - bottom, 1) / (to.y - from.y),
  );

  return {
    ...size,
    centre: unmercator({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    zoom: Number.isFinite(scale)
      ? clamp(Math.log2(scale / WORLD), ZOOM_LIMITS.min, FITTED_ZOOM.closest)
      : FITTED_ZOOM.lone,
  };
}

/** As `viewOf`, and no spot lies under the buttons that float along the right edge. */
export function viewBesideButtons(spots: readonly Spot[], size: Size): View {
  const narrower = viewOf(spots, { ...size, width: size.width - ROOM_FOR_BUTTONS });

  return dragged({ ...narrower, ...size }, { x: -ROOM_FOR_BUTTONS / 2, y: 0 });
}

/** The bounds for which a map of tiles, with its own margin, shows exactly this view. */
export function boundsOf(view: View): Bounds {
  const { top, right, bottom, left } = paddingFor(undefined);
  const northWest = spotAt(view, { x: left, y: top });
  const southEast = spotAt(view, { x: view.width - right, y: view.height - bottom });

  return [northWest.lng, southEast.lat, southEast.lng, northWest.lat];
}

/** The ground follows a finger that has moved so far. */
export function dragged(view: View, { x, y }: Point): View {
  return { ...view, centre: spotAt(view, { x: view.width / 2 - x, y: view.height / 2 - y }) };
}

/** The ground under `focus` stays where it is. */
export function magnified(view: View, times: number, focus?: Point): View {
  const zoom = clamp(view.zoom + Math.log2(times), ZOOM_LIMITS.min, ZOOM_LIMITS.max);
  if (!focus) return { ...view, zoom };

  return dragged(
    { ...view, zoom, centre: spotAt(view, focus) },
    { x: focus.x - view.width / 2, y: focus.y - view.height / 2 },
  );
}

/** At the middle of the view. */
export function metresPerPoint({ centre, zoom }: View): number {
  return (EQUATOR_M * Math.cos(centre.lat * RADIANS)) / (WORLD * 2 ** zoom);
}

/** The longest round distance that a scale bar has room for, and its length in points. */
export function scaleBarOf(view: View): { metres: number; length: number } {
  const most = SCALE_BAR_MAX * metresPerPoint(view);
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);

  return { metres, length: metres / metresPerPoint(view) };
}
