import type { Me } from '@cengia/core/members';
import { checkInsPerMonth, routesPerGrade } from '@cengia/core/scores';
import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAchievements } from '../../hooks/useLogbook';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { BadgeShelf } from '../badges/BadgeShelf';
import { WhatNext } from '../suggestions/WhatNext';
import { Card } from '../ui/Card';
import { FurtherDown } from '../ui/FurtherDown';
import { Row } from '../ui/Row';
import { GradeSpread } from './GradeSpread';
import { MonthlyChart } from './MonthlyChart';

export function OwnStats({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const checkIns = useRecords('checkIn') ?? [];
  const { climbed, tally } = useAchievements();

  return (
    <View className="gap-3">
      <MonthlyChart months={checkInsPerMonth(checkIns, today)} />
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
    </View>
  );
}
