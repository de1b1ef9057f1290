import { routeApi } from '@cengia/core/routes';
import { gt } from 'drizzle-orm';

import { toPage } from '../../http/paging';
import type { Feature } from '../feature';
import { loadCatalogue } from './facts';
import { presentRoute, requireRoute } from './queries';
import { routes } from './tables';

const ROUTES_PER_PAGE = 1000;

export const routesFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const { publicUrl } = api.options;

    loadCatalogue(ctx);

    api.handle(routeApi.get, ({ params }) => presentRoute(requireRoute(ctx, params.id), publicUrl));

    api.handle(routeApi.changed, ({ query }) => {
      const changed = ctx.db
        .select()
        .from(routes)
        .where(gt(routes.updatedAt, new Date(query.since || 0).toISOString()))
        .orderBy(routes.updatedAt)
        .limit(ROUTES_PER_PAGE + 1)
        .all()
        .map((row) => presentRoute(row, publicUrl));

      return toPage(changed, ROUTES_PER_PAGE, (last) => last.updatedAt);
    });
  },
};
