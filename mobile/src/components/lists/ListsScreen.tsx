import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { usePersonalLists } from '../../hooks/useLists';
import { GuestInvitation } from '../auth/GuestInvitation';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ListCards } from './ListCards';

export function ListsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const lists = usePersonalLists();
  const count = lists?.length ?? 0;

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.lists')}
      scrolls={!account}
      actions={
        <>
          {count > 1 && (
            <IconButton
              icon={ArrowUpDown}
              label={t('lists.order.lists')}
              onPress={() => router.push('/list/order')}
            />
          )}
          {count > 0 && (
            <IconButton
              icon={Plus}
              label={t('lists.new')}
              onPress={() => router.push('/list/new')}
            />
          )}
        </>
      }
    >
      {account ? (
        <ListCards lists={lists} />
      ) : (
        <GuestInvitation title={t('lists.guestTitle')} message={t('lists.guestMessage')} />
      )}
    </Screen>
  );
}
