import { z } from 'zod';

import { clockAt, DAY_MIN, instantAt, MINUTE_MS } from '../daylight';
import { recordId } from '../fields';
import { plannedDaySchema, type Timetable } from '../plan';

const tappedAt = z.number().nullable();

/** A day that has been started. It holds instants, and never a position. */
export const runningDaySchema = plannedDaySchema.extend({
  partners: z.array(z.string()),
  /** One for each stop that has been reached before the last. Null where the tap was forgotten. */
  marks: z.array(tappedAt).min(1),
  turnedBackAt: tappedAt,
  backAt: tappedAt,
  /** One for each route, made at the start, so that no restart can log a climb twice. */
  checkInIds: z.array(recordId),
  /** The check-ins that have been saved or declined. */
  settledIds: z.array(recordId),
  hasSaidDown: z.boolean(),
});
export type RunningDay = z.infer<typeof runningDaySchema>;

type Beginning = Pick<RunningDay, 'routeIds' | 'date' | 'plan' | 'partners' | 'checkInIds'>;

export function setOff(beginning: Beginning, now: number): RunningDay {
  const rest = { turnedBackAt: null, backAt: null, settledIds: [], hasSaidDown: false };

  return { ...beginning, ...rest, marks: [now] };
}

/** The index of the stop that the party is heading for. */
export function nextStopOf(day: RunningDay, { legs }: Timetable): number {
  return day.turnedBackAt === null ? Math.min(day.marks.length, legs.length) : legs.length;
}

export function markNext(day: RunningDay, timetable: Timetable, now: number): RunningDay {
  const isLast = nextStopOf(day, timetable) === timetable.legs.length;

  return isLast ? { ...day, backAt: now } : { ...day, marks: [...day.marks, now] };
}

/** The party is taken to be at the last stop that has a time. */
function withMarks(day: RunningDay, marks: RunningDay['marks']): RunningDay {
  return marks.at(-1) === null ? withMarks(day, marks.slice(0, -1)) : { ...day, marks };
}

/** The day before its last tap, or null if nothing has been tapped since it began. */
export function undone(day: RunningDay): RunningDay | null {
  if (day.backAt !== null) return { ...day, backAt: null, hasSaidDown: false };
  if (day.turnedBackAt !== null) return { ...day, turnedBackAt: null };

  return day.marks.length > 1 ? withMarks(day, day.marks.slice(0, -1)) : null;
}

/**
 * Gives a stop before the last the time of day at which it was reached, which may be past midnight.
 * Null if that is not between the times before and after it.
 */
export function withMark(
  day: RunningDay,
  { routes: [place] }: Timetable,
  { stop, time, now }: { stop: number; time: number; now: number },
): RunningDay | null {
  const isKnown = (mark: number | null): mark is number => mark !== null;
  const before = day.marks.slice(0, stop).filter(isKnown).at(-1);
  const after = [...day.marks.slice(stop + 1), day.turnedBackAt, day.backAt].find(isKnown) ?? now;

  const isNextDay = before !== undefined && time < clockAt(place, before, day.date);
  const instant = instantAt(place, day.date, time + (isNextDay ? DAY_MIN : 0));
  if (instant > after || instant + MINUTE_MS <= (before ?? 0)) return null;

  const marks = Array.from({ length: Math.max(day.marks.length, stop + 1) }, (_, index) =>
    index === stop ? instant : (day.marks[index] ?? null),
  );

  return { ...day, marks };
}
