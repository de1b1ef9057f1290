import type { RouteFacts } from '../routes';
import { type Station, stationsOf } from './stations';

export const SKETCH_HEIGHT = 124;

/** The radius of the discs at the day's two ends and its top. */
const SKETCH_DISC = 11;

/** The radius of the rings at the cable's two ends. */
const SKETCH_RING = 5;

const ROOM_ABOVE = 26;
const LABEL = { halfWidth: 19, halfHeight: 7 };

/** A day with less height than this does not fill the sketch, or a crag would look like a peak. */
const LEAST_SPAN_M = 250;

interface Point {
  x: number;
  y: number;
}

/** The nearest car park gets no car, which would read as the place to leave one. */
const STARTS = { road: 'car', lift: 'lift', hut: 'hut', nearest_parking: 'walker' } as const;

export interface SketchMark extends Point, Pick<Station, 'name' | 'altM'> {
  radius: number;
  /** What its disc shows. The cable's ends are rings, and show nothing. */
  symbol: (typeof STARTS)[keyof typeof STARTS] | 'summit' | 'flag' | null;
}

/** A recorded height, and the middle of its text. */
interface Label extends Point {
  altM: number;
}

export interface Sketch {
  marks: SketchMark[];
  labels: Label[];
  /** These three are SVG paths. */
  ground: string;
  walks: string;
  cable: string;
  /** Some of its heights are drawn, but not known. */
  guessed: boolean;
}

function symbolOf({ dayFrom, dayTo }: RouteFacts, name: Station['name']): SketchMark['symbol'] {
  const from = STARTS[dayFrom?.kind ?? 'nearest_parking'];
  const to = dayTo ? 'flag' : from;

  return ({ from, start: null, exit: null, top: 'summit', to } as const)[name];
}

function pathThrough(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function within(x: number, edge: number, width: number): number {
  return Math.min(Math.max(x, edge), width - edge);
}

function covers(label: Point, other: Point, halfWidth: number, halfHeight: number): boolean {
  return (
    Math.abs(label.x - other.x) < LABEL.halfWidth + halfWidth &&
    Math.abs(label.y - other.y) < LABEL.halfHeight + halfHeight
  );
}

/** Each height goes above the slope, on the side where that falls away, or else under its mark. */
function labelsOf(marks: SketchMark[], width: number): Label[] {
  const labels: Label[] = [];

  const isFree = (spot: Point): boolean =>
    spot.y >= LABEL.halfHeight &&
    spot.y <= SKETCH_HEIGHT - LABEL.halfHeight &&
    !marks.some((mark) => covers(spot, mark, mark.radius, mark.radius)) &&
    !labels.some((label) => covers(spot, label, LABEL.halfWidth, LABEL.halfHeight));

  marks.forEach(({ name, x, y, altM, radius }, index) => {
    if (altM === null || name === 'from') return;

    const side = Number(marks[index + 1]?.y) < y ? -1 : 1;
    const beside = x + side * (radius + LABEL.halfWidth);

    const spot = [
      { x: beside, y: y - 13 },
      { x: x - side * LABEL.halfWidth, y: y + radius + 12 },
      { x: beside, y: y - 27 },
    ]
      .map((each) => ({ ...each, x: within(each.x, LABEL.halfWidth, width) }))
      .find(isFree);

    if (spot) labels.push({ ...spot, altM });
  });

  return labels;
}

/** The day as height over time, for any drawing of that width. Null unless each stage has a time. */
export function sketchDay(route: RouteFacts, width: number): Sketch | null {
  const stations = stationsOf(route);
  if (!stations) return null;

  const heights = stations.map(({ drawnM }) => drawnM);
  const lowestM = Math.min(...heights);
  const spanM = Math.max(Math.max(...heights) - lowestM, LEAST_SPAN_M);
  const dayMin = Math.max(...stations.map(({ minute }) => minute));
  const floor = SKETCH_HEIGHT - SKETCH_DISC - 1;

  // However short a walk, the discs at the day's ends must not hide the cable's.
  function xOf(minute: number): number {
    const edge = minute === 0 || minute === dayMin ? 0 : 2 * (SKETCH_DISC + SKETCH_RING);

    return within(SKETCH_DISC + (minute / dayMin) * (width - 2 * SKETCH_DISC), edge, width);
  }

  const marks = stations.map(({ name, minute, altM, drawnM }) => ({
    name,
    altM,
    symbol: symbolOf(route, name),
    radius: name === 'start' || name === 'exit' ? SKETCH_RING : SKETCH_DISC,
    x: Math.round(xOf(minute)),
    y: Math.round(floor - ((drawnM - lowestM) / spanM) * (floor - ROOM_ABOVE)),
  }));

  const start = marks.findIndex(({ name }) => name === 'start');
  const exit = marks.findIndex(({ name }) => name === 'exit');
  const corners = [width - SKETCH_DISC, SKETCH_DISC].map((x) => ({ x, y: SKETCH_HEIGHT }));

  return {
    marks,
    labels: labelsOf(marks, width),
    ground: `${pathThrough([...marks, ...corners])}Z`,
    walks: pathThrough(marks.slice(0, start + 1)) + pathThrough(marks.slice(exit)),
    cable: pathThrough(marks.slice(start, exit + 1)),
    guessed: marks.some(({ name, altM }) => name !== 'to' && altM === null),
  };
}
