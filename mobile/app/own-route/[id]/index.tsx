import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { EditOwnRouteScreen } from '@/src/components/ownRoutes/EditOwnRouteScreen';

export default function OwnRoutePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly>
      <EditOwnRouteScreen id={id} />
    </MembersOnly>
  );
}
