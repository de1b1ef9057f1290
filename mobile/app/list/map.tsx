import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ListMapScreen } from '@/src/components/lists/ListMapScreen';

export default function ListMapPage(): ReactNode {
  const { name = '', routes = '' } = useLocalSearchParams<{ name?: string; routes?: string }>();

  return <ListMapScreen name={name} routeIds={String(routes).split(',')} />;
}
