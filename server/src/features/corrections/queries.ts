import {
  type Correction,
  type Decision,
  type NewCorrection,
  OPEN_CORRECTIONS_MAX,
} from '@cengia/core/corrections';
import { and, count, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { finderBy } from '../../db/finder';
import { found, Refusal } from '../../http/refusal';
import { corrections } from '../../tables/corrections';
import { notify } from '../inbox/notify';
import { changeRoute, checkChanges } from '../routes/editing';
import { requireRoute } from '../routes/queries';
import { markChanged } from '../sync/changes';
import { Ownership } from '../sync/ownership';

const findCorrection = finderBy(corrections, corrections.id);

const ownCorrection = new Ownership(
  'correction',
  findCorrection,
  (correction, userId) => correction.userId === userId,
);

function checkRoomForMore(ctx: Context, userId: string): void {
  const waiting = and(eq(corrections.userId, userId), eq(corrections.status, 'open'));
  const open = ctx.db.select({ count: count() }).from(corrections).where(waiting).get()?.count ?? 0;
  if (open < OPEN_CORRECTIONS_MAX) return;

  const message = `You already have ${OPEN_CORRECTIONS_MAX} suggestions waiting for a moderator`;
  throw new Refusal(409, 'too_many_corrections', message);
}

export function createCorrection(ctx: Context, userId: string, input: NewCorrection): Correction {
  const existing = ownCorrection.beforeCreate(ctx, userId, input.id);
  if (existing) return existing;

  checkChanges(ctx, requireRoute(ctx, input.routeId).facts, input.changes);
  checkRoomForMore(ctx, userId);

  const createdAt = ctx.now().toISOString();
  const correction: Correction = { ...input, userId, status: 'open', createdAt };

  ctx.db.insert(corrections).values(correction).run();
  markChanged(ctx, userId, 'correction', input.id);

  return correction;
}

export function withdrawCorrection(ctx: Context, userId: string, id: string): void {
  if (!ownCorrection.beforeRemove(ctx, userId, id)) return;

  ctx.db.delete(corrections).where(eq(corrections.id, id)).run();
}

/** The first decision stands. Making it again changes nothing, so it cannot undo a later edit. */
export function decideCorrection(ctx: Context, id: string, { status }: Decision): Correction {
  const correction = found(findCorrection(ctx, id));
  if (correction.status === status) return correction;

  if (correction.status !== 'open') {
    throw new Refusal(409, 'already_decided', 'This suggestion has already been decided');
  }

  const { userId, routeId, changes } = correction;
  const accepted = status === 'accepted';
  if (accepted) changeRoute(ctx, routeId, changes);

  ctx.db.update(corrections).set({ status }).where(eq(corrections.id, id)).run();
  markChanged(ctx, userId, 'correction', id);
  notify(ctx, userId, { kind: 'correction_decided', routeId, accepted });

  return { ...correction, status };
}

/** Facts that were accepted stay in their routes, where nothing names the member. */
export function forgetCorrections(ctx: Context, userId: string): void {
  ctx.db.delete(corrections).where(eq(corrections.userId, userId)).run();
}
