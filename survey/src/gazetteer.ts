import type { RouteRows } from '@cengia/core/catalogue';
import { metresBetween } from '@cengia/core/search';
import { groups, sort } from 'd3-array';
import { z } from 'zod';

import type { Coverage } from './coverage';
import type { Place } from './extract/mapData';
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
  town: 20_000,
  village: 7000,
  lake: 3000,
  saddle: 3000,
  hut: 3000,
  hamlet: 1500,
  locality: 1500,
  summit: 500,
};

const SAME_PLACE_M = 2000;

function rowOf({ kind, names: [name = ''], translations, lat, lng }: Place): PlaceRow {
  return placeRowSchema.parse({
    kind,
    names: partsOf(name),
    ...Object.fromEntries(Object.entries(translations).filter(([, other]) => other !== name)),
    lat: Number(lat.toFixed(3)),
    lng: Number(lng.toFixed(3)),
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

  const found = routes.flatMap(({ listed }) =>
    NAMED_KINDS.flatMap((kind) => map.placesNear(listed, REACH_M[kind], kind)),
  );

  const kept = earlier.filter((row) =>
    uncovered.some(({ listed }) => metresBetween(row, listed) <= REACH_M[row.kind]),
  );

  const rows = withoutDoubles([...[...new Set(found)].map(rowOf), ...kept]);

  return sort(
    rows,
    (row) => row.names.join(),
    (row) => row.lat,
  );
}
