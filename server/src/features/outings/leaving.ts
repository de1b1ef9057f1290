import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import type { Steps } from '../../db/transaction';
import { notAllowed } from '../../http/refusal';
import { everHad } from '../../records/marks';
import { requireOwn } from '../../records/ownership';
import { inConsequence } from '../../records/redoing';
import { withdrawal } from '../../records/withdrawals';
import { outingRemovals, type OutingRow, outings } from '../../tables/outings';
import { announce, isComing, tellOrganiser, tellRemoved } from './news';
import {
  answerRecords,
  outingRecords,
  outingsWhere,
  outingsWith,
  removeTicks,
  reviewAccess,
} from './records';

export const keepOut = withdrawal(
  'kept out of outing',
  (ctx, removal: typeof outingRemovals.$inferInsert) => {
    ctx.db.insert(outingRemovals).values(removal).onConflictDoNothing().run();
  },
);

const forgetRemovals = withdrawal('outing removals forgotten', (ctx, userId: string) => {
  ctx.db.delete(outingRemovals).where(eq(outingRemovals.userId, userId)).run();
});

/** Takes away someone's answer, note and kit, and the outing too unless its group shows it. */
function dropPerson(ctx: Context, outing: OutingRow, userId: string): void {
  answerRecords.remove(ctx, { userId, outingId: outing.id });

  inConsequence(() => {
    removeTicks(ctx, outing.id, [userId]);
    reviewAccess(ctx, outing, userId);
  });
}

/** The organiser hears of it if they were counting on this person. */
export function stepBack(ctx: Context, outing: OutingRow, userId: string): void {
  const { answer } = answerRecords.find(ctx, { userId, outingId: outing.id }) ?? {};

  dropPerson(ctx, outing, userId);
  if (answer === 'going' || answer === 'maybe') tellOrganiser(ctx, outing, userId, 'cant');
}

export function leaveOuting(ctx: Context, userId: string, id: string): void {
  const outing = outingRecords.find(ctx, { id });

  if (outing?.organiserId === userId) throw notAllowed();
  if (outing) stepBack(ctx, outing, userId);
}

export function removePerson(ctx: Context, organiserId: string, id: string, userId: string): void {
  const outing = requireOwn(ctx, outingRecords, organiserId, id);
  if (userId === organiserId) throw notAllowed();

  // One who has left meanwhile still knows the link.
  if (!everHad(ctx, userId, 'outing', id)) return;
  if (outingRecords.isHeldBy(ctx, outing, userId)) tellRemoved(ctx, outing, userId);

  keepOut(ctx, { outingId: id, userId, removedFrom: 'outing' });
  dropPerson(ctx, outing, userId);
}

/** A block takes each out of what the other organises, and hides them from each other elsewhere. */
export function followBlock(ctx: Context, userId: string, blockedId: string): void {
  for (const [one, other] of [
    [userId, blockedId],
    [blockedId, userId],
  ] as const) {
    for (const outing of outingsWith(ctx, one)) {
      const isGuest =
        outing.organiserId === one &&
        answerRecords.find(ctx, { userId: other, outingId: outing.id });

      if (isGuest) dropPerson(ctx, outing, other);
      else reviewAccess(ctx, outing, other);

      // Or they would still come to the meeting place.
      if (isGuest && other === blockedId) tellRemoved(ctx, outing, other);
    }
  }
}

/** For a member who is suspended. Once they are back, they can take the cancellations back. */
export function* cancelOutingsOf(ctx: Context, userId: string): Steps {
  for (const outing of outingsWhere(ctx, eq(outings.organiserId, userId))) {
    if (!isComing(ctx, outing)) continue;

    outingRecords.update(ctx, outing, { cancelled: true });
    yield announce(ctx, outing, 'cancelled');
  }
}

/** An outing is its organiser's undertaking, so it goes with their account. */
export function* removeOutingsOf(ctx: Context, userId: string): Steps {
  for (const outing of outingsWhere(ctx, eq(outings.organiserId, userId))) {
    if (isComing(ctx, outing)) announce(ctx, outing, 'cancelled');

    yield outingRecords.remove(ctx, outing);
  }

  const isTheirs = eq(outingRemovals.userId, userId);
  if (countRows(ctx.db, outingRemovals, isTheirs) > 0) forgetRemovals(ctx, userId);
}
