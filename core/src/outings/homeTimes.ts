import { DAY_MIN } from '../daylight';
import type { Timetable } from '../plan';

const STEP_MIN = 15;

/** Room for a slow day and a valley with no signal. */
const USUAL_WAIT_MIN = 2 * 60;

/** A time means the next day only if that is this soon after the one before. Else it is a slip. */
const OVERNIGHT_MIN = 8 * 60;

/** What someone at home is told, in minutes after the midnight that begins the day. */
export interface HomeTimes {
  back: number;
  /** When to call 112. */
  alarm: number;
}

export function proposeHomeTimes({ end }: Timetable): HomeTimes | null {
  if (end === null) return null;

  const back = Math.ceil(end / STEP_MIN) * STEP_MIN;

  return { back, alarm: back + USUAL_WAIT_MIN };
}

function onItsDay(clockTime: number, earlier: number): number {
  const days = Math.floor((earlier + OVERNIGHT_MIN - clockTime) / DAY_MIN);

  return clockTime + Math.max(0, days) * DAY_MIN;
}

/** Places two times that were read off a clock. Either can still be out of order. */
export function placeHomeTimes({ start, end }: Timetable, typed: HomeTimes): HomeTimes {
  const back = onItsDay(typed.back, end ?? start ?? 0);

  return { back, alarm: onItsDay(typed.alarm, back) };
}
