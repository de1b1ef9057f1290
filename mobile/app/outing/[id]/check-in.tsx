import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { OutingCheckInScreen } from '@/src/components/outings/OutingCheckInScreen';
import { WithOuting } from '@/src/components/outings/WithOuting';

export default function OutingCheckInPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithOuting id={id} screen={OutingCheckInScreen} isForm />;
}
