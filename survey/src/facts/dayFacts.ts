import type { Spot } from '@cengia/core/search';

import type { Day } from '../day/day';
import type { Terrain } from '../terrain/terrain';
import { type Facts, figure, minutesFigure, positionOf } from './figures';

type Landmark = NonNullable<Facts['landmarks']>[number];

type Mapped = Spot & { names?: string[]; altM?: number | null };

/** As the map has it, or else from fine terrain. */
async function altitudeOf(terrain: Terrain, place: Mapped): Promise<number | null> {
  const [ground] = await terrain.groundAt([place]);

  return place.altM ?? figure(ground?.fine) ?? null;
}

async function landmarksOf(terrain: Terrain, day: Day): Promise<Landmark[]> {
  const { lift } = day;
  const landmarks: Landmark[] = [];

  const places: [Landmark['kind'], Mapped | null | undefined][] = [
    ['nearest_parking', day.fromConfirmedParking ? null : day.fromNearestParking?.place],
    ['lift_bottom', lift && { ...lift.first.bottom, names: lift.first.names }],
    ['lift_top', lift?.walk.place],
    ['hut', day.hut],
    ['summit', day.summit?.place],
  ];

  for (const [kind, place] of places) {
    if (!place) continue;

    const altM = await altitudeOf(terrain, place);
    landmarks.push({ kind, name: place.names?.[0] ?? null, ...positionOf(place), altM });
  }

  return landmarks;
}

/** An approach is shown only if both its ends are certain, and its ascent only from fine terrain. */
async function approachFacts(
  terrain: Terrain,
  { approach }: Day,
  startKnown: boolean,
): Promise<Facts> {
  if (!approach) return {};

  const { walk, from, isTheDays } = approach;
  const dayFrom = isTheDays ? { ...from, altM: await altitudeOf(terrain, walk.place) } : undefined;
  const ascent = { approachAscentM: figure(walk.climb?.upM, 10) };

  const level = {
    approachMin: minutesFigure(walk.minutes),
    approachLengthM: figure(walk.lengthM, 10),
  };

  if (!isTheDays || !startKnown || !walk.climb) return { dayFrom, rough: { ...level, ...ascent } };

  return walk.isFine ? { dayFrom, ...level, ...ascent } : { dayFrom, ...level, rough: ascent };
}

/** The places that serve a route, and the walks that make up its day. */
export async function dayFacts(terrain: Terrain, day: Day, startKnown: boolean): Promise<Facts> {
  const { rough, ...approach } = await approachFacts(terrain, day, startKnown);
  const landmarks = await landmarksOf(terrain, day);
  const { back } = day;
  const onward = day.summit?.onward;

  return {
    landmarks: landmarks.length > 0 ? landmarks : undefined,
    hut: day.hut?.names[0],
    ...approach,
    rough: {
      ...rough,
      summitLengthM: figure(onward?.lengthM, 10),
      summitAscentM: figure(onward?.climb?.upM, 10),
      backMin: back ? minutesFigure(back.minutes) : undefined,
      backAscentM: figure(back?.climb?.upM, 10),
    },
  };
}
