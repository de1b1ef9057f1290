export type Point = [x: number, y: number];

function written(point: Point): string {
  return point.map((value) => Number(value.toFixed(3))).join(',');
}

function towards([x, y]: Point, [toX, toY]: Point, share: number): Point {
  return [x + (toX - x) * share, y + (toY - y) * share];
}

/** Straight lines through the points, as an SVG path. */
export function linePath(points: Point[]): string {
  return points.map((point, index) => (index === 0 ? 'M' : 'L') + written(point)).join('');
}

/** The area between such a line and a level floor. */
export function areaPath(points: Point[], floor: number): string {
  const below = points.map(([x]): Point => [x, floor]).reverse();

  return `${linePath([...points, ...below])}Z`;
}

/** A smooth loop just inside the corners: a closed B-spline, with a cubic curve for each side. */
export function loopPath(corners: Point[]): string {
  const corner = (index: number): Point => corners.at(index % corners.length) ?? [0, 0];
  const third = (from: number, to: number): Point => towards(corner(from), corner(to), 1 / 3);
  const joint = (at: number): Point => towards(third(at, at - 1), third(at, at + 1), 1 / 2);

  const curves = corners.map((_, at) => [third(at, at + 1), third(at + 1, at), joint(at + 1)]);

  return `M${written(joint(0))}C${curves.flat().map(written).join(' ')}Z`;
}
