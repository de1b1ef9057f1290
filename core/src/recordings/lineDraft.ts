import { metresBetween, type Spot } from '../distance';
import { waypointsOf } from '../guide';
import { OFFERED_POINTS_MAX, type OfferedLine } from '../lineOffers';
import type { Route } from '../routes';
import { lengthOf, type Station, stationsOf } from '../tracks';
import type { Sign } from './climbs/signs';
import { stridesOf, type Trace } from './trace';
import { walkAround } from './walk';

/** In their order along a line. */
export const CUTS = ['start', 'cableStart', 'cableEnd', 'end'] as const;
export type Cut = (typeof CUTS)[number];

/** A day's walk, and the indexes at which it is cut for an offer. It holds no time and no ride. */
export interface LineDraft {
  points: Station[];
  cuts: Record<Cut, number>;
  /** False where the catalogue lacks the cable's ends, and the member has to mark them. */
  knowsCable: boolean;
}

/** Points are evenly spaced, since their density would tell of every pause. */
const SPACING_M = 10;

const AT_TRAILHEAD_M = 150;

/** What is cut off an end that is at no known trailhead, and so could be at a front door. */
const UNSEEN_M = 500;

function trailheadsOf(route: Route): Spot[] {
  const kinds = ['parking', 'nearest_parking', 'lift_bottom', 'lift_top', route.dayFrom?.kind];

  return waypointsOf(route).filter(({ kind }) => kinds.includes(kind));
}

/** How many points to leave off the outer end of a way that leads to the cable. */
function privatePointsOf(way: Spot[], trailheads: Spot[]): number {
  const distances = way.map((point) =>
    Math.min(...trailheads.map((trailhead) => metresBetween(point, trailhead))),
  );
  const arrives = distances.findIndex(
    (metres, index) => metres <= AT_TRAILHEAD_M && metres <= (distances[index + 1] ?? Infinity),
  );
  if (arrives >= 0) return arrives;

  const unseen = way.findIndex((point) => metresBetween(point, way[0] ?? point) >= UNSEEN_M);

  return unseen >= 0 ? unseen : way.length - 1;
}

/** Null if the walk ends where the cable starts. */
export function draftOf(trace: Trace, sign: Sign): LineDraft | null {
  const { from, to } = walkAround(trace, sign);
  const walk = trace.slice(from, to + 1);

  const spacingM = Math.max(SPACING_M, lengthOf([walk]) / (OFFERED_POINTS_MAX - 2));
  const kept = [0, ...stridesOf(walk, spacingM).map((stride) => stride.to)];
  const points = stationsOf([kept.flatMap((index) => walk[index] ?? [])]).flat();

  const cableStart = kept.findIndex((index) => from + index >= sign.from);
  const cableEnd = kept.findIndex((index, at) => at > cableStart && from + index >= sign.to);
  if (cableEnd < 0) return null;

  const trailheads = trailheadsOf(sign.route);
  const start = privatePointsOf(points.slice(0, cableStart + 1), trailheads);
  const end = points.length - 1 - privatePointsOf(points.slice(cableEnd).reverse(), trailheads);

  return {
    points,
    cuts: { start, cableStart, cableEnd, end },
    knowsCable: sign.strength !== 'nearby',
  };
}

/** The first and last index that a cut can have. */
export function rangeOf({ points, cuts }: LineDraft, cut: Cut): [number, number] {
  const ranges: Record<Cut, [number, number]> = {
    start: [0, cuts.cableStart],
    cableStart: [cuts.start, cuts.end - 1],
    cableEnd: [cuts.start + 1, cuts.end],
    end: [cuts.cableEnd, points.length - 1],
  };

  return ranges[cut];
}

/** Moves a cut by so many points, or as far as it can go. One end of the cable pushes the other. */
export function withCutMoved(draft: LineDraft, cut: Cut, by: number): LineDraft {
  const [first, last] = rangeOf(draft, cut);
  const index = Math.min(last, Math.max(first, draft.cuts[cut] + by));
  const cuts = { ...draft.cuts, [cut]: index };

  if (cut === 'cableStart') cuts.cableEnd = Math.max(cuts.cableEnd, index + 1);
  if (cut === 'cableEnd') cuts.cableStart = Math.min(cuts.cableStart, index - 1);

  return { ...draft, cuts };
}

/** Moves a cut as near to a spot as it can go. */
export function withCutNear(draft: LineDraft, cut: Cut, spot: Spot): LineDraft {
  const [first, last] = rangeOf(draft, cut);
  const distances = draft.points.slice(first, last + 1).map((point) => metresBetween(point, spot));
  const nearest = first + distances.indexOf(Math.min(...distances));

  return withCutMoved(draft, cut, nearest - draft.cuts[cut]);
}

/** All that leaves the phone: the points between the outer cuts, to the metre. */
export function offeredLineOf({ points, cuts }: LineDraft): OfferedLine {
  return {
    points: points
      .slice(cuts.start, cuts.end + 1)
      .map(({ lat, lng, heightM }) => [
        Number(lat.toFixed(5)),
        Number(lng.toFixed(5)),
        heightM === null ? null : Math.round(heightM),
      ]),
    cable: [cuts.cableStart - cuts.start, cuts.cableEnd - cuts.start],
  };
}
