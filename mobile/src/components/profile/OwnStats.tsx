import { knownDate } from '@cengia/core/checkins';
import type { Me } from '@cengia/core/members';
import { checkInsPerMonth, routesPerGrade } from '@cengia/core/scores';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { BadgeShelf } from '@/src/components/badges/BadgeShelf';
import { WhatNext } from '@/src/components/suggestions/WhatNext';
import { Card } from '@/src/components/ui/Card';
import { FurtherDown } from '@/src/components/ui/FurtherDown';
import { Row } from '@/src/components/ui/Row';
import { useAchievements } from '@/src/hooks/logbook/useLogbook';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useToday } from '@/src/hooks/time/useToday';

import { GradeSpread } from './GradeSpread';
import { MonthlyChart } from './MonthlyChart';
import { ProfileHero } from './ProfileHero';

export function OwnStats({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const checkIns = useRecords('checkIn') ?? [];
  const { climbed, tally } = useAchievements();

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pb-6">
      <ProfileHero member={me} stats={tally} />
      <MonthlyChart months={checkInsPerMonth(checkIns.map(knownDate), today)} />
      <BadgeShelf granted={me.badges} tally={tally} />
      <GradeSpread counts={routesPerGrade(climbed)} />

      <Card className="py-2.5">
        <Row
          icon={Footprints}
          label={t('profile.activity')}
          detail={t('profile.activityDetail')}
          onPress={() => router.push(`/member/${me.id}?tab=activity`)}
        />
      </Card>

      <FurtherDown>
        <WhatNext />
      </FurtherDown>
    </ScrollView>
  );
}
