import { useTranslation } from 'react-i18next';

import { type Attempts, useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { CallApi } from '@/src/lib/api/client';
import { REMOTE } from '@/src/lib/api/queries';
import { describeError } from '@/src/lib/i18n/lookUp';
import { showToast } from '@/src/store/toasts';
import { doubleTapOver } from '@/src/utils/doubleTapOver';

interface Action {
  /** Gives null if the moderator has thought better of it, and nothing was sent. */
  request: (call: CallApi) => Promise<unknown>;
  /** What the toast says once the server has it. */
  done: string;
}

type Change = Action & { onDone?: () => void };

/** Sends a moderator's decision, says how it went, and reloads whatever it may have changed. */
export function useDecide(): (action: Action) => Promise<boolean> {
  const { t } = useTranslation();
  const { call, catalogue, queries, refresh } = useRuntime();

  const { attempt } = useAttempt({
    // The next card slides under the finger, so a decided one stays until a double tap is over.
    onMutate: () => ({ tapsOver: doubleTapOver() }),
    mutationFn: ({ request }: Action) => request(catalogue.keepingReplies(call)),
    onSuccess: (reply, { done }) => reply !== null && showToast(done),
    onError: (error) => showToast(describeError(t, error), 'error'),
    // After a refusal too: the item's author may have deleted it meanwhile.
    async onSettled(_reply, _error, _action, started) {
      await started?.tapsOver;
      void refresh();
      await queries.invalidateQueries({ queryKey: [REMOTE] });
    },
  });

  return attempt;
}

/** A moderator's change to a route. It is never queued, and this phone shows it at once. */
export function useCatalogueChange(): Attempts<Change> {
  const { call, catalogue, refresh } = useRuntime();

  return useAttempt({
    mutationFn: ({ request }: Change) => request(catalogue.keepingReplies(call)),
    onSuccess(reply, { done, onDone }) {
      if (reply === null) return;

      void refresh();
      showToast(done);
      onDone?.();
    },
  });
}
