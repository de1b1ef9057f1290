import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewPlanScreen } from '@/src/components/plan/NewPlanScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function PlanPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithRoute key={id} id={id} screen={NewPlanScreen} />;
}
