import type { Daylight } from '../daylight';
import { isInSeason } from '../routes';
import type { PlannedDay } from './schema';

const STORM_MONTHS = { from: 5, until: 9 };
const OFF_THE_CABLE_BY = 13 * 60;

/** A time by which a part of the day should be over. */
export interface Limit {
  name: 'storms' | 'lastLift' | 'sunset' | 'home';
  at: number;
  /** The index of the stop that should be reached by then. */
  stop: number;
  marginMin: number;
}

interface Day extends Pick<PlannedDay, 'date' | 'plan'> {
  /** Whether the exit is not yet the end of the steel, which draws lightning. */
  cableBelow: boolean;
  daylight: Daylight | null;
  lastStop: number;
}

export function limitsOf({ date, plan, cableBelow, daylight, lastStop }: Day): Limit[] {
  const atTheEnd = { stop: lastStop, marginMin: plan.marginMin };
  const limits: Limit[] = [];

  if (isInSeason(STORM_MONTHS, date)) {
    const stop = cableBelow ? lastStop : lastStop - 1;

    limits.push({ name: 'storms', at: OFF_THE_CABLE_BY, stop, marginMin: 0 });
  }

  if (plan.lastLift !== null) limits.push({ name: 'lastLift', at: plan.lastLift, ...atTheEnd });
  if (daylight) limits.push({ name: 'sunset', at: daylight.sunset, ...atTheEnd });

  return limits;
}

export interface Standing {
  /** `tight` is in time, with less than the margin. */
  verdict: 'met' | 'tight' | 'missed';
  /** Negative where the limit is missed. */
  spareMin: number;
  /** Whether an estimate has gone into that. */
  estimated: boolean;
}

export function standingTo(
  limit: Pick<Limit, 'at' | 'marginMin'>,
  time: number,
  estimated = false,
): Standing {
  const spareMin = limit.at - time;
  if (spareMin < 0) return { verdict: 'missed', spareMin, estimated };

  return { verdict: spareMin < limit.marginMin ? 'tight' : 'met', spareMin, estimated };
}
