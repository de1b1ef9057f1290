import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { EditOwnClimbScreen } from '@/src/components/ownRoutes/EditOwnClimbScreen';

export default function OwnClimbPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <MembersOnly>
      <EditOwnClimbScreen id={id} />
    </MembersOnly>
  );
}
