// NASA's and NGA's EGM96 model, which is in the public domain, in whole metres at every tenth degree
// from 90° S and 180° W. The whole model would add 2 MB to the app.
import type { Spot } from '@cengia/core/distance';

import geoid from './geoid.json';

const DEGREES_A_STEP = 10;

function valueAt(values: number[], degrees: number): number {
  const place = degrees / DEGREES_A_STEP;
  const [before = 0, after = before] = values.slice(Math.floor(place));

  return before + (after - before) * (place % 1);
}

/** How far sea level lies above the WGS 84 ellipsoid: to 10 m in the Alps, and 30 m anywhere. */
export function seaLevelAt({ lat, lng }: Spot): number {
  const meridian = geoid.map((parallel) => valueAt(parallel, lng + 180));

  return valueAt(meridian, lat + 90);
}
