import { accountApi } from '@cengia/core/account';

import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { purgeDeleted } from './purge';

export const accountFeature: Feature = {
  serve(api) {
    // Not through `commit`, whose receipt would be a new row of the member's.
    api.handle(accountApi.remove, ({ caller }) => {
      deleteAccount(api.ctx, api.features, caller.id);

      return {};
    });
  },

  tidy: purgeDeleted,
};
