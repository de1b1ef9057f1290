import { TrackFault } from './fault';
import { type GpxElement, openGpxDocument } from './gpxDocument';
import type { Segment, Track, TrackPoint } from './track';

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

function readHeight(written = ''): number | null {
  if (/^(nan|null|undefined)?$/i.test(written)) return null;

  const height = Number(written);
  if (Number.isNaN(height)) throw badPoint('height', written, 'a number such as 2450.5');

  return height >= LOWEST_GROUND_M && height <= HIGHEST_GROUND_M ? height : null;
}

function readPoint(element: GpxElement): TrackPoint {
  return {
    lat: readDegrees('latitude', 90, element['@_lat']),
    lng: readDegrees('longitude', 180, element['@_lon']),
    heightM: readHeight(element.ele?.[0]?.['#text']),
  };
}

/** A receiver that has not found itself yet writes 0, 0. */
function hasFix({ lat, lng }: TrackPoint): boolean {
  return lat !== 0 || lng !== 0;
}

function leadsSomewhere(segment: Segment): boolean {
  const [start] = segment;

  return segment.some(({ lat, lng }) => lat !== start?.lat || lng !== start.lng);
}

function readSegments(parents: GpxElement[], tag: 'trkpt' | 'rtept'): Segment[] {
  return parents
    .map((parent) => (parent[tag] ?? []).map(readPoint).filter(hasFix))
    .filter(leadsSomewhere);
}

/** Planners that know no heights write zero for all of them. */
function withoutBlankHeights(segment: Segment): Segment {
  if (segment.some((point) => point.heightM)) return segment;

  return segment.map((point) => ({ ...point, heightM: null }));
}

/** The line in a GPX 1.0 or 1.1 file: its tracks, or else its routes. Throws a `TrackFault`. */
export function readGpx(text: string): Track {
  const { trk = [], rte = [], wpt, metadata } = openGpxDocument(text);

  const trackSegments = trk.flatMap((track) => track.trkseg ?? []);
  const recorded = readSegments(trackSegments, 'trkpt');
  // A file with both holds one way twice, and the track is the finer of the two.
  const segments = recorded.length > 0 ? recorded : readSegments(rte, 'rtept');

  if (segments.length === 0) {
    const holds = wpt ? 'waypoints, but no' : 'no';

    throw new TrackFault(
      'gpx_no_line',
      `The GPX file holds ${holds} track or route with two different points`,
    );
  }

  const rightsHolder = metadata?.[0]?.copyright?.[0]?.['@_author'] ?? '';

  return {
    segments: segments.map(withoutBlankHeights),
    creditsOsm: /openstreetmap/i.test(rightsHolder),
  };
}
