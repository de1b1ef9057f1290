import { ACCOUNT_DELETED, accountApi } from '@cengia/core/account';
import { meApi } from '@cengia/core/members';

import { ApiError, hasStatus } from '@/src/lib/api/errors';

import type { Account } from './account';

export type DeletionOutcome = 'deleted' | 'unconfirmed' | 'signInNeeded';

/** Any other 401 is a lapsed sign-in, and says nothing of the account. */
export function saysDeleted(error: unknown): boolean {
  return error instanceof ApiError && error.code === ACCOUNT_DELETED;
}

/** Asks the server to delete the account. It rejects where this request has deleted nothing. */
export async function requestDeletion(account: Account): Promise<DeletionOutcome> {
  let asked = false;

  try {
    // First, so that with no signal at all the member is told that nothing was deleted.
    await account.call(meApi.get, {});
    asked = true;
    await account.call(accountApi.remove, {});

    return 'deleted';
  } catch (error) {
    if (saysDeleted(error)) return 'deleted';
    if (hasStatus(error, 401)) return 'signInNeeded';
    if (!asked || (error instanceof ApiError && error.status !== null)) throw error;

    const wentThrough = await account.call(meApi.get, {}).then(() => false, saysDeleted);

    return wentThrough ? 'deleted' : 'unconfirmed';
  }
}

/** Learns from a sync of a deletion on another phone, or of one here whose answer was lost. */
export function watchForDeletion(account: Account, onDeleted: () => unknown): void {
  account.sync.status.subscribe(({ error }) => {
    if (saysDeleted(error)) onDeleted();
  });
}
