import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OutingScreen } from '@/src/components/outings/OutingScreen';
import { WithOuting } from '@/src/components/outings/WithOuting';

export default function OutingPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithOuting id={id} screen={OutingScreen} />;
}
