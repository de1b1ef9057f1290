import { type Route, routeApi } from '@cengia/core/routes';
import { gt } from 'drizzle-orm';

import { toPage } from '../../http/paging';
import { routes } from '../../tables/routes';
import type { Feature } from '../feature';
import { changeRoute, createRoute } from './editing';
import { loadCatalogue } from './facts';
import { earliestUpdate, presentRoute, requireRoute } from './queries';

export const routesFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const { publicUrl } = api.options;
    const present = (id: string): Route => presentRoute(requireRoute(ctx, id), publicUrl);

    loadCatalogue(ctx);

    api.handle(routeApi.get, ({ params }) => present(params.id));

    api.write(
      routeApi.create,
      ({ body }) => {
        createRoute(ctx, body);

        return present(body.id);
      },
      ({ body }) => present(body.id),
    );

    api.write(
      routeApi.edit,
      ({ params, body }) => {
        changeRoute(ctx, params.id, body);

        return present(params.id);
      },
      ({ params }) => present(params.id),
    );

    api.handle(routeApi.changed, ({ query }) => {
      const changed = ctx.db
        .select()
        .from(routes)
        .where(gt(routes.updatedAt, new Date(query.since || 0).toISOString()))
        .orderBy(routes.updatedAt)
        .limit(query.limit + 1)
        .all()
        .map((row) => presentRoute(row, publicUrl));

      const page = toPage(changed, query.limit, (last) => last.updatedAt);

      return changed.length > 0 ? { ...page, earliestUpdate: earliestUpdate(ctx) } : page;
    });
  },
};
