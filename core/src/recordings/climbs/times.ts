import { type ClimbTimes, NO_TIMES } from '../../checkins';
import { clockAt, DAY_MIN, MINUTE_MS, writeClockTime } from '../../daylight';
import type { Trace } from '../trace';
import { type Span, walkAround } from '../walk';
import type { Sign } from './signs';

/** A check-in's times lie within a day, which is an hour short when the clocks go forward. */
const LONGEST_MS = (DAY_MIN - 61) * MINUTE_MS;

/**
 * By the mountain's clock, or null for a line with no times. Where one walk takes several
 * ferratas, the first has its start and the last its end, so that no stage holds another climb.
 */
export function timesOf(trace: Trace, sign: Sign, others: Sign[] = []): ClimbTimes | null {
  const { route, strength, from, to } = sign;
  const instantOf = (index: number): number => trace[index]?.timeMs ?? NaN;
  const timeAt = (index: number): string => writeClockTime(clockAt(route, instantOf(index)));

  const walk = walkAround(trace, sign);
  const fitsADay = (span: Span): boolean => instantOf(span.to) - instantOf(span.from) < LONGEST_MS;
  if (!fitsADay(sign)) return null;

  const isFirst = !others.some((other) => other.from >= walk.from && other.from < from);
  const isLast = !others.some((other) => other.to <= walk.to && other.from > from);
  const hasBothEnds = strength !== 'partly' && strength !== 'nearby';

  return {
    ...NO_TIMES,
    ...(fitsADay(walk) && isFirst && { setOff: timeAt(walk.from) }),
    ...(hasBothEnds && { atCable: timeAt(from), atExit: timeAt(to) }),
    ...(fitsADay(walk) && isLast && { back: timeAt(walk.to) }),
  };
}
