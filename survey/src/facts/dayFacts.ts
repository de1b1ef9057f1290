import type { Spot } from '@cengia/core/distance';

import type { Day } from '../day/day';
import type { Site } from '../day/site';
import { familiarName } from '../names';
import {
  APPROACH_SLACK_MIN,
  areAtOdds,
  type Facts,
  figure,
  minutesFigure,
  MOST_OF_A_DAY,
  positionOf,
} from './figures';

type Landmark = NonNullable<Facts['landmarks']>[number];

type Mapped = Spot & { names?: string[]; altM?: number | null };

const ITALIAN_WORDS =
  'rifugio malga bivacco cima monte punta passo parcheggio funivia di del della';

/** One of its names, in the language of the route's own facts. */
function nameOf({ listed, reported }: Site, mapped: string | null | undefined): string | null {
  const { name, altNames, endsAt, municipality, country } = listed;
  const { hut, lift, dayTop, dayFrom } = reported ?? {};
  const written = [name, altNames, endsAt, municipality, hut, lift, dayTop?.name, dayFrom?.name];

  return mapped
    ? familiarName(mapped, [...written, country === 'IT' ? ITALIAN_WORDS : ''].join())
    : null;
}

/** As the map has it, or else from fine terrain. */
async function altitudeOf({ district }: Site, place: Mapped): Promise<number | null> {
  const [ground] = await district.terrain.groundAt([place]);

  return place.altM ?? figure(ground?.fine) ?? null;
}

async function landmarksOf(site: Site, day: Day): Promise<Landmark[]> {
  const { lift } = day;
  const landmarks: Landmark[] = [];

  const places: [Landmark['kind'], Mapped | null | undefined][] = [
    ['nearest_parking', site.parking ? null : day.nearestParking],
    ['lift_bottom', lift && { ...lift.first.bottom, names: lift.first.names }],
    ['lift_top', lift?.walk.place],
    ['hut', day.hut],
    ['summit', day.summit?.place],
  ];

  for (const [kind, place] of places) {
    if (!place) continue;

    const altM = await altitudeOf(site, place);
    landmarks.push({ kind, name: nameOf(site, place.names?.[0]), ...positionOf(place), altM });
  }

  return landmarks;
}

/** Whether reports have people get there so much sooner that the map must lack their path. */
function isDetour({ reported }: Site, minutes: number): boolean {
  const [approachMin, dayMin] = [reported?.approachMin ?? NaN, reported?.dayMin ?? NaN];
  const isSlower = minutes > approachMin && areAtOdds(minutes, approachMin, APPROACH_SLACK_MIN);

  return isSlower || minutes > MOST_OF_A_DAY * dayMin;
}

/** An approach is shown only if both its ends are certain, and its ascent only from fine terrain. */
async function approachFacts(site: Site, { approach, back }: Day): Promise<Facts> {
  if (!approach || isDetour(site, approach.walk.minutes)) return {};

  const { walk, from, isTheDays } = approach;
  const start = {
    ...from,
    name: nameOf(site, from.name),
    altM: await altitudeOf(site, walk.place),
  };
  const ascent = { approachAscentM: figure(walk.climb?.upM, 10) };

  const level = {
    approachMin: minutesFigure(walk.minutes),
    approachLengthM: figure(walk.lengthM, 10),
  };

  const isDisputed = areAtOdds(site.reported?.approachMin ?? NaN, walk.minutes, APPROACH_SLACK_MIN);
  const showsLevel = isTheDays && site.startKnown && walk.climb !== null && !isDisputed;
  const showsAscent = showsLevel && walk.isFine;

  return {
    dayFrom: isTheDays ? start : undefined,
    ...(showsLevel && level),
    ...(showsAscent && ascent),
    rough: {
      ...(!showsLevel && level),
      ...(!showsAscent && ascent),
      ...(back && {
        backMin: minutesFigure(back.minutes),
        backAscentM: figure(back.climb?.upM, 10),
      }),
    },
  };
}

/** The places that serve a route, and the walks that make up its day. */
export async function dayFacts(site: Site, day: Day): Promise<Facts> {
  const { rough, ...approach } = await approachFacts(site, day);
  const landmarks = await landmarksOf(site, day);
  const onward = day.summit?.onward;

  return {
    landmarks: landmarks.length > 0 ? landmarks : undefined,
    hut: landmarks.find(({ kind }) => kind === 'hut')?.name,
    ...approach,
    rough: {
      ...rough,
      summitLengthM: figure(onward?.lengthM, 10),
      summitAscentM: figure(onward?.climb?.upM, 10),
    },
  };
}
