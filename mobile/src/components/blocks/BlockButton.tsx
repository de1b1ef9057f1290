import type { Author } from '@cengia/core/members';
import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/src/components/ui/IconButton';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useBlocks } from '@/src/hooks/community/useBlocks';

/** An icon button that blocks or unblocks another member. */
export function BlockButton({ member }: { member: Author }): ReactNode {
  const { t } = useTranslation();
  const { isBlocked, block, unblock } = useBlocks();
  const name = member.displayName;

  if (useAccount()?.id === member.id) return null;

  return isBlocked(member.id) ? (
    <IconButton
      icon={UserCheck}
      label={t('blocks.unblockNamed', { name })}
      onPress={() => unblock(member)}
    />
  ) : (
    <IconButton icon={Ban} label={t('blocks.blockNamed', { name })} onPress={() => block(member)} />
  );
}
