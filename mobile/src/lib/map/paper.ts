import { metresBetween, type Spot } from '@cengia/core/distance';
import { shortName } from '@cengia/core/wording';

import type { MapLine, MapPin, Markers } from '@/src/lib/services/map';

import { type Box, boxAround, type Disc, type Label, overlaps, Room } from './lettering';
import type { Landmark } from './surroundings';
import { type Point, projection, type View } from './view';

export const RADII = { pin: 13, summit: 6, route: 14, cluster: 17, landmark: 5 };

/** Routes nearer than this to each other are one disc, so that a thumb can tell the discs apart. */
const CLUSTER_REACH = 44;

/** The most routes, on a map and in a cluster, that are spread out, and the gap between them. */
const SPREAD = { routes: 30, cluster: 4, gap: 4 };

/** A landmark this near to a pin of its kind is that pin. */
const SAME_PLACE_M = 150;

/** In points. It spreads the landmarks over the sheet, and keeps it quiet. */
const LANDMARK_SPACING = 64;

const LINE_STEP = 6;

/** Pins that are placed early stay true. People walk to the start, so it never moves. */
const TURNS: Partial<Record<MapPin['kind'], number>> = { start: -3, exit: -2, summit: -1 };

const BEARINGS = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

type RouteMark = Spot & Markers['features'][number]['properties'];

export interface Contents {
  pins: readonly MapPin[];
  lines: readonly MapLine[];
  markers: Markers;
  position?: Spot | null;
}

/** One route, or several that are too close to tell apart. */
export interface Cluster extends Disc {
  routes: [RouteMark, ...RouteMark[]];
}

/** Where everything on a map goes. */
export interface Paper {
  lines: { kind: MapLine['kind']; points: Point[] }[];
  pins: (Disc & MapPin)[];
  clusters: Cluster[];
  labels: Label[];
  landmarks: (Disc & Pick<Landmark, 'kind'> & { label: Label })[];
  position: Point | null;
}

function apart(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** A pin that others would hide moves to the nearest place that is clear of them. */
function clearOf<Pin extends Disc>(pin: Pin, placed: Disc[], gap = -2): Pin {
  const isClear = (at: Point): boolean =>
    placed.every((other) => apart(at, other) >= pin.radius + other.radius + gap);

  for (let reach = 0; ; reach++) {
    const clear = BEARINGS.map((angle) => ({
      x: pin.x + reach * Math.cos(angle),
      y: pin.y + reach * Math.sin(angle),
    })).find(isClear);

    if (clear) return { ...pin, ...clear };
  }
}

function placePins(pins: readonly MapPin[], project: (spot: Spot) => Point): Paper['pins'] {
  const placed: Paper['pins'] = [];
  const inTurn = [...pins].sort((a, b) => (TURNS[a.kind] ?? 0) - (TURNS[b.kind] ?? 0));

  for (const pin of inTurn) {
    const radius = pin.kind === 'summit' ? RADII.summit : RADII.pin;

    placed.push(clearOf({ ...pin, ...project(pin), radius }, placed));
  }

  return placed;
}

function gather({ features }: Markers, project: (spot: Spot) => Point): Cluster[] {
  const clusters: Cluster[] = [];

  for (const { geometry, properties } of features) {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const route = { ...properties, lat, lng };
    const point = project(route);
    const near = clusters.find((cluster) => apart(cluster, point) < CLUSTER_REACH);

    if (near) {
      near.routes.push(route);
      near.radius = RADII.cluster;
    } else {
      clusters.push({ ...point, radius: RADII.route, routes: [route] });
    }
  }

  return clusters;
}

/** Where a map has few routes, those of a small cluster stand side by side and show their grades. */
function spread(clusters: Cluster[], project: (spot: Spot) => Point): Cluster[] {
  if (clusters.flatMap(({ routes }) => routes).length > SPREAD.routes) return clusters;

  const isSmall = ({ routes }: Cluster): boolean => routes.length <= SPREAD.cluster;
  const placed = clusters.filter((cluster) => !isSmall(cluster));

  for (const route of clusters.filter(isSmall).flatMap(({ routes }) => routes)) {
    const lone: Cluster = { ...project(route), radius: RADII.route, routes: [route] };

    placed.push(clearOf(lone, placed, SPREAD.gap));
  }

  return placed;
}

/** Points a few apart along the part of a line that is in view. */
function along(points: Point[], frame: Box): Point[] {
  const steps: Point[] = [];
  let [last] = points;

  for (const next of points) {
    while (last && apart(last, next) >= LINE_STEP) {
      const share = LINE_STEP / apart(last, next);

      last = { x: last.x + (next.x - last.x) * share, y: last.y + (next.y - last.y) * share };
      if (overlaps(frame, boxAround({ ...last, radius: 1 }))) steps.push(last);
    }
  }

  return steps;
}

function placeLandmarks(marks: (Landmark & Disc)[], room: Room): Paper['landmarks'] {
  const placed: Paper['landmarks'] = [];

  for (const mark of marks) {
    const crowded = placed.some((other) => apart(mark, other) < LANDMARK_SPACING);
    const label = !crowded && room.isFree(boxAround(mark)) && room.label(mark.name, mark, false);

    if (label) {
      room.take(boxAround(mark));
      placed.push({ ...mark, label });
    }
  }

  return placed;
}

/** No label touches another, a mark or a `reserved` box, or leaves the frame. Some are left out. */
export function layOut(
  view: View,
  contents: Contents,
  surroundings: Landmark[],
  reserved: Box[],
): Paper {
  const project = projection(view);
  const frame = { x: 0, y: 0, width: view.width, height: view.height };
  const inView = (disc: Disc): boolean => overlaps(frame, boxAround({ ...disc, radius: 1 }));

  const lines = contents.lines.map(({ kind, points }) => ({ kind, points: points.map(project) }));
  const pins = placePins(contents.pins, project).filter(inView);
  const clusters = spread(gather(contents.markers, project), project).filter(inView);
  const position = contents.position ? project(contents.position) : null;

  const discs = [...pins, ...clusters, ...(position ? [{ ...position, radius: 8 }] : [])];
  const room = new Room(
    view,
    lines.flatMap(({ points }) => along(points, frame)),
    discs,
  );

  for (const box of [...reserved, ...discs.map(boxAround)]) room.take(box);

  const labels = [
    ...pins.flatMap((pin) => room.label(pin.label, pin, true) ?? []),
    ...clusters
      .filter(({ routes }) => routes.length === 1)
      .flatMap((lone) => room.label(shortName(lone.routes[0].name), lone, false) ?? []),
  ];

  const isPinned = (place: Landmark): boolean =>
    pins.some((pin) => pin.kind === place.kind && metresBetween(pin, place) < SAME_PLACE_M);

  const marks = surroundings
    .filter((place) => !isPinned(place))
    .map((place) => ({ ...place, ...project(place), radius: RADII.landmark }));

  return { lines, pins, clusters, labels, position, landmarks: placeLandmarks(marks, room) };
}
