import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { NewOwnClimbScreen } from '@/src/components/ownRoutes/NewOwnClimbScreen';

export default function NewOwnClimbPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly>
      <NewOwnClimbScreen ownRouteId={id} />
    </MembersOnly>
  );
}
