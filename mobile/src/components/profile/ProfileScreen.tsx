import { router, useLocalSearchParams } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FillStatus } from '@/src/components/account/FillStatus';
import { GuestInvitation } from '@/src/components/auth/GuestInvitation';
import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { InboxButton } from '@/src/components/inbox/InboxButton';
import { LogbookActions } from '@/src/components/logbook/LogbookActions';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useFilled, useMe } from '@/src/hooks/sync/useRecords';

import { OwnProfile, PROFILE_TABS } from './OwnProfile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const me = useMe();
  const isFilled = useFilled();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = PROFILE_TABS.find((each) => each === params.tab) ?? 'stats';

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.profile')}
      scrolls={!account || !isFilled}
      actions={
        account && isFilled && tab === 'logbook' ? (
          <LogbookActions />
        ) : (
          <>
            <EmergencyButton />
            {account && <InboxButton />}
            <IconButton
              icon={Settings}
              label={t('profile.settings')}
              onPress={() => router.push('/settings')}
            />
          </>
        )
      }
    >
      {!account && (
        <GuestInvitation title={t('profile.guestTitle')} message={t('profile.guestMessage')} />
      )}
      {isFilled ? (
        me && <OwnProfile me={me} tab={tab} onTab={(chosen) => router.setParams({ tab: chosen })} />
      ) : (
        <FillStatus />
      )}
    </Screen>
  );
}
