import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewOutingScreen } from '@/src/components/outings/NewOutingScreen';

export default function NewOutingPage(): ReactNode {
  const { group } = useLocalSearchParams<{ group?: string }>();

  return <NewOutingScreen groupId={group} />;
}
