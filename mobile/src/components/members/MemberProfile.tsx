import { type Profile, profileApi } from '@cengia/core/profiles';
import Ban from 'lucide-react-native/icons/ban';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BadgeShelf } from '@/src/components/badges/BadgeShelf';
import { MemberPhotos } from '@/src/components/photos/MemberPhotos';
import { GradeSpread } from '@/src/components/profile/GradeSpread';
import { MonthlyChart } from '@/src/components/profile/MonthlyChart';
import { ProfileHero } from '@/src/components/profile/ProfileHero';
import { CardList } from '@/src/components/ui/CardList';
import { MoreButton, RemoteStatus } from '@/src/components/ui/Remote';
import { Segments } from '@/src/components/ui/Segments';
import { Signpost } from '@/src/components/ui/Signpost';
import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useRemotePages } from '@/src/hooks/remote/useRemote';
import { gatherPhotos } from '@/src/utils/gatherPhotos';

import { TimelineStep } from './TimelineStep';

const TABS = ['stats', 'activity', 'photos'] as const;

interface Props {
  profile: Profile;
  firstTab?: string;
  /** Says when the profile is out of date. The other tabs say that for themselves. */
  status: ReactNode;
}

export function MemberProfile({ profile, firstTab, status }: Props): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS.find((each) => each === firstTab) ?? 'stats');

  const isBlocked = useBlocks().isBlocked(profile.id);
  const view = isBlocked && tab !== 'stats' ? 'blocked' : tab;

  const timeline = useRemotePages(profileApi.activity, { params: { id: profile.id }, query: {} });
  const steps = timeline.data && gatherPhotos(timeline.data.items);

  return (
    <CardList
      data={view === 'activity' ? steps : []}
      keyExtractor={({ kind, id }) => kind + id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <TimelineStep step={item} last={item === steps?.at(-1)} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          <ProfileHero member={profile} stats={profile.stats} />
          <Segments
            options={TABS}
            labelOf={(option) => t(`profile.tabs.${option}`)}
            value={tab}
            onChange={setTab}
          />

          {view === 'stats' && (
            <>
              {status}
              <MonthlyChart months={profile.checkInsPerMonth} />
              <BadgeShelf
                granted={profile.badges}
                tally={{ ...profile.stats, ...profile.progress }}
              />
              <GradeSpread counts={profile.routesPerGrade} />
            </>
          )}
          {view === 'activity' && <RemoteStatus query={timeline} />}
          {view === 'activity' && steps?.length === 0 && (
            <Signpost
              icon={Footprints}
              title={t('members.quiet')}
              message={t('members.quietMessage')}
            />
          )}
          {view === 'photos' && <MemberPhotos userId={profile.id} />}
          {view === 'blocked' && (
            <Signpost
              icon={Ban}
              title={t('members.blocked')}
              message={t('members.blockedMessage')}
            />
          )}
        </View>
      }
      ListFooterComponent={view === 'activity' ? <MoreButton query={timeline} /> : null}
    />
  );
}
