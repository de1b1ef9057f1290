import { setTimeout as pause } from 'node:timers/promises';

import { type Route, routeApi } from '@cengia/core/routes';

import { inSteps } from '../../db/transaction';
import type { Feature } from '../feature';
import { currentRouteId, presentRoute, requireRoute } from '../routes/queries';
import { finishMerges } from './following';
import { mergeRoute } from './merge';
import { redirectOldIds } from './oldIds';

/** Most duplicates have moved by then. A busy one goes on after the reply. */
const MOVE_AWAITED_MS = 1000;

export const mergingFeature: Feature = {
  serve(api) {
    const { app, ctx, options } = api;

    redirectOldIds(app, ctx);

    api.handle(routeApi.merge, async ({ caller, params, body, request, commit }) => {
      const present = (): Route =>
        presentRoute(requireRoute(ctx, currentRouteId(ctx, params.id)), options.publicUrl);

      commit(() => {
        mergeRoute(ctx, caller.id, params.id, body.into);

        return present();
      }, present);

      const moved = inSteps(ctx.db, finishMerges(ctx)).catch((error: unknown) =>
        request.log.error(error, 'A merge has paused'),
      );
      await Promise.race([moved, pause(MOVE_AWAITED_MS, null, { ref: false })]);

      return present();
    });
  },

  tidy: (ctx) => inSteps(ctx.db, finishMerges(ctx)),
};
