import { checkInsPerMonth } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAchievements } from '../../hooks/useLogbook';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { BadgeShelf } from '../badges/BadgeShelf';
import { GradeSpread } from './GradeSpread';
import { MonthlyChart } from './MonthlyChart';

export function OwnStats(): ReactNode {
  const today = useToday();
  const checkIns = useRecords('checkIn') ?? [];
  const { climbed, tally, earned } = useAchievements();

  return (
    <View className="gap-3">
      <MonthlyChart months={checkInsPerMonth(checkIns, today)} />
      <BadgeShelf earned={earned} tally={tally} />
      <GradeSpread climbed={climbed} />
    </View>
  );
}
