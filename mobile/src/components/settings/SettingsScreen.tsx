import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountCard, GuestCard } from '@/src/components/account/AccountCard';
import { ExportRows } from '@/src/components/account/ExportRows';
import { SignOutRow } from '@/src/components/account/SignOutRow';
import { ImportRow, TickRoutesRow } from '@/src/components/importing/HistoryRows';
import { NoticeSwitches } from '@/src/components/inbox/NoticeSwitches';
import { LockSwitch } from '@/src/components/lock/LockSwitch';
import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useMe } from '@/src/hooks/sync/useRecords';

import { GradeScaleRow } from './GradeScaleRow';
import { LanguageRow } from './LanguageRow';
import { OfflineData } from './OfflineData';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const me = useMe();

  return (
    <Screen title={t('settings.title')}>
      {me && <AccountCard me={me} />}
      {!account && <GuestCard />}

      <RowGroup title={t('settings.general')}>
        <LanguageRow />
        <GradeScaleRow />
        {account && <LockSwitch />}
        <Row icon={Info} label={t('about.title')} onPress={() => router.push('/settings/about')} />
      </RowGroup>

      <OfflineData />

      {account && (
        <>
          <NoticeSwitches />

          <RowGroup title={t('settings.community')}>
            <Row icon={Ban} label={t('blocks.title')} onPress={() => router.push('/blocked')} />
            {me?.role === 'moderator' && (
              <Row
                icon={ShieldCheck}
                label={t('moderation.title')}
                onPress={() => router.push('/moderation')}
              />
            )}
          </RowGroup>

          <RowGroup title={t('profile.tabs.logbook')}>
            <ImportRow />
            <TickRoutesRow />
          </RowGroup>

          <ExportRows />

          <RowGroup title={t('settings.account')}>
            <SignOutRow />
            <Row
              icon={Trash}
              tone="alarm"
              label={t('account.deletion.title')}
              onPress={() => router.push('/settings/delete-account')}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
