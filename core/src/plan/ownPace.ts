import { type CheckIn, durationsOf } from '../checkins';
import { stagesOf } from '../guide';
import type { Route } from '../routes';
import { PACE_RANGE, PACES, USUAL_PLAN } from './schema';

const CLIMBS = { fewest: 3, most: 10 };
const PACE_STEP = 5;

/** Beyond these, a time tells of a forgotten tap or of another day than the guide's. */
const BELIEVABLE = { least: 35, most: 300 };

type Climb = Pick<CheckIn, 'routeId' | 'times'>;

export interface OwnPace {
  pace: number;
  climbs: number;
}

/** By the way up where it was timed, since the way back has the summit's break and the hut in it. */
function paceOf({ times }: Climb, route: Route): number | null {
  const { approachMin, ferrataMin, totalMin } = durationsOf(times);
  const [approach, ferrata] = stagesOf(route).map(({ time }) => time?.minutes);

  if (ferrataMin !== null && ferrata) {
    const walk =
      approachMin && approach ? { own: approachMin, guide: approach } : { own: 0, guide: 0 };

    return (PACES.steady * (ferrataMin + walk.own)) / (ferrata + walk.guide);
  }

  return (
    totalMin && route.dayMin && (PACES.steady * totalMin) / (route.dayMin + USUAL_PLAN.breakMin)
  );
}

/** The middle pace of the latest timed climbs, rounded to the slow side. Give them latest first. */
export function ownPaceOf(climbs: Climb[], byId: ReadonlyMap<string, Route>): OwnPace | null {
  const paces = climbs
    .flatMap((climb) => {
      const route = climb.times && byId.get(climb.routeId);

      return (route && paceOf(climb, route)) ?? [];
    })
    .filter((pace) => pace >= BELIEVABLE.least && pace <= BELIEVABLE.most)
    .slice(0, CLIMBS.most)
    .sort((a, b) => a - b);
  if (paces.length < CLIMBS.fewest) return null;

  const pace = Math.ceil(Number(paces[Math.floor(paces.length / 2)]) / PACE_STEP) * PACE_STEP;

  return {
    pace: Math.min(Math.max(pace, PACE_RANGE.least), PACE_RANGE.most),
    climbs: paces.length,
  };
}
