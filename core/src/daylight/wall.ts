import { getPosition } from 'suncalc';

import type { RouteFacts } from '../routes';
import { DAY_MIN } from './clock';
import { skylineAt } from './skyline';
import { type Daylight, daylightAt, instantOf } from './sun';
import type { Place } from './zones';

export const PARTS_OF_DAY = ['morning', 'midday', 'afternoon'] as const;
export type PartOfDay = (typeof PARTS_OF_DAY)[number];

const STEP_MIN = 5;
const HALF_HOUR = 30;

/** Midday reaches this far to either side of the sun's highest point. */
const MIDDAY_REACH_MIN = 90;

/** A part of the day is sunny with this much sun. */
const SUNNY_PART_MIN = 60;

type Wall = Place & Pick<RouteFacts, 'aspect' | 'horizon'>;

export interface SunSample {
  time: number;
  /** The heights, in degrees, of the sun and of the skyline under or over it. */
  sun: number;
  skyline: number;
  lit: boolean;
}

interface Spell {
  from: number;
  until: number;
}

/** Fine terrain gives times, and coarse terrain only parts of the day. */
export type WallSun = { samples: SunSample[] } & (
  { fine: true; spells: Spell[] } | { fine: false; parts: PartOfDay[] }
);

/** Runs of the clock's half hours that are mostly sunny. */
function spellsOf(litTimes: number[]): Spell[] {
  const spells: Spell[] = [];

  for (let from = 0; from < DAY_MIN; from += HALF_HOUR) {
    const until = from + HALF_HOUR;
    const litMin = litTimes.filter((time) => time >= from && time < until).length * STEP_MIN;
    if (litMin <= HALF_HOUR / 2) continue;

    const last = spells.at(-1);
    if (last?.until === from) last.until = until;
    else spells.push({ from, until });
  }

  return spells;
}

function partsOf(litTimes: number[], { sunrise, sunset }: Daylight): PartOfDay[] {
  const noon = (sunrise + sunset) / 2;

  function partAt(time: number): PartOfDay {
    if (Math.abs(time - noon) <= MIDDAY_REACH_MIN) return 'midday';

    return time < noon ? 'morning' : 'afternoon';
  }

  return PARTS_OF_DAY.filter(
    (part) => litTimes.filter((time) => partAt(time) === part).length * STEP_MIN >= SUNNY_PART_MIN,
  );
}

/** When the cable has sun under a clear sky. Null where its skyline or its clocks are not known. */
export function sunOnWall(wall: Wall, day: string): WallSun | null {
  const { horizon, aspect, lat, lng } = wall;
  const daylight = horizon && daylightAt(wall, day);
  if (!daylight) return null;

  const samples: SunSample[] = [];

  for (let time = daylight.sunrise; time <= daylight.sunset; time += STEP_MIN) {
    const { azimuth, altitude } = getPosition(new Date(instantOf(time, daylight)), lat, lng);
    const skyline = skylineAt(horizon, aspect, azimuth);

    samples.push({ time, sun: Math.max(altitude, 0), skyline, lit: altitude > skyline });
  }

  const litTimes = samples.filter(({ lit }) => lit).map(({ time }) => time);

  return horizon.fine
    ? { samples, fine: true, spells: spellsOf(litTimes) }
    : { samples, fine: false, parts: partsOf(litTimes, daylight) };
}
