import { accountApi } from '@cengia/core/account';
import { meApi } from '@cengia/core/members';
import { z } from 'zod';

import { ApiError, hasStatus } from '../api/errors';
import type { Preference } from '../db/preferences';
import type { Account } from './account';

/** By then a request has reached the server, or never will. */
const IN_TRANSIT_MS = 5 * 60_000;

/**
 * When the member asked for a deletion whose answer has not come. Deletion revokes the sign-in, so
 * while this is set a 401 is that answer. At any other time it says nothing of the account.
 */
const deletionAskedAt: Preference<number | null> = {
  key: 'deletionAskedAt',
  scope: 'member',
  schema: z.number(),
  initial: null,
};

export type DeletionOutcome = 'deleted' | 'unconfirmed' | 'signInNeeded';

async function isSignedIn(account: Account): Promise<boolean> {
  try {
    await account.call(meApi.get, {});

    return true;
  } catch (error) {
    if (hasStatus(error, 401)) return false;
    throw error;
  }
}

/** Asks the server to delete the account. It rejects where this request has deleted nothing. */
export async function requestDeletion(account: Account): Promise<DeletionOutcome> {
  const { preferences } = account;

  if (!(await isSignedIn(account))) {
    return preferences.get(deletionAskedAt) === null ? 'signInNeeded' : 'deleted';
  }

  await preferences.set(deletionAskedAt, Date.now());

  try {
    await account.call(accountApi.remove, {});

    return 'deleted';
  } catch (error) {
    if (error instanceof ApiError && error.status !== null) throw error;

    return (await isSignedIn(account).catch(() => true)) ? 'unconfirmed' : 'deleted';
  }
}

/** Learns from later syncs, after a restart too, how an unanswered deletion ended. */
export function watchForDeletion(account: Account, onDeleted: () => unknown): void {
  account.sync.status.subscribe(({ signInNeeded, error }) => {
    const askedAt = account.preferences.get(deletionAskedAt);
    if (askedAt === null) return;

    if (signInNeeded) {
      onDeleted();
    } else if (error === null && Date.now() - askedAt > IN_TRANSIT_MS) {
      void account.preferences.set(deletionAskedAt, null);
    }
  });
}
