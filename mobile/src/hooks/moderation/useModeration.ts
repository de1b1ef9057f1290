import { useTranslation } from 'react-i18next';

import { type Explain, useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { CallApi } from '@/src/lib/api/client';
import { REMOTE } from '@/src/lib/api/queries';
import { describeError } from '@/src/lib/i18n/lookUp';
import { showToast } from '@/src/store/toasts';

/** The next card slides under the finger, so a decided one stays until a double tap is over. */
const DOUBLE_TAP_MS = 600;

type Decide = (request: (call: CallApi) => Promise<unknown>, done: string) => Promise<void>;

/** Sends a moderator's decision, says how it went, and reloads whatever it may have changed. */
export function useDecide(): Decide {
  const { t } = useTranslation();
  const { call, queries, refresh } = useRuntime();

  return async (request, done) => {
    const tapsOver = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));

    try {
      await request(call);
      showToast(done);
    } catch (error) {
      showToast(describeError(t, error), 'error');
    }

    await tapsOver;

    // After a refusal too: the item's author may have deleted it meanwhile.
    refresh();
    await queries.invalidateQueries({ queryKey: [REMOTE] });
  };
}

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
