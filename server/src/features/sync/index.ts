import { syncApi } from '@cengia/core/sync';
import { eq } from 'drizzle-orm';

import { inSnapshot } from '../../db/transaction';
import { changes, receipts } from '../../tables/sync';
import type { Feature } from '../feature';
import { catchUpClosures } from '../inbox/closures';
import { catchUpStats } from '../scores/stats';
import { pullFrom } from './pull';

export const syncFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const pull = pullFrom(api.features);

    api.handle(syncApi.pull, ({ caller, query, response }) => {
      catchUpStats(ctx, caller.id);
      catchUpClosures(ctx, caller.id);

      const json = inSnapshot(ctx.db, () => pull(ctx, caller.id, query.cursor));

      return response.type('application/json; charset=utf-8').send(json);
    });
  },

  forget(ctx, userId) {
    ctx.db.delete(changes).where(eq(changes.userId, userId)).run();
    ctx.db.delete(receipts).where(eq(receipts.userId, userId)).run();
  },
};
