import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/src/components/ui/MenuButton';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';
import { goBack } from '@/src/utils/goBack';

import type { JoinedGroup } from './WithGroup';

export function GroupMenu({ group, list }: JoinedGroup): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const isOwner = useAccount()?.id === group.ownerId;
  const { id, name } = group;

  async function part(kind: 'leaveGroup' | 'removeGroup', message: string): Promise<void> {
    const confirmed = await askToConfirm({
      title: t(`groups.${kind}.title`, { name }),
      message,
      confirmLabel: t(`groups.${kind}.confirm`),
      destructive: true,
    });
    if (!confirmed) return;

    // First, or the screen would turn into "Not found" on its way out.
    goBack();
    if (await write({ kind, payload: { id } })) showToast(t(`groups.${kind}.done`));
  }

  const leaveMessage = t(isOwner ? 'groups.leaveGroup.asOwner' : 'groups.leaveGroup.message');

  return (
    <MenuButton
      title={name}
      choices={[
        isOwner && {
          icon: Pencil,
          label: t('groups.rename'),
          onPress: () => router.push(`/group/${id}/rename`),
        },
        {
          icon: PenLine,
          label: t(list.note ? 'lists.editNote' : 'lists.addNote'),
          onPress: () => router.push(`/list/${list.id}/edit`),
        },
        group.memberCount > 1 && {
          icon: LogOut,
          tone: 'alarm',
          label: t('groups.write.leaveGroup'),
          onPress: () => part('leaveGroup', leaveMessage),
        },
        isOwner && {
          icon: Trash2,
          tone: 'alarm',
          label: t('groups.write.removeGroup'),
          onPress: () => part('removeGroup', t('groups.removeGroup.message')),
        },
      ]}
    />
  );
}
