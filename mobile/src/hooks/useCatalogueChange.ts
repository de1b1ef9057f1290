import type { CallApi } from '../lib/api/client';
import { showToast } from '../store/toasts';
import { type Explain, useAttempt } from './useAttempt';
import { useRuntime } from './useRuntime';

interface CatalogueChange {
  /** Gives true once the server has the change. */
  send: (
    request: (call: CallApi) => Promise<unknown>,
    words: { done: string; explain?: Explain },
  ) => Promise<boolean>;
  /** Why the latest one failed. */
  error: string | null;
}

/** A moderator's change to a route. It is never queued, and this phone shows it at once. */
export function useCatalogueChange(): CatalogueChange {
  const { call, catalogue, refresh } = useRuntime();
  const { attempt, error } = useAttempt();

  const send: CatalogueChange['send'] = async (request, { done, explain }) => {
    if (!(await attempt(() => request(call), explain))) return false;

    // Storing only the reply would move the sync's cursor past other routes' changes.
    await catalogue.sync(call).catch(refresh);
    showToast(done);

    return true;
  };

  return { send, error };
}
