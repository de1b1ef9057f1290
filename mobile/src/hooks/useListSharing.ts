import { listApi } from '@cengia/core/lists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasStatus } from '../lib/api/errors';
import { describeError } from '../lib/i18n/lookUp';
import { useRuntime } from './useRuntime';

interface Sharing {
  /** Gives true once the server has it. */
  setShared: (shared: boolean) => Promise<boolean>;
  error: string | null;
}

/** Never queued: a link must work when it is handed out, and be dead when the app says so. */
export function useListSharing(id: string): Sharing {
  const { t } = useTranslation();
  const { call, session } = useRuntime();
  const [error, setError] = useState<string | null>(null);

  async function setShared(shared: boolean): Promise<boolean> {
    setError(null);

    try {
      // What is shown to others must be what the member sees, without a note deleted offline.
      if (shared) await session.account?.sync.now();
      await call(listApi.edit, { params: { id }, body: { shared } });
      await session.account?.sync.now();

      return true;
    } catch (failure) {
      setError(hasStatus(failure, 404) ? t('lists.sharing.notSent') : describeError(t, failure));

      return false;
    }
  }

  return { setShared, error };
}
