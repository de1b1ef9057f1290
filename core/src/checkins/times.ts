import { z } from 'zod';

import { DAY_MIN } from '../daylight/clock';

export const CLIMB_MINUTES_MAX = 7 * DAY_MIN;

/** The moments of a day out, in their order. */
export const MARKS = ['setOff', 'atCable', 'atExit', 'back'] as const;
type Mark = (typeof MARKS)[number];

/** `HH:MM`, by the clock of the place. */
const clockTime = z.iso.time({ precision: z.TimePrecision.Minute }).nullable().default(null);

export const climbTimesSchema = z.object({
  setOff: clockTime,
  atCable: clockTime,
  atExit: clockTime,
  back: clockTime,
  /** The whole day, for when only its length is known. `setOff` and `back` together overrule it. */
  totalMin: z.int().min(1).max(CLIMB_MINUTES_MAX).nullable().default(null),
});
export type ClimbTimes = z.infer<typeof climbTimesSchema>;

export const NO_TIMES = climbTimesSchema.parse({});

/** Minutes from the first midnight. A time that is earlier than the one before is on the next day. */
function onOneLine(times: ClimbTimes): Map<Mark, number> {
  const line = new Map<Mark, number>();
  let latest = 0;

  for (const mark of MARKS) {
    const time = times[mark];
    if (!time) continue;

    const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
    latest += (minutes - (latest % DAY_MIN) + DAY_MIN) % DAY_MIN;
    line.set(mark, latest);
  }

  return line;
}

/** A day may pass midnight. Times that span 24 hours or more are out of order. */
export function areInOrder(times: ClimbTimes): boolean {
  const line = [...onOneLine(times).values()];

  return (line.at(-1) ?? 0) - (line[0] ?? 0) < DAY_MIN;
}

export type Durations = Record<
  'approachMin' | 'ferrataMin' | 'descentMin' | 'totalMin',
  number | null
>;

/** How long each stage took. One that lacks its start or its end is null. */
export function durationsOf(times: ClimbTimes | null): Durations {
  const line = onOneLine(times ?? NO_TIMES);

  function between(first: Mark, last: Mark): number | null {
    const [start, end] = [line.get(first), line.get(last)];

    return start === undefined || end === undefined ? null : end - start;
  }

  return {
    approachMin: between('setOff', 'atCable'),
    ferrataMin: between('atCable', 'atExit'),
    descentMin: between('atExit', 'back'),
    totalMin: between('setOff', 'back') ?? times?.totalMin ?? null,
  };
}
