import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ModeratorsOnly } from '@/src/components/moderation/ModeratorsOnly';
import { AcceptProposalScreen } from '@/src/components/ownRoutes/AcceptProposalScreen';
import { WithProposal } from '@/src/components/ownRoutes/WithProposal';

export default function ProposalPage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorsOnly>
      <WithProposal id={id} screen={AcceptProposalScreen} />
    </ModeratorsOnly>
  );
}
