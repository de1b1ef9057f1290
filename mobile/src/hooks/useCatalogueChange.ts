import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CallApi } from '../lib/api/client';
import { describeError } from '../lib/i18n/lookUp';
import { showToast } from '../store/toasts';
import { useRuntime } from './useRuntime';

interface CatalogueChange {
  /** Gives true once the server has the change. `explain` may put a refusal in better words. */
  send: (
    request: (call: CallApi) => Promise<unknown>,
    words: { done: string; explain?: (error: unknown) => string | undefined },
  ) => Promise<boolean>;
  /** Why the latest one failed. */
  failure: string | null;
}

/** A moderator's change to a route. It is never queued, and this phone shows it at once. */
export function useCatalogueChange(): CatalogueChange {
  const { t } = useTranslation();
  const { call, catalogue, refresh } = useRuntime();
  const [failure, setFailure] = useState<string | null>(null);

  const send: CatalogueChange['send'] = async (request, { done, explain }) => {
    setFailure(null);

    try {
      await request(call);
    } catch (error) {
      setFailure(explain?.(error) ?? describeError(t, error));

      return false;
    }

    // Storing only the reply would move the sync's cursor past other routes' changes.
    await catalogue.sync(call).catch(refresh);
    showToast(done);

    return true;
  };

  return { send, failure };
}
