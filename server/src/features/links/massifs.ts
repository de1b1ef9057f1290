import { type Massifs, massifsOf, slugOf } from '@cengia/core/massifs';
import { oncePer } from '@cengia/core/memo';
import { gt, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { routes } from '../../tables/routes';
import { shownRoute } from './routeRows';

const slugsSeenIn = oncePer((_db: Db) => ({ until: '', byRouteId: new Map<string, string>() }));

/** Each route's massif. Like a phone, it reads only the routes that have changed since it last did. */
function currentSlugs(db: Db): ReadonlyMap<string, string> {
  const seen = slugsSeenIn(db);
  const name = sql<string | null>`${routes.facts} ->> 'massif'`;

  const changed = db
    .select({ id: routes.id, updatedAt: routes.updatedAt, name })
    .from(routes)
    .where(gt(routes.updatedAt, seen.until))
    .orderBy(routes.updatedAt)
    .all();

  for (const row of changed) {
    seen.byRouteId.set(row.id, slugOf(row.name ?? ''));
    seen.until = row.updatedAt;
  }

  return seen.byRouteId;
}

/** The massifs whose name begins an id or a name. Only their own routes are read whole. */
export function massifsLike(ctx: Context, idOrName: string): Massifs {
  const id = slugOf(idOrName);
  const candidates = [...currentSlugs(ctx.db)].filter(([, slug]) => slug && id.startsWith(slug));

  return massifsOf(candidates.flatMap(([routeId]) => shownRoute(ctx, routeId) ?? []));
}
