import {
  type Correction,
  type Decision,
  type NewCorrection,
  OPEN_CORRECTIONS_MAX,
} from '@cengia/core/corrections';
import { valuesIn } from '@cengia/core/routes';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import { found, Refusal } from '../../http/refusal';
import { madeBefore } from '../../records/ownership';
import { SyncedRecords } from '../../records/syncedRecords';
import { corrections } from '../../tables/corrections';
import { notify } from '../inbox/notify';
import { changeRoute, checkChanges } from '../routes/editing';
import { requireRoute } from '../routes/queries';

/** Facts that were accepted outlive their correction, in routes where nothing names its member. */
export const correctionRecords = new SyncedRecords({
  type: 'correction',
  table: corrections,
  key: ['id'],
  owner: 'userId',
  guards: { status: true },
});

function checkRoomForMore(ctx: Context, userId: string): void {
  const waiting = and(eq(corrections.userId, userId), eq(corrections.status, 'open'));
  if (countRows(ctx.db, corrections, waiting) < OPEN_CORRECTIONS_MAX) return;

  const message = `You already have ${OPEN_CORRECTIONS_MAX} suggestions waiting for a moderator`;
  throw new Refusal(409, 'too_many_corrections', message);
}

export function createCorrection(ctx: Context, userId: string, input: NewCorrection): Correction {
  const existing = madeBefore(ctx, correctionRecords, userId, input.id);
  if (existing) return existing;

  const { facts } = requireRoute(ctx, input.routeId);

  checkChanges(ctx, facts, input.changes);
  checkRoomForMore(ctx, userId);

  const basedOn = valuesIn({ ...facts, ...input.basedOn }, input.changes);
  const createdAt = ctx.now().toISOString();

  return correctionRecords.insert(ctx, { ...input, userId, basedOn, status: 'open', createdAt });
}

/** The first decision stands. Making it again changes nothing, so it cannot undo a later edit. */
export function decideCorrection(
  ctx: Context,
  editorId: string,
  id: string,
  { status, basedOn: seen }: Decision,
): Correction {
  const correction = found(correctionRecords.find(ctx, { id }));
  if (correction.status === status) return correction;

  if (correction.status !== 'open') {
    throw new Refusal(409, 'already_decided', 'This suggestion has already been decided');
  }

  const { userId, routeId, changes } = correction;
  const accepted = status === 'accepted';
  const basedOn = { ...correction.basedOn, ...seen };

  if (accepted)
    changeRoute(ctx, { editorId, kind: 'correction' }, routeId, { ...changes, basedOn });

  notify(ctx, userId, { kind: 'correction_decided', routeId, accepted });

  return correctionRecords.update(ctx, correction, { status });
}
