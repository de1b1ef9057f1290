import type { Page } from '@cengia/core/api';
import type { Proposal } from '@cengia/core/ownRoutes';

import type { Context } from '../../context';
import { notFound, Refusal } from '../../http/refusal';
import { waitingPage } from '../../records/waiting';
import { awaitsModerator, ownRoutes } from '../../tables/ownRoutes';
import { notify } from '../inbox/notify';
import { requireRouteId } from '../routes/queries';
import { moveClimbsOver } from './moving';
import { ownRouteRecords } from './records';

const PROPOSALS_A_PAGE = 20;

const queue = { table: ownRoutes, isWaiting: awaitsModerator, pageSize: PROPOSALS_A_PAGE };

export function waitingProposals(ctx: Context, cursor?: string): Page<Proposal> {
  return waitingPage(ctx, queue, cursor);
}

/** Null declines it. The first decision stands, and making it again changes nothing. */
export function decideProposal(ctx: Context, id: string, routeId: string | null): void {
  const proposal = ownRouteRecords.find(ctx, { id });
  if (!proposal?.proposed) throw notFound();

  if (proposal.declined || proposal.routeId) {
    if (proposal.routeId === routeId) return;

    throw new Refusal(409, 'already_decided', 'This suggestion has already been decided');
  }

  if (routeId) requireRouteId(ctx, routeId);

  ownRouteRecords.update(ctx, proposal, { routeId, declined: routeId === null });
  moveClimbsOver(ctx, proposal.userId);
  notify(ctx, proposal.userId, {
    kind: 'proposal_decided',
    ownRouteId: id,
    name: proposal.name,
    routeId: routeId ?? undefined,
  });
}
