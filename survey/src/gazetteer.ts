import type { RouteRows } from '@cengia/core/catalogue';
import { metresBetween, type Spot } from '@cengia/core/distance';
import { greatest, groups, sort } from 'd3-array';
import { z } from 'zod';

import type { Coverage } from './coverage';
import type { MapData, Place } from './extract/mapData';
import { TOWN_REACH_M } from './extract/readExtract';
import { NAMED_KINDS } from './extract/tags';
import { partsOf } from './names';

/** A place by which people look for routes. */
export const placeRowSchema = z.object({
  kind: z.enum(NAMED_KINDS),
  /** As on its signs, which can have two or three languages. */
  names: z.array(z.string()),
  /** Its name in each language, where the map has one that is not its only name. */
  it: z.string().optional(),
  de: z.string().optional(),
  en: z.string().optional(),
  lat: z.number(),
  lng: z.number(),
});
export type PlaceRow = z.infer<typeof placeRowSchema>;

/** The table ships to phones, so the smaller a place is, the nearer to a route it must lie. */
const REACH_M: Record<PlaceRow['kind'], number> = {
  city: TOWN_REACH_M,
  town: TOWN_REACH_M,
  village: 12_000,
  saddle: 5000,
  hut: 5000,
  lake: 4000,
  locality: 3000,
  hamlet: 2000,
  summit: 1200,
};

const SAME_PLACE_M = 2000;

/** A summit that nothing overtops within `aloneM` is known for some way around. */
const MAIN_SUMMIT = { aloneM: 2000, reachM: 6000 };

/** The map's waters include rivers, ponds and basins, which nobody stays at. */
const LAKE_NAME = /see|\b(lag|lac|le[cjg]|la[ij]\b)|jezer/i;

/** Huts that the map still has, but that take no guests any more. Model-labelled. */
const CLOSED_HUT = /^(Capanna Guido Lorenzi$|Ex )/;

function isSought({ kind, names: [name = ''] }: PlaceRow): boolean {
  if (kind === 'lake') return LAKE_NAME.test(name);
  if (kind === 'hut') return !CLOSED_HUT.test(name);

  // Some summits are named by their height alone.
  return /\p{L}{2}/u.test(name);
}

function rowOf({ kind, names: [name = ''], translations, lat, lng }: Place): PlaceRow {
  return placeRowSchema.parse({
    kind,
    names: partsOf(name.replace(/ ?\/ ?/g, ' / ')),
    ...Object.fromEntries(Object.entries(translations).filter(([, other]) => other !== name)),
    lat: Number(lat.toFixed(3)),
    lng: Number(lng.toFixed(3)),
  });
}

function mainSummitsNear(map: MapData, route: Spot): Place[] {
  return map.placesNear(route, MAIN_SUMMIT.reachM, 'summit').filter((summit) => {
    const neighbours = map.placesNear(summit, MAIN_SUMMIT.aloneM, 'summit');

    return greatest(neighbours, ({ altM }) => altM ?? undefined) === summit;
  });
}

function withoutDoubles(rows: PlaceRow[]): PlaceRow[] {
  return groups(rows, ({ kind, names }) => [kind, ...names].join()).flatMap(([, namesakes]) =>
    namesakes.filter(
      (row) => namesakes.find((other) => metresBetween(row, other) < SAME_PLACE_M) === row,
    ),
  );
}

/** The places near the routes. Those near a route that the extract does not cover stay as they were. */
export function gazetteerOf(
  { map, covered }: Coverage,
  routes: RouteRows[],
  earlier: PlaceRow[],
): PlaceRow[] {
  const uncovered = routes.filter((route) => !covered.includes(route));

  const found = routes.flatMap(({ listed }) => [
    ...NAMED_KINDS.flatMap((kind) => map.placesNear(listed, REACH_M[kind], kind)),
    ...mainSummitsNear(map, listed),
  ]);

  const kept = earlier.filter((row) =>
    uncovered.some(({ listed }) => metresBetween(row, listed) <= REACH_M[row.kind]),
  );

  const rows = withoutDoubles([...[...new Set(found)].map(rowOf), ...kept].filter(isSought));

  return sort(
    rows,
    (row) => row.names.join(),
    (row) => row.lat,
  );
}
