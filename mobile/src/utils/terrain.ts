import { area, curveBasisClosed, lineRadial } from 'd3-shape';

import { seededRandom } from './seededRandom';

const SPOKES = 12;

const closedCurve = lineRadial().curve(curveBasisClosed);
const downToFloor = area()
  .y0(100)
  .y1(([, y]) => y);

/** The contour lines of one imaginary hill at the origin, as a single SVG path. */
export function contourPath(seed: string, rings: number, spacing: number): string {
  const random = seededRandom(seed);
  // All rings share one outline, as real contours do, and so never cross.
  const outline = Array.from({ length: SPOKES }, () => 0.75 + random() * 0.45);

  return Array.from({ length: rings }, (_, ring) => {
    const radius = (ring + 1) * spacing;

    return closedCurve(
      outline.map((reach, spoke) => [(spoke / SPOKES) * 2 * Math.PI, reach * radius]),
    );
  }).join('');
}

interface Skyline {
  peaks: number;
  /** How far down the highest summit and the deepest notch may lie, from 0 to 100. */
  top: number;
  bottom: number;
}

/** A filled row of summits, in a box of 100 by 100. */
export function ridgePath(seed: string, { peaks, top, bottom }: Skyline): string {
  const random = seededRandom(seed);
  const steps = peaks * 2;

  const points = Array.from({ length: steps + 1 }, (_, step): [number, number] => {
    const atEdge = step === 0 || step === steps;
    const x = ((step + (atEdge ? 0 : (random() - 0.5) * 0.7)) / steps) * 100;
    const depth = step % 2 === 1 ? random() * 0.55 : 0.55 + random() * 0.45;

    return [x, top + depth * (bottom - top)];
  });

  return downToFloor(points) ?? '';
}
