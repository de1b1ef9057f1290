import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MemberScreen } from '@/src/components/members/MemberScreen';

export default function MemberPage(): ReactNode {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();

  return <MemberScreen id={id} firstTab={tab} />;
}
