import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '../../hooks/useWrite';
import { askToConfirm } from '../../store/confirmation';
import { showToast } from '../../store/toasts';
import { goBack } from '../../utils/goBack';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import type { KeptList } from './WithList';

export function ListMenu({ list: { id, name }, items }: KeptList): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const [open, setOpen] = useState(false);

  async function remove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('lists.deleteTitle', { name }),
      message: t('lists.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;

    // First, or the screen would go looking for the list on the server.
    goBack();
    if (await write({ kind: 'removeList', payload: { id } })) showToast(t('lists.deleted'));
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setOpen(true)} />
      <MenuSheet
        open={open}
        title={name}
        onClose={() => setOpen(false)}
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
    </>
  );
}
