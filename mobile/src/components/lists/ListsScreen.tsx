import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GuestInvitation } from '@/src/components/auth/GuestInvitation';
import { IdeasInstead } from '@/src/components/search/IdeasInstead';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { usePersonalLists } from '@/src/hooks/lists/useLists';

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
        <>
          <GuestInvitation title={t('lists.guestTitle')} message={t('lists.guestMessage')} />
          <IdeasInstead />
        </>
      )}
    </Screen>
  );
}
