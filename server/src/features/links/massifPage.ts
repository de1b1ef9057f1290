import { linkPaths } from '@cengia/core/links';
import { type Massif, massifsOf, slugOf } from '@cengia/core/massifs';
import { routesPerGrade } from '@cengia/core/scores';
import { sortRoutes } from '@cengia/core/search';
import { massifFigures, regionsText } from '@cengia/core/wording';
import { sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { routes as routesTable } from '../../tables/routes';
import { inApp, inOneLine, type LinkPage } from './page';
import { rowOf, shownRoute } from './routeRows';

/** The massifs whose name begins an id. Only their own routes are read whole. */
export function massifsLike(ctx: Context, id: string): Massif[] {
  const name = sql<string>`${routesTable.facts} ->> 'massif'`;

  const candidates = ctx.db
    .select({ routeId: routesTable.id, name })
    .from(routesTable)
    .where(sql`${name} is not null`)
    .all()
    .filter((row) => id.startsWith(slugOf(row.name)));

  return massifsOf(candidates.flatMap(({ routeId }) => shownRoute(ctx, routeId) ?? [])).all;
}

export const massifPage: LinkPage = (ctx, reader, id) => {
  const { t, format, words } = reader;
  const { name, routes } = found(massifsLike(ctx, id).find((massif) => massif.id === id));
  const regions = regionsText(routes);

  const rows = sortRoutes(routes, 'grade').map((route) => ({
    ...rowOf(ctx, reader, route),
    place: route.municipality ?? route.region,
  }));

  return {
    template: 'massif',
    title: name,
    description: inOneLine(words.routeCount(routes.length), regions),
    searchable: true,
    content: {
      appUrl: inApp(linkPaths.massif(id)),
      regions,
      figures: massifFigures(t, format, routes),
      grades: routesPerGrade(routes),
      rows,
    },
  };
};
