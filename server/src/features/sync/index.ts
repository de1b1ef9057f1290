import { syncApi } from '@cengia/core/sync';

import { inSnapshot } from '../../db/transaction';
import type { Feature } from '../feature';
import { pullFrom } from './pull';

export const syncFeature: Feature = {
  serve(api, features) {
    const { ctx } = api;
    const pull = pullFrom(features);

    api.handle(syncApi.pull, ({ caller, query }) => {
      for (const feature of features) feature.catchUp?.(ctx, caller.id);

      return inSnapshot(ctx.db, () => pull(ctx, caller.id, query.cursor));
    });
  },
};
