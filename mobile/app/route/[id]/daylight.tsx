import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DaylightScreen } from '@/src/components/daylight/DaylightScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function DaylightPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithRoute id={id} screen={DaylightScreen} />;
}
