import { syncApi } from '@cengia/core/sync';
import { eq } from 'drizzle-orm';

import { inSnapshot } from '../../db/transaction';
import type { Feature } from '../feature';
import { catchUpStats } from '../scores/stats';
import { currentEpoch } from './changes';
import { loadersOf, pull } from './pull';
import { changes, receipts } from './tables';

export const syncFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const loaders = loadersOf(api.features);

    api.handle(syncApi.pull, ({ caller, query }) => {
      catchUpStats(ctx, caller.id);

      return inSnapshot(ctx.db, () => ({
        epoch: currentEpoch(ctx),
        ...pull(ctx, loaders, caller.id, query.cursor),
      }));
    });
  },

  forget(ctx, userId) {
    ctx.db.delete(changes).where(eq(changes.userId, userId)).run();
    ctx.db.delete(receipts).where(eq(receipts.userId, userId)).run();
  },
};
