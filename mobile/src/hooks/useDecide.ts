import { useTranslation } from 'react-i18next';

import type { CallApi } from '../lib/api/client';
import { REMOTE } from '../lib/api/queries';
import { describeError } from '../lib/i18n/lookUp';
import { showToast } from '../store/toasts';
import { useRuntime } from './useRuntime';

type Decide = (request: (call: CallApi) => Promise<unknown>, done: string) => Promise<void>;

/** Sends a moderator's decision, says how it went, and reloads whatever it may have changed. */
export function useDecide(): Decide {
  const { t } = useTranslation();
  const { call, queries, refresh } = useRuntime();

  return async (request, done) => {
    try {
      await request(call);
      showToast(done);
    } catch (error) {
      showToast(describeError(t, error), 'error');
    }

    // After a refusal too: the item's author may have deleted it meanwhile.
    refresh();
    await queries.invalidateQueries({ queryKey: [REMOTE] });
  };
}
