import { type ClimbTimes, NO_TIMES } from '../checkins';
import { clockAt, DAY_MIN, writeClockTime } from '../daylight';
import type { DayEnd, Timetable } from '../plan';
import type { Route } from '../routes';
import type { RunningDay } from './runningDay';

export interface DayClimb {
  checkInId: string;
  route: Route;
  times: ClimbTimes;
}

/** Each route has two stops, after the one at which the day begins. */
function exitsReached({ marks }: RunningDay): number {
  return Math.floor((marks.length - 1) / 2);
}

/** The routes that were climbed to their exit. Only the first has the start, and the last the end. */
export function climbsOf(day: RunningDay, { routes }: Timetable): DayClimb[] {
  const clock = (instant: number): number => clockAt(routes[0], instant, day.date);
  const began = clock(Number(day.marks[0]));

  // A day that was left running overnight must not read as a short one.
  function timeOf(mark: number | null = null): string | null {
    return mark === null || clock(mark) - began >= DAY_MIN ? null : writeClockTime(clock(mark));
  }

  return routes.slice(0, exitsReached(day)).map((route, index) => ({
    route,
    checkInId: String(day.checkInIds[index]),
    times: {
      ...NO_TIMES,
      setOff: index === 0 ? timeOf(day.marks[0]) : null,
      atCable: timeOf(day.marks[2 * index + 1]),
      atExit: timeOf(day.marks[2 * index + 2]),
      back: index === routes.length - 1 ? timeOf(day.backAt) : null,
    },
  }));
}

/** The route that the party was on, or heading for, when it turned back. */
export function givenUp(day: RunningDay, { routes }: Timetable): Route | undefined {
  return day.turnedBackAt === null ? undefined : routes[exitsReached(day)];
}

/** A party that turns back returns to where it began. */
export function endOf(day: RunningDay, { from, to }: Timetable): DayEnd {
  return day.turnedBackAt === null ? to : from;
}
