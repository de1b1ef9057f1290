import { moderationApi, type Verdict } from '@cengia/core/moderation';
import { useTranslation } from 'react-i18next';

import { REMOTE } from '../lib/api/queries';
import { describeError } from '../lib/i18n/lookUp';
import { showToast } from '../store/toasts';
import { useRuntime } from './useRuntime';

/** Sends a moderator's verdict, says how it went, and reloads whatever it may have changed. */
export function useVerdict(): (verdict: Verdict) => Promise<void> {
  const { t } = useTranslation();
  const { call, queries, refresh } = useRuntime();

  return async (verdict) => {
    try {
      await call(moderationApi.decide, { body: verdict });
      showToast(t(`moderation.done.${verdict.action}`));
    } catch (error) {
      showToast(describeError(t, error), 'error');
    }

    // After a refusal too: the item's author may have deleted it meanwhile.
    refresh();
    await queries.invalidateQueries({ queryKey: [REMOTE] });
  };
}
