import { metresBetween, type Spot } from '@cengia/core/distance';
import { least } from 'd3-array';

import type { Lift } from '../extract/mapData';
import { REACH_M } from '../extract/readExtract';
import type { Walk } from '../paths/walk';
import { heightOf, riseBetween } from '../terrain/profile';
import type { Ground } from '../terrain/terrain';
import { bestNamed, type Site, walkIn } from './site';

/** A lift's top station. */
interface Top extends Ground {
  lift: Lift;
  names: string[];
  bottom: Ground;
}

export interface ServingLift {
  walk: Walk<Top>;
  /** The lowest of the lifts that lead up to it, one after another. */
  first: Top;
  /** Whether this is the very station that a report counts from. */
  isNamed: boolean;
}

/** How far people walk from one lift to the next, and from the car to the first. */
const CHANGE_M = 250;
export const PARKING_M = 600;

const TWIN_STATION_M = 100;
const HEIGHT_SLACK_M = 70;
const LONGEST_WALK_MIN = 240;

/** With no source to say so, a lift serves a route only if it saves this much of the walk. */
const LEAST_SAVING = { minutes: 45, share: 1 / 3 };

/** Whether a report, or else the listing, says that a lift is used. */
export function isByLift({ listed, reported }: Site): boolean {
  if (reported?.dayFrom?.kind === 'lift') return true;

  return reported?.usesLift ?? listed.features?.includes('cable_car') ?? false;
}

async function topsNear(site: Site): Promise<Top[]> {
  const { district, start } = site;
  const near = district.map.liftsNear(start, REACH_M);
  const lifts = near.filter((lift) => lift.hasCabins || isByLift(site));
  const ends = await district.terrain.groundAt(lifts.flatMap((lift) => lift.ends));

  return lifts.flatMap((lift, index) => {
    const [first, last] = ends.slice(2 * index);
    if (!first || !last) return [];

    const [bottom, top] = riseBetween(first, last) < 0 ? [last, first] : [first, last];

    return { ...top, lift, names: lift.names, bottom };
  });
}

/** Every lift by which this one is reached, itself first. */
function chainBelow(top: Top, tops: Top[]): Top[] {
  const chain = new Set([top]);

  for (const { bottom } of chain) {
    for (const next of tops) if (metresBetween(next, bottom) < CHANGE_M) chain.add(next);
  }

  return [...chain];
}

function firstOf(top: Top, tops: Top[], parking: Spot | null): Top {
  const cabins = tops.filter(({ lift }) => lift.hasCabins);

  const first = parking
    ? least(chainBelow(top, tops), ({ bottom }) => metresBetween(bottom, parking))
    : least(chainBelow(top, cabins), ({ bottom }) => heightOf(bottom));

  return first ?? top;
}

/** The stations that fit what is written of the day's lift: its top's height, else its name. */
function namedTops({ listed, reported }: Site, tops: Top[]): Top[] {
  const from = reported?.dayFrom?.kind === 'lift' ? reported.dayFrom : null;
  const isAtHeight = (top: Top): boolean =>
    !from?.altM || Math.abs(heightOf(top) - from.altM) <= HEIGHT_SLACK_M;

  const possible = tops.filter(isAtHeight);
  const names = from ? [from.name, reported?.lift] : [reported?.lift, listed.trailhead];
  const [named] = names.map((name) => bestNamed(possible, name)).filter((some) => some.length > 0);

  return named ?? (from?.altM ? possible : []);
}

/** The tops that can be ridden to from a car park. */
function topsAbove(parking: Spot | null, tops: Top[]): Top[] {
  if (!parking) return [];

  return tops.filter(
    (top) => metresBetween(firstOf(top, tops, parking).bottom, parking) < PARKING_M,
  );
}

/** Many mapped lifts run only for skiers, so a chair lift serves only where a source has a lift. */
export async function servingLift(site: Site, fromRoad: Walk | null): Promise<ServingLift | null> {
  const { parking, reported } = site;
  if (reported?.usesLift === false) return null;

  const tops = await topsNear(site);
  const cabins = tops.filter(({ lift }) => lift.hasCabins);
  const ridden = topsAbove(parking, tops);
  const roadMin = fromRoad?.minutes ?? Infinity;
  const named = isByLift(site) ? namedTops(site, tops) : [];

  const choices: [Top[], number][] = isByLift(site)
    ? [
        [named.filter((top) => ridden.includes(top)), Infinity],
        [named, Infinity],
        [ridden, roadMin],
        [cabins, roadMin],
        [tops, roadMin],
      ]
    : [[cabins, Math.min(roadMin - LEAST_SAVING.minutes, roadMin * (1 - LEAST_SAVING.share))]];

  for (const [choice, longestMin] of choices) {
    const best = await walkIn(site, choice);
    if (!best || best.minutes > Math.min(longestMin, LONGEST_WALK_MIN)) continue;

    // Of the lifts that end at one station, the main one comes from lowest down.
    const twins = choice.filter((top) => metresBetween(top, best.place) < TWIN_STATION_M);
    const place = least(twins, ({ bottom }) => heightOf(bottom)) ?? best.place;

    return {
      walk: { ...best, place },
      first: firstOf(place, tops, parking),
      isNamed: named.includes(place),
    };
  }

  return null;
}
