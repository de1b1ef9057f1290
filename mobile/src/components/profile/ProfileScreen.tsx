import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FillStatus } from '@/src/components/account/FillStatus';
import { GuestInvitation } from '@/src/components/auth/GuestInvitation';
import { EmergencyButton } from '@/src/components/emergency/EmergencyButton';
import { InboxButton } from '@/src/components/inbox/InboxButton';
import { IconButton } from '@/src/components/ui/IconButton';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useFilled, useMe } from '@/src/hooks/sync/useRecords';

import { OwnProfile } from './OwnProfile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const me = useMe();
  const isFilled = useFilled();

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.profile')}
      scrolls={!account || !isFilled}
      actions={
        <>
          <EmergencyButton />
          {account && <InboxButton />}
          <IconButton
            icon={Settings}
            label={t('profile.settings')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    >
      {!account && (
        <GuestInvitation title={t('profile.guestTitle')} message={t('profile.guestMessage')} />
      )}
      {isFilled ? me && <OwnProfile me={me} /> : <FillStatus />}
    </Screen>
  );
}
