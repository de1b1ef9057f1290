import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { NewOwnRouteScreen } from '@/src/components/ownRoutes/NewOwnRouteScreen';

export default function NewOwnRoutePage(): ReactNode {
  const { name } = useLocalSearchParams<{ name?: string }>();

  return (
    <MembersOnly>
      <NewOwnRouteScreen name={name} />
    </MembersOnly>
  );
}
