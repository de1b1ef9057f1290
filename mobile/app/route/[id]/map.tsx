import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteMapScreen } from '@/src/components/guide/RouteMapScreen';
import { WithRoute } from '@/src/components/route/WithRoute';

export default function RouteMapPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <WithRoute id={id} screen={RouteMapScreen} />;
}
