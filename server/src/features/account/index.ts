import { setTimeout as pause } from 'node:timers/promises';

import { accountApi } from '@cengia/core/account';

import type { Feature } from '../feature';
import { deleteAccount } from './deletion';
import { purgeDeleted } from './purge';

/** Nearly every account is erased by then. A larger one is hidden, and need not be waited for. */
const ERASURE_AWAITED_MS = 1000;

export const accountFeature: Feature = {
  serve(api, features) {
    // Not through `commit`, whose receipt would be a new row of the member's.
    api.handle(accountApi.remove, async ({ caller, request }) => {
      const erased = deleteAccount(api.ctx, features, caller.id).catch((error: unknown) =>
        request.log.error(error, 'Erasing an account has paused'),
      );

      await Promise.race([erased, pause(ERASURE_AWAITED_MS, null, { ref: false })]);

      return {};
    });
  },

  tidy: purgeDeleted,
};
