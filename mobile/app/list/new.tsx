import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { NewListScreen } from '@/src/components/lists/NewListScreen';

export default function NewListPage(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();

  return (
    <MembersOnly>
      <NewListScreen routeId={routeId} />
    </MembersOnly>
  );
}
