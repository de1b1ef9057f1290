import { latestFirst, shiftDay } from '../days';
import { type Condition, HAZARDS, type Sighting } from './schema';

export const RECENT_DAYS = 30;

/** The oldest day whose conditions are still shown. */
export function firstRecentDay(today: string): string {
  return shiftDay(today, -RECENT_DAYS);
}

/** By the day on the route, however much later it was sent. Ties keep the server's order. */
export const newestFirst = latestFirst<Sighting>(({ date, createdAt }) => date + createdAt);

/** When each hazard was last seen, given sightings newest first. */
export function hazardsIn(sightings: Sighting[]): { hazard: Condition; date: string }[] {
  return HAZARDS.flatMap((hazard) => {
    const latest = sightings.find(({ conditions }) => conditions.includes(hazard));

    return latest ? { hazard, date: latest.date } : [];
  });
}
