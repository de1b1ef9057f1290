import type { Me } from '@cengia/core/members';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAchievements, useLogbook } from '../../hooks/useLogbook';
import { usePhotosByCheckIn } from '../../hooks/usePhotos';
import { LogbookEntry } from '../logbook/LogbookEntry';
import { UnsentBanner } from '../outbox/UnsentBanner';
import { OwnPhotos } from '../photos/OwnPhotos';
import { Button } from '../ui/Button';
import { CardList } from '../ui/CardList';
import { Segments } from '../ui/Segments';
import { Signpost } from '../ui/Signpost';
import { OwnStats } from './OwnStats';
import { ProfileHero } from './ProfileHero';

const TABS = ['stats', 'logbook', 'photos'] as const;

export function OwnProfile({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const photos = usePhotosByCheckIn();
  const { tally } = useAchievements();
  const [tab, setTab] = useState<(typeof TABS)[number]>('stats');
  const options = TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }));

  return (
    <CardList
      data={tab === 'logbook' ? logbook : []}
      keyExtractor={(checkIn) => checkIn.id}
      renderItem={({ item }) => <LogbookEntry checkIn={item} photos={photos.get(item.id)} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <UnsentBanner />
          <ProfileHero member={me} stats={tally} />
          <Segments options={options} value={tab} onChange={setTab} />

          {tab === 'stats' && <OwnStats me={me} />}
          {tab === 'photos' && <OwnPhotos />}
          {tab === 'logbook' && logbook?.length === 0 && (
            <Signpost
              icon={NotebookPen}
              title={t('logbook.empty')}
              message={t('logbook.emptyMessage')}
            >
              <Button label={t('common.findRoute')} onPress={() => router.navigate('/')} />
            </Signpost>
          )}
        </View>
      }
    />
  );
}
