import { CURSOR_HEADER, syncApi } from '@cengia/core/sync';

import { inSnapshot } from '../../db/transaction';
import type { Feature } from '../feature';
import { checkCursor } from './epochs';
import { pullFrom } from './pull';

export const syncFeature: Feature = {
  serve(api, features) {
    const { ctx } = api;
    const pull = pullFrom(features);

    // Ahead of a write's own transaction, which a new epoch then refuses.
    api.app.addHook('preHandler', ({ caller, headers }, _response, done) => {
      if (caller && headers[CURSOR_HEADER]) checkCursor(ctx, Number(headers[CURSOR_HEADER]));
      done();
    });

    api.handle(syncApi.pull, ({ caller, query }) => {
      checkCursor(ctx, query.cursor);
      for (const feature of features) feature.catchUp?.(ctx, caller.id);

      return inSnapshot(ctx.db, () => pull(ctx, caller.id, query.cursor));
    });
  },
};
