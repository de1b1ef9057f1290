import { metresBetween } from '@cengia/core/distance';
import { ASPECTS } from '@cengia/core/routes';

import type { Day } from '../day/day';
import type { Site } from '../day/site';
import type { Way } from '../extract/mapData';
import type { Cable } from '../lines/cable';
import { metresOn } from '../paths/network';
import { heightOf } from '../terrain/profile';
import { APPROACH_SLACK_MIN, areAtOdds, type Facts, MOST_OF_A_DAY } from './figures';

type Doubt = string | false | null | undefined;
type Figure = number | null | undefined;

const { round } = Math;

const HEIGHT_SLACK_M = 150;

function atOdds(what: string, reported: Figure, measured: Figure, slack: number): Doubt {
  if (typeof reported !== 'number' || typeof measured !== 'number') return null;

  return (
    areAtOdds(reported, measured, slack) &&
    `${what} is reported as ${reported}, measured as ${round(measured)}`
  );
}

function heightsAtOdds(what: string, reported: Figure, measured: Figure): Doubt {
  const isOff = Math.abs((reported ?? NaN) - (measured ?? NaN)) > HEIGHT_SLACK_M;

  return isOff && `${what} is reported at ${reported} m, measured at ${round(measured ?? NaN)} m`;
}

function ofLine({ listed }: Site, cable: Cable | null): Doubt[] {
  if (!cable) return [];

  const { line, course, fragment } = cable;
  if (fragment) return [`its line seems to be a fragment: ${fragment}`];

  const gapsM = course.lengthM - metresOn(course.legs);
  const offM = Math.min(...course.grounds.map((ground) => metresBetween(ground, listed)));

  return [
    line.foundBy === 'position' && 'its line was found by position alone',
    line.mappedM > 3 * course.lengthM &&
      `its line branches: ${round(course.lengthM)} m of ${round(line.mappedM)} m were measured`,
    gapsM > 100 && `its line has ${round(gapsM)} m of gaps`,
    offM > Math.max(300, listed.lengthM ?? 0) && `it is listed ${round(offM)} m from its line`,
  ];
}

function ofWall({ reported }: Site, facts: Facts): Doubt[] {
  const [said, found] = [reported?.aspect, facts.aspect];
  const turn = said && found ? Math.abs(ASPECTS.indexOf(said) - ASPECTS.indexOf(found)) : 0;

  return [
    turn > 1 && turn < 7 && `its aspect is reported as ${said}, measured as ${found}`,
    heightsAtOdds('its start', reported?.cable?.startAltM, facts.startAltM),
    heightsAtOdds('its exit', reported?.cable?.exitAltM, facts.exitAltM),
  ];
}

async function ofParking({ district, parking, reported }: Site, day: Day): Promise<Doubt[]> {
  if (!parking) return [];

  if (day.approach?.from.kind === 'lift' && day.lift) {
    const metres = round(metresBetween(parking, day.lift.first.bottom));

    return [metres > 1000 && `its car park lies ${metres} m from its lift`];
  }

  if (reported?.dayFrom && reported.dayFrom.kind !== 'road') return [];
  if (!day.fromConfirmedParking) return ['no mapped path leads to it from its car park'];

  const [ground] = await district.terrain.groundAt([parking]);

  return [heightsAtOdds('its car park', reported?.dayFrom?.altM, ground && heightOf(ground))];
}

function ofDay(
  { district, listed, reported, ways }: Site,
  { approach, summit, back }: Day,
  facts: Facts,
): Doubt[] {
  if (!approach) return ['no mapped path leads to it from any car park'];
  if (!approach.isTheDays) return [];

  const { walk } = approach;
  const others = (way: Way): boolean => {
    const id = district.routeWays.get(way);

    return id !== undefined && !ways.includes(way) && !reported?.dayTakes?.includes(id);
  };

  const cabledM = round(metresOn(walk.legs, others));
  const crossing = cabledM > 200 && `its approach runs over ${cabledM} m of another ferrata`;
  if (!facts.startKnown || !walk.climb) return [crossing];

  const gainM = listed.gainM ?? facts.gainM ?? facts.rough?.gainM ?? 0;
  const leastAscentM = walk.climb.upM + gainM;
  const ascentM = leastAscentM + (summit?.onward?.climb?.upM ?? 0) + (back?.climb?.upM ?? 0);
  const dayAscentM = reported?.dayAscentM;

  return [
    crossing,
    atOdds('its approach in minutes', reported?.approachMin, walk.minutes, APPROACH_SLACK_MIN),
    atOdds(
      "its day's ascent",
      dayAscentM,
      (dayAscentM ?? 0) < leastAscentM ? leastAscentM : Math.min(ascentM, dayAscentM ?? 0),
      100,
    ),
    walk.minutes > MOST_OF_A_DAY * (reported?.dayMin ?? NaN) &&
      `its day is reported as ${reported?.dayMin} minutes, and its approach alone takes ${round(walk.minutes)}`,
  ];
}

/** Whether reports have the cable begin elsewhere, as when the mapped line holds the walk to it. */
export function isStartDisputed({ reported }: Site, { approach }: Day, facts: Facts): boolean {
  if (!facts.startKnown) return false;
  if (heightsAtOdds('its start', reported?.cable?.startAltM, facts.startAltM)) return true;

  const walkMin = approach?.isTheDays && approach.walk.climb ? approach.walk.minutes : NaN;
  const reportedMin = reported?.approachMin ?? NaN;

  // A walk that is longer than reported only shows that the map lacks a path.
  return walkMin < reportedMin && areAtOdds(reportedMin, walkMin, APPROACH_SLACK_MIN);
}

/** What someone should look at: a line that may be wrong, or a report that the map contradicts. */
export async function doubtsOf(
  site: Site,
  cable: Cable | null,
  day: Day,
  facts: Facts,
): Promise<string[]> {
  return [
    ...ofLine(site, cable),
    ...ofWall(site, facts),
    ...(await ofParking(site, day)),
    ...ofDay(site, day, facts),
  ].flatMap((doubt) => doubt || []);
}
