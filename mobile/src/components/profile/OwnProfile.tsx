import type { CheckIn } from '@cengia/core/checkins';
import type { Me } from '@cengia/core/members';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LogbookEntry } from '@/src/components/logbook/LogbookEntry';
import { UnsentBanner } from '@/src/components/outbox/UnsentBanner';
import { inRows, MosaicGap, PhotoMosaic } from '@/src/components/photos/PhotoMosaic';
import { Banner } from '@/src/components/ui/Banner';
import { CardList } from '@/src/components/ui/CardList';
import { Segments } from '@/src/components/ui/Segments';
import { useAchievements, useLogbook } from '@/src/hooks/logbook/useLogbook';
import { type ShownPhoto, useOwnPhotos, usePhotosByCheckIn } from '@/src/hooks/photos/usePhotos';
import { useOnline } from '@/src/hooks/runtime/useOnline';

import { EmptyTab } from './EmptyTab';
import { OwnStats } from './OwnStats';
import { ProfileHero } from './ProfileHero';

const TABS = ['stats', 'logbook', 'photos'] as const;

export function OwnProfile({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const logbook = useLogbook();
  const photos = useOwnPhotos();
  const albums = usePhotosByCheckIn();
  const { tally } = useAchievements();
  const [tab, setTab] = useState<(typeof TABS)[number]>('stats');
  const rows = { stats: [], logbook, photos: photos && inRows(photos) }[tab];

  return (
    <CardList<CheckIn | ShownPhoto[]>
      data={rows}
      keyExtractor={(row, index) => (Array.isArray(row) ? `photos:${index}` : row.id)}
      renderItem={({ item }) =>
        Array.isArray(item) ? (
          <PhotoMosaic photos={item} album={{}} />
        ) : (
          <LogbookEntry checkIn={item} photos={albums.get(item.id)} />
        )
      }
      {...(tab === 'photos' && { ItemSeparatorComponent: MosaicGap })}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <UnsentBanner />
          <ProfileHero member={me} stats={tally} />
          <Segments
            options={TABS}
            labelOf={(option) => t(`profile.tabs.${option}`)}
            value={tab}
            onChange={setTab}
          />

          {tab === 'stats' && <OwnStats me={me} />}
          {tab === 'photos' && photos?.length !== 0 && !online && (
            <Banner icon={CloudOff} title={t('common.offline')} />
          )}
          {tab !== 'stats' && rows?.length === 0 && <EmptyTab tab={tab} />}
        </View>
      }
    />
  );
}
