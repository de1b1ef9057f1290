import { OUTINGS_PER_GROUP } from '@cengia/core/outings';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { Refusal } from '../../http/refusal';
import { inConsequence } from '../../records/redoing';
import { type OutingRow, outings } from '../../tables/outings';
import { keepOut, stepBack } from './leaving';
import { isComing } from './news';
import { answerRecords, outingRecords, outingsWhere, reviewAccess } from './records';

// What becomes of a group's outings when its members change.

function forEachOf(ctx: Context, groupId: string, act: (outing: OutingRow) => void): void {
  inConsequence(() => outingsWhere(ctx, eq(outings.groupId, groupId)).forEach(act));
}

/** It stays with its organiser, and with all who have answered. */
function takeOutOfGroup(ctx: Context, outing: OutingRow): void {
  outingRecords.update(ctx, outing, { groupId: null });
}

/** Before an outing enters. Each change of members goes through them all, so a group keeps few. */
export function makeRoomInGroup(ctx: Context, groupId: string): void {
  const held = outingsWhere(ctx, eq(outings.groupId, groupId));
  if (held.length < OUTINGS_PER_GROUP) return;

  const [oldest] = held
    .filter((outing) => !isComing(ctx, outing))
    .sort((a, b) => a.date.localeCompare(b.date));

  if (!oldest) {
    const message = `A group can have at most ${OUTINGS_PER_GROUP} coming outings`;

    throw new Refusal(409, 'group_outings_full', message);
  }

  inConsequence(() => takeOutOfGroup(ctx, oldest));
}

/** Before a group is deleted. */
export function* releaseOutings(ctx: Context, group: { id: string }): Steps {
  for (const { id } of outingsWhere(ctx, eq(outings.groupId, group.id))) {
    // Read again, since its organiser may have changed it between two steps.
    const outing = outingRecords.find(ctx, { id });

    if (outing?.groupId === group.id) yield takeOutOfGroup(ctx, outing);
  }
}

/** After a member has joined. */
export function showOutings(ctx: Context, groupId: string, userId: string): void {
  forEachOf(ctx, groupId, (outing) => reviewAccess(ctx, outing, userId));
}

/** After a member has gone. They keep those that they organise, or have joined by the link. */
export function withdrawOutings(ctx: Context, groupId: string, userId: string): void {
  forEachOf(ctx, groupId, (outing) => {
    const { byLink } = answerRecords.find(ctx, { userId, outingId: outing.id }) ?? {};

    if (outing.organiserId === userId) takeOutOfGroup(ctx, outing);
    else if (!byLink) stepBack(ctx, outing, userId);
  });
}

/** After the owner has removed a member, who has seen each outing's link. */
export function barFromOutings(ctx: Context, groupId: string, userId: string): void {
  forEachOf(ctx, groupId, (outing) => {
    keepOut(ctx, { outingId: outing.id, userId, removedFrom: 'group' });
    stepBack(ctx, outing, userId);
  });
}
