import { PROPOSALS_MAX } from '@cengia/core/ownRoutes';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import { Refusal } from '../../http/refusal';
import { awaitsModerator, type ownClimbs, ownRoutes } from '../../tables/ownRoutes';

export function checkRoomIn(
  ctx: Context,
  table: typeof ownRoutes | typeof ownClimbs,
  userId: string,
  most: number,
): void {
  if (countRows(ctx.db, table, eq(table.userId, userId)) < most) return;

  throw new Refusal(409, 'logbook_full', `A logbook takes at most ${most} of these`);
}

export function checkRoomForProposal(ctx: Context, userId: string): void {
  const waiting = and(eq(ownRoutes.userId, userId), awaitsModerator);
  if (countRows(ctx.db, ownRoutes, waiting) < PROPOSALS_MAX) return;

  const message = `You already have ${PROPOSALS_MAX} routes waiting for a moderator`;
  throw new Refusal(409, 'too_many_proposals', message);
}
