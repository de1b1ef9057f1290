import { editLogApi } from '@cengia/core/moderation';
import { type Route, routeApi } from '@cengia/core/routes';
import { gt } from 'drizzle-orm';

import { toPage } from '../../http/paging';
import { routes } from '../../tables/routes';
import type { Feature } from '../feature';
import { changeRoute, createRoute, revertEdit } from './editing';
import { loadCatalogue } from './facts';
import { listEdits, unsignEdits } from './history';
import { earliestUpdate, presentRoute, requireRoute } from './queries';
import { questionsOn } from './questions';

export const routesFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const { publicUrl } = api.options;
    const present = (id: string): Route => presentRoute(requireRoute(ctx, id), publicUrl);

    loadCatalogue(ctx);

    api.handle(routeApi.get, ({ params }) => present(params.id));

    api.write(
      routeApi.create,
      ({ caller, body }) => {
        createRoute(ctx, caller.id, body);

        return present(body.id);
      },
      ({ body }) => present(body.id),
    );

    api.write(
      routeApi.edit,
      ({ caller, params, body }) => {
        changeRoute(ctx, { editorId: caller.id, kind: 'edit' }, params.id, body);

        return present(params.id);
      },
      ({ params }) => present(params.id),
    );

    api.handle(routeApi.question, ({ body }) => ({ questions: questionsOn(ctx, body) }));

    api.handle(editLogApi.list, ({ params, query }) => listEdits(ctx, params.id, query.cursor));

    api.write(
      editLogApi.revert,
      ({ caller, params, body }) => {
        revertEdit(ctx, caller.id, params, body.basedOn);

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

  forget: unsignEdits,
};
