import { TrackFault } from './fault';
import { CABLE_MARKS, type Fix } from './track';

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

  return height;
}

/** These formats' times are UTC's even where they do not say so, and never the phone's. */
function readTime(written: string): number {
  return Date.parse(written.replace(/[T ]([\d:.]+)$/, 'T$1Z'));
}

/** Null for a fix at 0, 0, which a receiver writes until it has found itself. */
export function believable(fix: Fix): Fix | null {
  if (fix.lat === 0 && fix.lng === 0) return null;

  const heightM = fix.heightM ?? 0;

  return heightM >= LOWEST_GROUND_M && heightM <= HIGHEST_GROUND_M
    ? fix
    : { ...fix, heightM: null };
}

/** The texts inside a point's element. */
export const NO_TEXTS = { ele: '', time: '', type: '' };

/** Null for a point with no position. */
export function readPoint(
  { lat = '', lon = '' }: Record<string, string>,
  { ele, time, type }: typeof NO_TEXTS,
): Fix | null {
  if (NOTHING.test(lat.trim()) || NOTHING.test(lon.trim())) return null;
  if (Math.round(Number(lat)) === NO_FIX_LATITUDE) return null;

  const mark = CABLE_MARKS.find((each) => each === type);

  return believable({
    lat: readDegrees('latitude', 90, lat),
    lng: readDegrees('longitude', 180, lon),
    heightM: readHeight(ele),
    timeMs: readTime(time),
    ...(mark && { mark }),
  });
}
