import { oncePer } from '@cengia/core/memo';
import type { RouteFacts } from '@cengia/core/routes';
import { namesRegion } from '@cengia/core/search';
import { not, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { routes } from '../../tables/routes';

const PLACE_FACTS = ['name', 'altNames', 'country', 'region', 'lat', 'lng'] as const;

/** What a route is called, and where it is. */
export type Place = Pick<RouteFacts, (typeof PLACE_FACTS)[number]> & { id: string };

// SQLite picks these out several times faster than whole routes can be parsed.
const pairs = sql.raw(PLACE_FACTS.map((name) => `'${name}', facts -> '${name}'`).join());

const places = oncePer((db: Db) =>
  db
    .select({ json: sql<string>`json_object('id', ${routes.id}, ${pairs})` })
    .from(routes)
    .where(not(routes.retired))
    .prepare(),
);

export function listedPlaces(ctx: Context): Place[] {
  return places(ctx.db)
    .all()
    .map(({ json }) => JSON.parse(json) as Place);
}

/** As other routes spell it, since filters and badges would count "veneto" as another region. */
export function spelledAsKnown(others: Place[], typed: string): string | undefined {
  const known = new Set(others.map(({ region }) => region));

  return [...known].find((region) => namesRegion(typed, region));
}
