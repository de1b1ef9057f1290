import { ownRouteApi, type Proposal } from '@cengia/core/ownRoutes';
import type { ComponentType, ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useFirstFound } from '@/src/hooks/forms/useFirstFound';
import { useRemotePages } from '@/src/hooks/remote/useRemote';

interface Props {
  id: string;
  screen: ComponentType<{ proposal: Proposal }>;
}

/** Shows a screen about one of the proposals in the moderators' queue. */
export function WithProposal({ id, screen: ProposalScreen }: Props): ReactNode {
  const query = useRemotePages(ownRouteApi.proposals, { query: {} });
  const proposal = useFirstFound(query.data?.items.find((each) => each.id === id));

  if (proposal) return <ProposalScreen proposal={proposal} />;
  if (query.data) return <NotFoundScreen />;

  return (
    <Screen>
      <RemoteStatus query={query} />
    </Screen>
  );
}
