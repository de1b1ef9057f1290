import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FillStatus } from '@/src/components/account/FillStatus';
import { GuestInvitation } from '@/src/components/auth/GuestInvitation';
import { UnsentBanner } from '@/src/components/outbox/UnsentBanner';
import { IdeasInstead } from '@/src/components/search/IdeasInstead';
import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useItemsOf } from '@/src/hooks/lists/useLists';
import { useRecords } from '@/src/hooks/sync/useRecords';

import { GroupCard } from './GroupCard';

function startGroup(): void {
  router.push('/group/new');
}

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const groups = useRecords('group');
  const itemsOf = useItemsOf();
  const byName = groups?.slice().sort((a, b) => a.name.localeCompare(b.name));
  const hasNone = groups?.length === 0;

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.groups')}
      actions={!hasNone && <IconButton icon={Plus} label={t('groups.new')} onPress={startGroup} />}
    >
      <UnsentBanner />
      {!groups && <FillStatus />}
      {byName?.map((group) => (
        <GroupCard
          key={group.id}
          group={group}
          routeIds={itemsOf(group.id).map(({ routeId }) => routeId)}
        />
      ))}

      {!account && (
        <GuestInvitation title={t('groups.guestTitle')} message={t('groups.guestMessage')} />
      )}
      {account && hasNone && (
        <Signpost icon={Users} title={t('groups.none')} message={t('groups.noneMessage')}>
          <Button kind="main" icon={Plus} label={t('groups.new')} onPress={startGroup} />
        </Signpost>
      )}
      {hasNone && <IdeasInstead />}
    </Screen>
  );
}
