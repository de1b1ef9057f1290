import { getPosition, getTimes } from 'suncalc';

import { HOUR_MS } from '../days';
import type { RouteFacts } from '../routes';
import { skylineAt } from './skyline';
import { type PartOfDay, PARTS_OF_DAY } from './wall';

/** Midday lies around the sun's highest point, with the morning before it and the afternoon after. */
const HOURS_A_PART = 3;

/** The middles of a part's half hours, in hours from its own middle. */
const SAMPLES = [-1.25, -0.75, -0.25, 0.25, 0.75, 1.25];

type SunPath = ReturnType<typeof getPosition>[];

type Wall = Pick<RouteFacts, 'lat' | 'aspect' | 'horizon'>;

/** Counted from its highest point, the sun takes the same path at every longitude. */
function sunPathAt(lat: number, day: string, part: PartOfDay): SunPath {
  const noon = getTimes(new Date(`${day}T12:00:00Z`), lat, 0).solarNoon.getTime();
  const middle = (PARTS_OF_DAY.indexOf(part) - 1) * HOURS_A_PART;

  return SAMPLES.map((hours) => getPosition(new Date(noon + (middle + hours) * HOUR_MS), lat, 0));
}

/**
 * For comparing many walls: the share of one part of a day in which each has sun under a clear sky.
 * Null where its skyline is not known.
 */
export function sunShareOn(day: string, part: PartOfDay): (wall: Wall) => number | null {
  const paths = new Map<number, SunPath>();

  return ({ lat, aspect, horizon }) => {
    if (!horizon) return null;

    // Skylines are in whole degrees, so half a degree of latitude is close enough.
    const band = Math.round(lat * 2) / 2;
    const path = paths.get(band) ?? sunPathAt(band, day, part);
    paths.set(band, path);

    const lit = path.filter((sun) => sun.altitude > skylineAt(horizon, aspect, sun.azimuth));

    return lit.length / path.length;
  };
}
