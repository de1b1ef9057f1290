import type { RouteRows } from '@cengia/core/catalogue';
import type { Spot } from '@cengia/core/distance';
import { parkingOf } from '@cengia/core/routes';
import { max } from 'd3-array';

import type { Way } from '../extract/mapData';
import type { Cable } from '../lines/cable';
import { likeness } from '../names';
import type { District } from '../paths/districts';
import { usualReluctance, type Walk, walk } from '../paths/walk';

/** A route in its district, with the best that is known of where its cable begins and ends. */
export interface Site extends RouteRows {
  district: District;
  start: Spot;
  exit: Spot;
  startKnown: boolean;
  /** The confirmed car park. */
  parking: Spot | null;
  /** The cable's own ways. */
  ways: Way[];
  /** Points along all of the cable. There are none if the map shows only a part. */
  grounds: Spot[];
}

/** Against its own cable, and against another ferrata that the reported day takes. */
const RELUCTANCE = { own: 50, partOfDay: 3 };

export function siteOf(district: District, rows: RouteRows, cable: Cable | null): Site {
  const isWhole = cable?.fragment === null;
  const { start = rows.listed, exit = rows.listed, grounds = [] } = isWhole ? cable.course : {};

  return {
    ...rows,
    district,
    start,
    exit,
    startKnown: cable?.endsKnown ?? false,
    parking: parkingOf({ ...rows.listed, ...rows.reported }),
    ways: cable?.line.ways ?? [],
    grounds,
  };
}

/** The walk to the start from the best of some places, which does not come down the cable itself. */
export function walkIn<Goal extends Spot>(site: Site, places: Goal[]): Promise<Walk<Goal> | null> {
  const { district, start, ways, startKnown, reported } = site;

  return walk(district, 'to', start, places, (way) => {
    if (ways.includes(way)) return startKnown ? RELUCTANCE.own : 1;

    const isPartOfDay = reported?.dayTakes?.includes(district.routeWays.get(way) ?? '');

    return isPartOfDay ? RELUCTANCE.partOfDay : usualReluctance(district, way);
  });
}

/** The things whose names are most like one of these. */
export function bestNamed<Thing extends { names: string[] }>(
  things: Thing[],
  ...names: (string | null | undefined)[]
): Thing[] {
  const given = names.flatMap((name) => name ?? []);
  const scores = things.map((thing) => likeness(given, thing.names));
  const best = max(scores);

  return things.filter((_thing, index) => best && scores[index] === best);
}
