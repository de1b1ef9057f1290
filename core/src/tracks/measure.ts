import { metresBetween, type Spot } from '../distance';
import type { Segment } from './track';

/** A point of a line, with how far along the whole line it lies. */
export type Station = Segment[number] & { alongM: number };

/** Gives each point its distance from the start. A gap between two pieces adds nothing. */
export function stationsOf(segments: Segment[]): Station[][] {
  let alongM = 0;

  return segments.map((segment) =>
    segment.map((point, index) => {
      alongM += metresBetween(segment[index - 1] ?? point, point);

      return { lat: point.lat, lng: point.lng, heightM: point.heightM, alongM };
    }),
  );
}

export function lengthOf(segments: Segment[]): number {
  return stationsOf(segments).at(-1)?.at(-1)?.alongM ?? 0;
}

/** How near the line comes to a place, in metres. */
export function closestApproach(segments: Segment[], place: Spot): number {
  return segments
    .flat()
    .reduce((least, point) => Math.min(least, metresBetween(point, place)), Infinity);
}

export interface HeightSample {
  alongM: number;
  heightM: number;
}

export interface HeightProfile {
  /** One run of samples for each piece of the line that has heights. */
  runs: HeightSample[][];
  lowestM: number;
  highestM: number;
}

/** Null for a line without heights. */
export function heightProfileOf(segments: Segment[]): HeightProfile | null {
  const runs = stationsOf(segments)
    .map((stations) =>
      stations.flatMap(({ alongM, heightM }) => (heightM === null ? [] : { alongM, heightM })),
    )
    .filter((run) => run.length > 1);
  if (runs.length === 0) return null;

  const heights = runs.flat().map((sample) => sample.heightM);

  return { runs, lowestM: Math.min(...heights), highestM: Math.max(...heights) };
}
