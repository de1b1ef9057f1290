import { addsUp, addUp, type DayTimes, STAGE_TIMES, type StageTimes } from './addUp';
import { timeOnRoute } from './duration';
import type { RouteFacts } from './schema';

type Time = keyof DayTimes;

const WALKS = ['approachMin', 'descentMin'] as const;

function without(times: DayTimes, loose: Time[]): DayTimes {
  return { ...times, ...Object.fromEntries(loose.map((name) => [name, null])) };
}

/** An estimate is seldom out by half. Past that, it is the day that was too short. */
function squeezes(given: DayTimes, likely: StageTimes): boolean {
  const leastMin = STAGE_TIMES.reduce(
    (total, name) => total + (given[name] ?? likely[name] / 2),
    0,
  );

  return given.dayMin !== null && given.dayMin < leastMin;
}

/**
 * The times that give way to edited ones: estimates first, then a reported day, then reported
 * walks. A moderator's never does, nor a recorded time on route, so some edits cannot add up.
 */
export function timesAfter(facts: RouteFacts, edits: Partial<RouteFacts>): Partial<DayTimes> {
  if (![...STAGE_TIMES, 'dayMin'].some((name) => name in edits)) return {};

  const edited = { ...facts, ...edits };
  const among = (list: string[], names: readonly Time[]): Time[] =>
    names.filter((name) => list.includes(name) && !(name in edits));

  const estimates = among(facts.estimated, [...WALKS, 'dayMin']);
  const withDay = [...estimates, ...among(facts.reported, ['dayMin'])];
  const withWalks = [...withDay, ...among(facts.reported, WALKS)];

  const { approachMin, descentMin } = edited;
  const durationMin = edited.durationMin ?? timeOnRoute(facts)?.minutes;

  // With a stage of no known length, a day that has become too short cannot be worked out anew.
  if (!approachMin || !durationMin || !descentMin) {
    return addsUp(edited) || !withDay.includes('dayMin') ? {} : { dayMin: null };
  }

  const likely = { approachMin, durationMin, descentMin };
  const possible = [estimates, withDay, withWalks]
    .map((loose) => without(edited, loose))
    .filter(addsUp);
  const given = possible.find((each) => !squeezes(each, likely)) ?? possible.at(-1);

  return given ? addUp(given, likely) : {};
}
