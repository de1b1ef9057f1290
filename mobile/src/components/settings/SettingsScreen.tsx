import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useRecords';
import { AccountCard, GuestCard } from '../account/AccountCard';
import { ExportRows } from '../account/ExportRows';
import { SignOutRow } from '../account/SignOutRow';
import { NoticeSwitches } from '../inbox/NoticeSwitches';
import { LockSwitch } from '../lock/LockSwitch';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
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
