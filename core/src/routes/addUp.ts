import type { RouteFacts } from './schema';

export const STAGE_TIMES = ['approachMin', 'durationMin', 'descentMin'] as const;
export type StageTimes = Record<(typeof STAGE_TIMES)[number], number>;

export type DayTimes = Pick<RouteFacts, keyof StageTimes | 'dayMin'>;

/** No stage is shorter, and estimates are no finer. */
const STEP_MIN = 5;

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * The times that are not `given`, so that the stages add up to the day. Such stages share what the
 * day leaves over, each by how long it is `likely` to be. Such a day is as long as its stages are
 * likely to be, and at least `leastDayMin` if any of them is unsure.
 */
export function addUp(given: DayTimes, likely: StageTimes, leastDayMin = 0): Partial<DayTimes> {
  const unknown = STAGE_TIMES.filter((name) => given[name] === null);
  const leastMin = sum(STAGE_TIMES.map((name) => given[name] ?? STEP_MIN));

  const likelyMin = Math.max(sum(STAGE_TIMES.map((name) => likely[name])), leastDayMin);
  const roundedMin = unknown.length > 0 ? Math.ceil(likelyMin / STEP_MIN) * STEP_MIN : 0;
  const dayMin = given.dayMin ?? Math.max(leastMin, roundedMin);

  const times: Partial<DayTimes> = given.dayMin === null ? { dayMin } : {};
  let spareMin = dayMin - leastMin;

  unknown.forEach((name, index) => {
    const share = likely[name] / sum(unknown.slice(index).map((stage) => likely[stage]));
    const extraMin = share === 1 ? spareMin : Math.round((spareMin * share) / STEP_MIN) * STEP_MIN;
    spareMin -= extraMin;

    // `durationMin` is only ever a recorded time. `timeOnRoute` gives the ferrata what is left.
    if (name !== 'durationMin') times[name] = STEP_MIN + extraMin;
  });

  return times;
}

/** Whether the stages make up the day, or leave it room for those that are not recorded. */
export function addsUp({ dayMin, ...stages }: DayTimes): boolean {
  if (dayMin === null) return true;

  const leastMin = sum(STAGE_TIMES.map((name) => stages[name] ?? STEP_MIN));

  return STAGE_TIMES.some((name) => stages[name] === null)
    ? leastMin <= dayMin
    : leastMin === dayMin;
}
