import { accountApi } from '@cengia/core/account';

import { runningRewrite } from '../../db/rewrite';
import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { purgeDeleted } from './purge';

export const accountFeature: Feature = {
  serve(api) {
    // While a purge rewrites the database, writes wait here and reads go on.
    api.app.addHook('preHandler', ({ method }, _response, done) => {
      const rewrite = runningRewrite(api.ctx.db);

      if (rewrite && method !== 'GET' && method !== 'HEAD') void rewrite.then(() => done());
      else done();
    });

    // Not through `commit`, whose receipt would be a new row of the member's.
    api.handle(accountApi.remove, ({ caller }) => {
      deleteAccount(api.ctx, api.features, caller.id);

      return {};
    });
  },

  tidy: purgeDeleted,
};
