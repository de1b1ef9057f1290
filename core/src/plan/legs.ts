import { stagesOf } from '../guide';
import type { Route, TimeOnRoute } from '../routes';
import type { DayEnd } from './ends';
import { type ChangedStage, PACES, type Plan } from './schema';

const PACED_STEP_MIN = 5;

export type StageKey = Omit<ChangedStage, 'minutes'>;

/** One stage of a planned day. */
export interface Leg extends StageKey {
  /** Null where the guide has no time, or has one only for another walk than this. */
  guide: TimeOnRoute | null;
  /** The member's own time, else the guide's at the plan's pace. Null is unknown, never zero. */
  time: TimeOnRoute | null;
  isChanged: boolean;
  /** The break that is taken before it. */
  breakMin: number;
}

export function isSameStage(one: StageKey, other: StageKey): boolean {
  return one.name === other.name && one.routeId === other.routeId && one.after === other.after;
}

function atPace(guide: TimeOnRoute, pace: number): TimeOnRoute {
  if (pace === PACES.steady) return guide;

  const steps = Math.ceil((guide.minutes * pace) / PACES.steady / PACED_STEP_MIN);

  return { ...guide, minutes: steps * PACED_STEP_MIN };
}

/** A walk to each ferrata, the ferrata, and last the way back. */
export function legsOf(routes: Route[], ends: { from: DayEnd; to: DayEnd }, plan: Plan): Leg[] {
  function leg(key: StageKey, guide: TimeOnRoute | null): Leg {
    const changed = plan.stages.find((stage) => isSameStage(stage, key));
    const paced = guide && atPace(guide, plan.pace);

    return {
      ...key,
      guide,
      time: changed ? { minutes: changed.minutes, estimated: false } : paced,
      isChanged: changed !== undefined,
      breakMin: key.name === 'link' || key.name === 'back' ? plan.breakMin : 0,
    };
  }

  return routes.flatMap((route, index) => {
    const [approach, ferrata, back] = stagesOf(route);
    const own = { routeId: route.id, after: null };
    const [first, previous] = [routes[0], routes[index - 1]];

    const legs = [
      previous
        ? leg({ ...own, name: 'link', after: previous.id }, null)
        : leg({ ...own, name: 'approach' }, ends.from.isGuides ? approach.time : null),
      leg({ ...own, name: 'ferrata' }, ferrata.time),
    ];
    if (index < routes.length - 1) return legs;

    const after = previous && first ? first.id : null;

    return [...legs, leg({ ...own, name: 'back', after }, ends.to.isGuides ? back.time : null)];
  });
}

/** How long these legs take with their breaks, or null while one is unknown. */
export function minutesOver(legs: Leg[]): number | null {
  return legs.reduce<number | null>(
    (sum, { time, breakMin }) => (sum === null || !time ? null : sum + breakMin + time.minutes),
    0,
  );
}
