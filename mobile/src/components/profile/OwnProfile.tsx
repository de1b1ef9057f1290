import type { Me } from '@cengia/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClimbedMassifs } from '@/src/components/logbook/ClimbedMassifs';
import { Logbook } from '@/src/components/logbook/Logbook';
import { UnsentBanner } from '@/src/components/outbox/UnsentBanner';
import { Segments } from '@/src/components/ui/Segments';

import { OwnPhotos } from './OwnPhotos';
import { OwnStats } from './OwnStats';

export const PROFILE_TABS = ['stats', 'logbook', 'massifs', 'photos'] as const;
type Tab = (typeof PROFILE_TABS)[number];

interface Props {
  me: Me;
  tab: Tab;
  onTab: (tab: Tab) => void;
}

export function OwnProfile({ me, tab, onTab }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <View className="gap-3 px-4 pb-3">
        <UnsentBanner />
        <Segments
          options={PROFILE_TABS}
          labelOf={(option) => t(`profile.tabs.${option}`)}
          value={tab}
          onChange={onTab}
        />
      </View>

      {tab === 'stats' && <OwnStats me={me} />}
      {tab === 'logbook' && <Logbook />}
      {tab === 'massifs' && <ClimbedMassifs />}
      {tab === 'photos' && <OwnPhotos />}
    </>
  );
}
