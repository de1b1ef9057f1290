import { TrackFault } from './fault';
import type { Fix } from './glitches';

// Devices write "no height" as an absurd one, such as -32768 or 1e25.
const LOWEST_GROUND_M = -500;
const HIGHEST_GROUND_M = 9000;

const NOTHING = /^(nan|null|undefined)?$/i;

/** What converters make of FIT's mark for no position. */
const NO_FIX_LATITUDE = 180;

function badPoint(what: string, written: string, expected: string): TrackFault {
  const found = `the ${what} "${written.slice(0, 30)}"`;

  return new TrackFault('gpx_bad_point', `A point has ${found}, where ${expected} belongs`);
}

function readDegrees(what: string, limit: number, written: string): number {
  const degrees = Number(written);
  if (Math.abs(degrees) <= limit) return degrees;

  throw badPoint(what, written, `a number from -${limit}.0 to ${limit}.0`);
}

function readHeight(written: string): number | null {
  if (NOTHING.test(written)) return null;

  const height = Number(written);
  if (Number.isNaN(height)) throw badPoint('height', written, 'a number such as 2450.5');

  return height >= LOWEST_GROUND_M && height <= HIGHEST_GROUND_M ? height : null;
}

/** Null for a point with no position. A receiver that has not found itself writes none, or 0, 0. */
export function readPoint(
  { lat = '', lon = '' }: Record<string, string>,
  { ele, time }: { ele: string; time: string },
): Fix | null {
  if (NOTHING.test(lat.trim()) || NOTHING.test(lon.trim())) return null;
  if (Math.round(Number(lat)) === NO_FIX_LATITUDE) return null;

  const fix = {
    lat: readDegrees('latitude', 90, lat),
    lng: readDegrees('longitude', 180, lon),
    heightM: readHeight(ele),
    timeMs: Date.parse(time),
  };

  return fix.lat === 0 && fix.lng === 0 ? null : fix;
}
