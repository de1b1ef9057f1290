import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { WithOuting } from '@/src/components/outings/WithOuting';
import { OutingPlanScreen } from '@/src/components/plan/OutingPlanScreen';

export default function OutingPlanPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithOuting id={id} screen={OutingPlanScreen} isForm />;
}
