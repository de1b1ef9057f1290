import type { Author } from '@cengia/core/members';
import { useTranslation } from 'react-i18next';

import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useRecordsSoFar } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

interface Blocks {
  /** True from the tap on, before the server knows. */
  isBlocked: (memberId: string) => boolean;
  /** Asks first. */
  block: (member: Author) => void;
  unblock: (member: Author) => Promise<void>;
}

export function useBlocks(): Blocks {
  const { t } = useTranslation();
  const blocks = useRecordsSoFar('block') ?? [];
  const asMember = useAsMember();
  const write = useWrite();

  async function askAndBlock({ id: blockedId, displayName }: Author): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('blocks.confirmTitle', { name: displayName }),
      message: t('blocks.confirmMessage'),
      confirmLabel: t('blocks.block'),
      destructive: true,
    });
    if (!confirmed) return;

    const saved = await write({ kind: 'blockMember', payload: { blockedId, displayName } });
    if (saved) showToast(t('blocks.blocked', { name: displayName }));
  }

  async function unblock({ id: blockedId, displayName }: Author): Promise<void> {
    const saved = await write({ kind: 'unblockMember', payload: { blockedId } });
    if (saved) showToast(t('blocks.unblocked', { name: displayName }));
  }

  return {
    isBlocked: (memberId) => blocks.some(({ blockedId }) => blockedId === memberId),
    block: (member) => asMember(t('blocks.signInReason'), () => askAndBlock(member)),
    unblock,
  };
}
