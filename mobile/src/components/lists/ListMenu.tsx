import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/src/components/ui/MenuButton';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { showToast } from '@/src/store/toasts';
import { goBack } from '@/src/utils/goBack';

import type { KeptList } from './WithList';

export function ListMenu({ list: { id, name }, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const askToDelete = useAskToDelete('lists');

  async function remove(): Promise<void> {
    if (!(await askToDelete(name))) return;

    // First, or the screen would go looking for the list on the server.
    goBack();
    if (await write({ kind: 'removeList', payload: { id } })) showToast(t('lists.deleted'));
  }

  return (
    <MenuButton
      title={name}
      choices={[
        { icon: Pencil, label: t('lists.edit'), onPress: () => router.push(`/list/${id}/edit`) },
        items.length > 1 && {
          icon: ArrowUpDown,
          label: t('lists.order.routes'),
          onPress: () => router.push(`/list/${id}/order`),
        },
        { icon: Trash2, tone: 'alarm', label: t('lists.delete'), onPress: remove },
      ]}
    />
  );
}
