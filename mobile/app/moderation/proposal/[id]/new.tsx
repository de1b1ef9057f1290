import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { ProposedRouteScreen } from '@/src/components/ownRoutes/ProposedRouteScreen';
import { WithProposal } from '@/src/components/ownRoutes/WithProposal';

export default function ProposedRoutePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorsOnly>
      <WithProposal id={id} screen={ProposedRouteScreen} />
    </ModeratorsOnly>
  );
}
