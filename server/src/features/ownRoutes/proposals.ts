import type { Page } from '@cengia/core/api';
import type { Proposal } from '@cengia/core/ownRoutes';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { notFound, Refusal } from '../../http/refusal';
import { authorColumns, isActive, users } from '../../tables/members';
import { awaitsModerator, ownRoutes } from '../../tables/ownRoutes';
import { requireRouteId } from '../routes/queries';
import { moveClimbsOver } from './moving';
import { ownRouteRecords } from './records';

const PROPOSALS_A_PAGE = 20;

const cursorKey = z.tuple([z.string(), z.string()]);

export function waitingProposals(ctx: Context, cursor?: string): Page<Proposal> {
  const [createdAt, id] = readCursor(ctx, cursor, cursorKey) ?? ['', ''];
  const pastCursor = sql`(${ownRoutes.createdAt}, ${ownRoutes.id}) > (${createdAt}, ${id})`;

  const rows = ctx.db
    .select({ ...getTableColumns(ownRoutes), author: authorColumns })
    .from(ownRoutes)
    .innerJoin(users, eq(users.id, ownRoutes.userId))
    .where(and(awaitsModerator, isActive, pastCursor))
    .orderBy(ownRoutes.createdAt, ownRoutes.id)
    .limit(PROPOSALS_A_PAGE + 1)
    .all();

  return toPage(rows, PROPOSALS_A_PAGE, (last) => writeCursor(ctx, last.createdAt, last.id));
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
}
