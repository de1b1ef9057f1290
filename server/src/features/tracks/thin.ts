import { type Station, stationsOf, TrackFault, type TrackPoint } from '@cengia/core/tracks';
import simplify from 'simplify-js';

/** Enough for a long day to the metre, and few enough for a phone to read at once. */
export const TRACK_MAX_POINTS = 2000;

const MAX_SEGMENTS = 500;
const FIRST_TOLERANCE_M = 0.5;
const METRES_PER_DEGREE = 111_320;

// Simplifying takes quadratic time at worst. In stretches of a fixed length it stays linear.
const STRETCH_LENGTH = 128;

type View = (station: Station) => { x: number; y: number };

function pointsThatShape<Point extends TrackPoint>(stretch: Point[], toleranceM: number): Point[] {
  const stations = stationsOf([stretch]).flat();
  const eastScale = METRES_PER_DEGREE * Math.cos(((stretch[0]?.lat ?? 0) * Math.PI) / 180);

  function keptIn(view: View): boolean[] {
    const points = stations.map(view);
    const kept = new Set(simplify(points, toleranceM, true));

    return points.map((point) => kept.has(point));
  }

  // A wall is a straight line from above, so the view from the side has its say too.
  const fromAbove = keptIn(({ lat, lng }) => ({ x: lng * eastScale, y: lat * METRES_PER_DEGREE }));
  const fromTheSide = keptIn(({ alongM, heightM }) => ({ x: alongM, y: heightM ?? 0 }));

  return stretch.filter(({ mark }, index) => mark || fromAbove[index] || fromTheSide[index]);
}

function thinSegment<Point extends TrackPoint>(segment: Point[], toleranceM: number): Point[] {
  const kept: Point[] = [];

  for (let start = 0; start < segment.length; start += STRETCH_LENGTH) {
    kept.push(...pointsThatShape(segment.slice(start, start + STRETCH_LENGTH), toleranceM));
  }

  return kept;
}

/** Drops the points that matter least until the line is within the limit. It moves none. */
export function thin<Point extends TrackPoint>(segments: Point[][]): Point[][] {
  if (segments.length > MAX_SEGMENTS) {
    throw new TrackFault(
      'track_in_pieces',
      `The line is in more than ${MAX_SEGMENTS} separate pieces`,
    );
  }

  let thinned = segments;

  for (
    let toleranceM = FIRST_TOLERANCE_M;
    thinned.flat().length > TRACK_MAX_POINTS;
    toleranceM *= 2
  ) {
    thinned = thinned.map((segment) => thinSegment(segment, toleranceM));
  }

  return thinned;
}
