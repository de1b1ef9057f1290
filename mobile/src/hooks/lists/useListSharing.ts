import { linkPaths } from '@cengia/core/links';
import { listApi, listLinkId } from '@cengia/core/lists';
import { useTranslation } from 'react-i18next';

import { useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { ExplainedError } from '@/src/lib/i18n/lookUp';
import { changesList } from '@/src/lib/lists/staleLinks';
import { unsentWrites } from '@/src/lib/sync/queue';

interface Sharing {
  /** Gives true once the server has it. */
  setShared: (shared: boolean) => Promise<boolean>;
  /** Its link as it is now, since sharing it again makes a new one. */
  readLink: () => Promise<string>;
  error: string | null;
}

/** Never queued: a link must work when it is handed out, and be dead when the app says so. */
export function useListSharing(id: string): Sharing {
  const { t } = useTranslation();
  const { session } = useRuntime();

  /** Others must get what the member sees, and not a note that was deleted with no signal. */
  async function bringServerUpToDate(): Promise<void> {
    await session.account?.sync.aheadOfUploads();
    const unsent = (await session.account?.store.read(unsentWrites)) ?? [];

    const behind = unsent.some((write) => changesList(write, id));
    if (behind) throw new ExplainedError(t('lists.sharing.notSent'));
  }

  const { attempt, error } = useAttempt({
    async mutationFn(shared: boolean) {
      if (shared) await bringServerUpToDate();

      await session.account?.changeNow('list', id, (call) =>
        call(listApi.edit, { params: { id }, body: { shared, newLink: true } }),
      );
    },
  });

  async function readLink(): Promise<string> {
    const list = await session.account?.store.read((draft) => draft.get('list', id));

    return linkPaths.list(listLinkId(list ?? { id }));
  }

  return { setShared: attempt, readLink, error };
}
