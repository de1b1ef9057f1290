import type { RouteFacts } from '../routes';
import type { Daylight } from './sun';

/** In the order in which the day takes them. */
export const STAGES = ['approach', 'route', 'descent', 'margin'] as const;
export type Stage = (typeof STAGES)[number];

export const USUAL_MARGIN_MINUTES = 60;

/** The minutes that each stage takes, or null while that is not known. */
export interface Outing extends Record<Stage, number | null> {
  /** A time of day, or null where there is no lift to catch. */
  lastLift: number | null;
}

export interface Leg {
  stage: Stage;
  from: number;
  minutes: number;
}

export interface Schedule {
  /** Too short: it would have to begin before sunrise. */
  verdict: 'fits' | 'tooShort';
  start: number;
  margin: number;
  deadline: number;
  limit: 'sunset' | 'lastLift';
  legs: Leg[];
}

export type DayPlan = Schedule | { verdict: 'unknown'; missing: Stage[] };

/** The route's time where a source recorded one. Neither an estimate nor a model's figure will do. */
export function recordedMinutes(
  route: Pick<RouteFacts, 'durationMin' | 'modelLabelled'>,
): number | null {
  return route.modelLabelled.includes('durationMin') ? null : route.durationMin;
}

/** Works back from sunset or the last lift, whichever comes first. It assumes no stage's time. */
export function planDay(daylight: Pick<Daylight, 'sunrise' | 'sunset'>, outing: Outing): DayPlan {
  const missing = STAGES.filter((stage) => outing[stage] === null);
  if (missing.length > 0) return { verdict: 'unknown', missing };

  const deadline = Math.min(daylight.sunset, outing.lastLift ?? Infinity);
  const legs: Leg[] = [];
  let start = deadline;

  for (const stage of [...STAGES].reverse()) {
    const minutes = Number(outing[stage]);
    start -= minutes;
    legs.unshift({ stage, from: start, minutes });
  }

  return {
    verdict: start < daylight.sunrise ? 'tooShort' : 'fits',
    start,
    margin: Number(outing.margin),
    deadline,
    limit: deadline < daylight.sunset ? 'lastLift' : 'sunset',
    legs,
  };
}
