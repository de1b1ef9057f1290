import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteScreen } from '@/src/components/route/RouteScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function RoutePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithRoute id={id} screen={RouteScreen} />;
}
