import { TrackFault } from './fault';
import type { TrackPoint } from './track';

// Devices write "no height" as an absurd one, such as -32768 or 1e25.
const LOWEST_GROUND_M = -500;
const HIGHEST_GROUND_M = 9000;

function badPoint(what: string, written: string, expected: string): TrackFault {
  const found = written === '' ? `no ${what}` : `the ${what} "${written.slice(0, 30)}"`;

  return new TrackFault('gpx_bad_point', `A point has ${found}, where ${expected} belongs`);
}

function readDegrees(what: string, limit: number, written = ''): number {
  const degrees = Number(written);
  if (written !== '' && Math.abs(degrees) <= limit) return degrees;

  throw badPoint(what, written, `a number from -${limit}.0 to ${limit}.0`);
}

function readHeight(written: string): number | null {
  if (/^(nan|null|undefined)?$/i.test(written)) return null;

  const height = Number(written);
  if (Number.isNaN(height)) throw badPoint('height', written, 'a number such as 2450.5');

  return height >= LOWEST_GROUND_M && height <= HIGHEST_GROUND_M ? height : null;
}

export function readPoint({ lat, lon }: Record<string, string>, height: string): TrackPoint {
  return {
    lat: readDegrees('latitude', 90, lat?.trim()),
    lng: readDegrees('longitude', 180, lon?.trim()),
    heightM: readHeight(height),
  };
}
