import { metresBetween, type Spot } from '../../distance';
import { exitOf, type Route } from '../../routes';

/** What the catalogue knows of where a ferrata runs. Phones hold its ends, but not its line. */
export interface Cable {
  start: Spot;
  exit: Spot;
  /** From end to end, as the crow flies. */
  spanM: number;
  lengthM: number;
  /** From start to exit, which is downhill on a few. */
  riseM: number | null;
  durationMin: number | null;
  /** Whether it is easy enough to go along at a walker's pace. */
  isWalked: boolean;
}

/** Nine ferratas in ten are shorter than this many times their span. */
const USUAL_WINDING = 2.2;

/** Null for a route whose start or exit is not known. */
export function cableOf(route: Route): Cable | null {
  const { startKnown, startAltM, exitAltM } = route;
  const exit = exitOf(route);
  if (!startKnown || !exit) return null;

  const spanM = metresBetween(route, exit);

  return {
    start: { lat: route.lat, lng: route.lng },
    exit,
    spanM,
    lengthM: Math.max(spanM, route.lengthM ?? spanM * USUAL_WINDING),
    riseM: startAltM === null || exitAltM === null ? null : exitAltM - startAltM,
    durationMin: route.durationMin,
    isWalked: route.difficulty <= 2,
  };
}

export function reversed({ start, exit, riseM, ...cable }: Cable): Cable {
  return { ...cable, start: exit, exit: start, riseM: riseM === null ? null : -riseM };
}

/** How much longer the cable would have to be, to reach a spot on its way from end to end. */
export function detourTo(spot: Spot, { start, exit, lengthM }: Cable): number {
  return metresBetween(start, spot) + metresBetween(spot, exit) - lengthM;
}
