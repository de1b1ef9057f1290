import { clockAt, DAY_MIN, MINUTE_MS } from '../daylight';
import {
  type Limit,
  minutesOver,
  type Standing,
  standingTo,
  type Stop,
  type Timetable,
} from '../plan';
import type { Route } from '../routes';
import { endOf, givenUp } from './climbs';
import { nextStopOf, type RunningDay } from './runningDay';

/** A limit is near within this, however small a margin was planned. */
const NEAR_MIN = 30;

/** The instants that someone at home was given. */
export interface ToldHome {
  backAt: number;
  alarmAt: number;
}

export interface Progress {
  /** The index of the stop that the party is heading for. */
  next: number;
  /** The one that it is on, is heading for or has turned back from. */
  route: Route;
  /** With the time at which each was reached, or is now expected. */
  stops: Stop[];
  /** How much of the present stage's time has gone, from 0 to 1. */
  share: number;
  /** What is left of it, or 0 if it has no time. */
  leftMin: number;
  /** By how much that time is over. The times ahead are then only the earliest possible. */
  overdueMin: number;
  /** Those that lie ahead. While a stage is unknown, only those that are tight even without it. */
  limits: { limit: Limit; standing: Standing }[];
}

interface Forecast {
  stops: Stop[];
  /** For each stop ahead, its time if the unknown stages took none. */
  earliest: number[];
  /** When the present stage began, and how long it should take. */
  since: number;
  minutes: number | null;
}

type Clock = (instant: number) => number;

function reachedStops(day: RunningDay, { stops }: Timetable, clock: Clock): Stop[] {
  return stops.map((stop, index) => {
    const mark = day.marks[index] ?? null;

    return { ...stop, time: mark === null ? null : clock(mark), estimated: false };
  });
}

/** Counts on from the last tap. A stage that is overdue pushes all the rest along. */
function onwards(reached: Stop[], { legs }: Timetable, next: number, now: number): Forecast {
  const since = reached[next - 1]?.time ?? now;
  const minutes = minutesOver(legs.slice(next - 1, next));
  const forecast: Forecast = { stops: [...reached], earliest: [], since, minutes };
  let [time, isKnown, estimated] = [since, true, false];

  for (const [index, stop] of reached.entries()) {
    const leg = legs[index - 1];
    if (!leg || index < next) continue;

    time = Math.max(now, time + leg.breakMin + (leg.time?.minutes ?? 0));
    isKnown &&= leg.time !== null;
    estimated ||= !!leg.time?.estimated;

    forecast.earliest[index] = time;
    forecast.stops[index] = { ...stop, time: isKnown ? time : null, estimated };
  }

  return forecast;
}

/** Going back is taken to last as long as the way there did. */
function retreat(reached: Stop[], turnedAt: number, now: number): Forecast {
  const minutes = turnedAt - Number(reached[0]?.time);
  const time = Math.max(now, turnedAt + minutes);

  return {
    stops: reached.map((stop) => (stop.name === 'to' ? { ...stop, time, estimated: true } : stop)),
    earliest: reached.map(() => time),
    since: turnedAt,
    minutes,
  };
}

export function progressOf(
  day: RunningDay,
  timetable: Timetable,
  { now, told }: { now: number; told?: ToldHome },
): Progress {
  const clock: Clock = (instant) => clockAt(timetable.routes[0], instant, day.date);
  const next = nextStopOf(day, timetable);
  const reached = reachedStops(day, timetable, clock);

  const { stops, earliest, since, minutes } =
    day.turnedBackAt === null
      ? onwards(reached, timetable, next, clock(now))
      : retreat(reached, clock(day.turnedBackAt), clock(now));

  const ahead: Limit[] = timetable.limits.filter(({ stop }) => stop >= next);

  if (told) {
    const [at, stop] = [clock(told.alarmAt), timetable.legs.length];

    ahead.unshift({ name: 'home', at, stop, marginMin: at - clock(told.backAt) });
  }

  const limits = ahead.flatMap((limit) => {
    const marginMin = limit.name === 'storms' ? 0 : Math.max(limit.marginMin, NEAR_MIN);
    const { time, estimated } = stops[limit.stop] ?? {};
    const standing = standingTo({ ...limit, marginMin }, Number(earliest[limit.stop]), estimated);

    return time === null && standing.verdict === 'met' ? [] : { limit, standing };
  });

  const route = givenUp(day, timetable) ?? stops[next]?.route ?? timetable.routes[0];
  const goneMin = Math.max(clock(now) - since, 0);
  const overdueMin = Math.max(goneMin - (minutes ?? Infinity), 0);
  const leftMin = Math.max((minutes ?? 0) - goneMin, 0);
  const share = minutes ? Math.min(goneMin / minutes, 1) : 0;

  return { next, route, stops, share, leftMin, overdueMin, limits };
}

/** The route to name to rescuers. A day that was never ended must not send them to the wrong place. */
export function routeUnderway(
  day: RunningDay,
  timetable: Timetable,
  now: number,
): Route | undefined {
  const isForgotten = now - Number(day.marks[0]) > DAY_MIN * MINUTE_MS;

  return day.backAt === null && !isForgotten
    ? progressOf(day, timetable, { now }).route
    : undefined;
}

/** The day as it has gone, and is now expected to end. This is what to tell someone at home. */
export function asItStands(day: RunningDay, timetable: Timetable, { stops }: Progress): Timetable {
  const [start, end] = [stops[0]?.time ?? null, stops.at(-1)?.time ?? null];

  return { ...timetable, stops, start, end, to: endOf(day, timetable) };
}
