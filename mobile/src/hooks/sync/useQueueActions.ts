import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { describeError, writeName } from '@/src/lib/i18n/lookUp';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';
import { discard, retry, withDependents } from '@/src/lib/sync/queue';
import type { OwnStore } from '@/src/lib/sync/store';
import { askToConfirm } from '@/src/store/confirmation';
import { sayNotSaved, showToast } from '@/src/store/toasts';

import { useUnsent } from './useUnsent';

interface QueueActions {
  retry: (writes: PendingWrite[]) => Promise<void>;
  /** Asks first. */
  discard: (write: PendingWrite) => Promise<void>;
  sendNow: () => Promise<void>;
}

function discardWarning(t: TFunction, dependents: PendingWrite[]): string {
  if (dependents.length === 0) return t('outbox.discardMessage');

  const names = dependents.map(({ kind }) => writeName(t, kind));
  const lines = [...new Set(names)].map(
    (name) => `${names.filter((other) => other === name).length} × ${name}`,
  );

  return [t('outbox.discardMessage'), '', t('outbox.discardAlso'), ...lines].join('\n');
}

export function useQueueActions(): QueueActions {
  const { t } = useTranslation();
  const account = useAccount();
  const queue = useUnsent() ?? [];

  /** Either change can free writes that were held, so a round follows. */
  async function changeQueue(change: (store: OwnStore) => Promise<void>): Promise<void> {
    if (!account) return;

    await change(account.store).catch(sayNotSaved);
    void account.sync.now();
  }

  return {
    retry(writes) {
      const ids = writes.map(({ id }) => id);

      return changeQueue((store) => retry(store, ids));
    },

    async discard({ id }) {
      const confirmed = await askToConfirm({
        title: t('outbox.discardTitle'),
        message: discardWarning(t, withDependents(queue, id).slice(1)),
        confirmLabel: t('common.discard'),
        destructive: true,
      });

      if (confirmed) await changeQueue((store) => discard(store, id));
    },

    async sendNow() {
      await account?.sync.now();

      const error = account?.sync.status.getState().error;
      if (error) showToast(describeError(t, error), 'error');
    },
  };
}
