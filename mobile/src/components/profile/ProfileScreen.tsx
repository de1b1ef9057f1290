import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useMe } from '../../hooks/useRecords';
import { GuestInvitation } from '../auth/GuestInvitation';
import { EmergencyButton } from '../emergency/EmergencyButton';
import { InboxButton } from '../inbox/InboxButton';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { OwnProfile } from './OwnProfile';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const me = useMe();

  return (
    <Screen
      kind="tab"
      title={t('common.tabs.profile')}
      scrolls={!account}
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
      {me && <OwnProfile me={me} />}
    </Screen>
  );
}
