import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { packsSeenBy } from '@/src/lib/packs/inventory';
import { ANYONE, type Pack } from '@/src/lib/packs/tables';
import { askToConfirm } from '@/src/store/confirmation';
import { sayNotSaved, showToast } from '@/src/store/toasts';

/** The packs of whoever is using the app, with those that were saved as a guest. */
export function usePacks(): Pack[] {
  const all = useStore(useRuntime().packs.store.summary, ({ packs }) => packs);
  const seen = packsSeenBy(all, useAccount()?.id);

  return [...new Map(seen.map((pack) => [pack.id, pack])).values()];
}

interface PackActions {
  /** With no signal the pack waits, and is fetched when there is one. */
  save: (pack: Pack) => Promise<void>;
  /** Checks every pack with the server, and fetches what has changed or is lacking. */
  update: () => void;
  /** Asks first, and gives true once the pack is gone. */
  remove: (pack: Pack) => Promise<boolean>;
}

export function usePackActions(): PackActions {
  const { t } = useTranslation();
  const { packs, session } = useRuntime();
  const ownerId = useAccount()?.id ?? ANYONE;
  const online = useOnline();

  function update(): void {
    if (!online) return showToast(t('common.needsSignal'), 'error');

    void packs.update();
    // A saved list may have changed on another phone.
    void session.account?.sync.now();
  }

  async function remove({ id, name }: Pack): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: t('packs.removeTitle'),
      message: t('packs.removeMessage', { name }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (confirmed) await packs.remove(ownerId, id).catch(sayNotSaved);

    return confirmed;
  }

  return {
    save: (pack) => packs.save({ ...pack, ownerId }).catch(sayNotSaved),
    update,
    remove,
  };
}
