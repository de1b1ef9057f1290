import type { RouteRows } from '@cengia/core/catalogue';
import type { Spot } from '@cengia/core/search';
import { max } from 'd3-array';

import type { Way } from '../extract/mapData';
import type { Cable } from '../lines/cable';
import { likeness } from '../names';
import type { District } from '../paths/districts';

/** A route in its district, with the best that is known of where its cable begins and ends. */
export interface Site extends RouteRows {
  district: District;
  start: Spot;
  exit: Spot;
  /** The cable's own ways. */
  ways: Way[];
  /** Points along all of the cable. There are none if the map shows only a part. */
  grounds: Spot[];
}

export function siteOf(district: District, rows: RouteRows, cable: Cable | null): Site {
  const isWhole = cable?.fragment === null;
  const { start = rows.listed, exit = rows.listed, grounds = [] } = isWhole ? cable.course : {};

  return {
    ...rows,
    district,
    start,
    exit,
    ways: cable?.line.ways ?? [],
    grounds,
  };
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
