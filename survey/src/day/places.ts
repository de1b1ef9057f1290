import { metresBetween } from '@cengia/core/distance';
import { sort } from 'd3-array';

import type { Place } from '../extract/mapData';
import { REACH_M } from '../extract/readExtract';
import { type Walk, walk } from '../paths/walk';
import { bestNamed, type Site, walkIn } from './site';

export interface Summit {
  place: Place;
  /** From the exit, unless the summit lies along the cable. */
  onward: Walk | null;
}

const HUT = { reachM: 4000, minutes: 60 };
const SUMMIT = { reachM: 3000, slackM: 30 };

/** The less that ties a summit to a route, the nearer it must be, and the closer to a path. */
const SUMMIT_LIMITS = {
  reported: { minutes: 240, offPathM: 250 },
  namesake: { minutes: 100, offPathM: 250 },
  other: { minutes: 30, offPathM: 60 },
};

/** On the way to a summit, a ferrata is as good as a path. */
const ANY_WAY = (): number => 1;

export function fromNearestParking(site: Site): Promise<Walk<Place> | null> {
  return walkIn(site, site.district.map.placesNear(site.start, REACH_M, 'parking'));
}

export function fromNamedHut(site: Site, name: string): Promise<Walk<Place> | null> {
  const { district, start } = site;
  const huts = district.map.placesNear(start, REACH_M, 'hut', 'bivouac');

  return walkIn(site, bestNamed(huts, name));
}

/** The hut that reports name, or else the one that is soonest reached from either end. */
export async function servingHut(site: Site): Promise<Place | undefined> {
  const { district, start, exit } = site;
  const name = site.listed.hut ?? site.reported?.hut;
  const named = name && (await fromNamedHut(site, name));
  if (named) return named.place;

  const [below, above] = [
    await walkIn(site, district.map.placesNear(start, HUT.reachM, 'hut')),
    await walk(district, 'from', exit, district.map.placesNear(exit, HUT.reachM, 'hut')),
  ];

  const nearer = (above?.minutes ?? Infinity) < (below?.minutes ?? Infinity) ? above : below;

  return nearer && nearer.minutes <= HUT.minutes ? nearer.place : undefined;
}

/** A summit that the cable passes adds nothing to the day. */
async function onTo(
  site: Site,
  summits: Place[],
  tie: keyof typeof SUMMIT_LIMITS,
): Promise<Summit | null> {
  const { district, exit, grounds } = site;
  const { minutes, offPathM } = SUMMIT_LIMITS[tie];

  const passed = summits.find((summit) => {
    const reachM = Math.min(offPathM, metresBetween(exit, summit) / 2);

    return grounds.some((spot) => metresBetween(spot, summit) < reachM);
  });
  if (passed) return { place: passed, onward: null };

  const byPaths = summits.filter((summit) =>
    district.network.doorsOf(summit).some(({ metres }) => metres <= offPathM),
  );
  const onward = await walk(district, 'from', exit, byPaths, ANY_WAY);

  return onward && onward.minutes <= minutes ? { place: onward.place, onward } : null;
}

/** The summit that the route is said to lead to or is named after, or else one just above it. */
export async function servingSummit(site: Site): Promise<Summit | null> {
  const { district, listed, reported, exit, grounds } = site;
  const { name: topName, altM: topM = Infinity } = reported?.dayTop ?? {};

  // A summit above the day's reported top is not part of the day.
  const summits = sort(
    district.map
      .placesNear(exit, SUMMIT.reachM, 'summit')
      .filter(({ altM }) => (altM ?? 0) < topM + SUMMIT.slackM),
    ({ altM }) => -(altM ?? 0),
  );

  const namesakes = bestNamed(summits, listed.endsAt, listed.name, ...(listed.altNames ?? []));

  const named =
    (await onTo(site, bestNamed(summits, topName), 'reported')) ??
    (await onTo(site, namesakes, 'namesake'));
  if (named || grounds.length === 0) return named;

  const nearest = await onTo(site, summits, 'other');
  const { upM = 0, downM = 0 } = nearest?.onward?.climb ?? {};

  return downM - upM <= SUMMIT.slackM ? nearest : null;
}
