import { latestFirst, shiftDay } from '../days';
import { HAZARDS, type SeenHazard } from '../routes';
import type { Sighting } from './schema';

export const RECENT_DAYS = 30;

/** The oldest day whose conditions are still shown. */
export function firstRecentDay(today: string): string {
  return shiftDay(today, -RECENT_DAYS);
}

/** By the day on the route, however much later it was sent. Ties keep the server's order. */
export const newestFirst = latestFirst<Sighting>(({ date, createdAt }) => date + createdAt);

function latestOfEach(seen: { hazard: string; date: string }[]): SeenHazard[] {
  const inOrder = [...seen].sort(latestFirst(({ date }) => date));

  return HAZARDS.flatMap((hazard) => {
    const latest = inOrder.find((each) => each.hazard === hazard);

    return latest ? { hazard, date: latest.date } : [];
  });
}

/** When each hazard was last seen. */
export function hazardsIn(sightings: Sighting[]): SeenHazard[] {
  return latestOfEach(
    sightings.flatMap(({ conditions, date }) => conditions.map((hazard) => ({ hazard, date }))),
  );
}

/** Those that are still to be warned of today, each once. */
export function recentHazards(hazards: SeenHazard[], today: string): SeenHazard[] {
  return latestOfEach(hazards).filter(({ date }) => date >= firstRecentDay(today));
}
