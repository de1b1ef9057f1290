import {
  type AnswerChanges,
  GUESTS_PER_OUTING,
  type KitTick,
  type Outing,
} from '@cengia/core/outings';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { countRows } from '../../db/count';
import { finderBy } from '../../db/finder';
import { alreadyDeleted, notFound, Refusal } from '../../http/refusal';
import { everHad } from '../../records/marks';
import { memberIdsOf } from '../../tables/groups';
import { isActiveMember } from '../../tables/members';
import { outingRemovals, type OutingRow, outings } from '../../tables/outings';
import { tellOrganiser } from './news';
import { estrangedFrom, holdersOf, peopleOf } from './people';
import { answerRecords, outingRecords, requireOuting, tickRecords } from './records';

const findByCode = finderBy(outings, outings.inviteCode);

function noLongerIn(): Refusal {
  return new Refusal(403, 'removed_from_outing', 'You are no longer part of this outing');
}

/** The outing, if it is still this member's to see. One who never had it gets a 404. */
function stillHeld(ctx: Context, userId: string, id: string): OutingRow | undefined {
  const outing = outingRecords.find(ctx, { id });

  if (outing && outingRecords.isHeldBy(ctx, outing, userId)) return outing;
  if (!everHad(ctx, userId, 'outing', id)) throw notFound();

  return undefined;
}

function admitGuest(ctx: Context, outing: OutingRow, userId: string): void {
  const { id, organiserId, groupId } = outing;

  // As a link that has been replaced, so that nobody learns of a block or a suspension.
  if (!isActiveMember(ctx, organiserId)) throw notFound();
  if (estrangedFrom(ctx, organiserId).includes(userId)) throw notFound();

  const isRemoval = and(eq(outingRemovals.outingId, id), eq(outingRemovals.userId, userId));
  if (countRows(ctx.db, outingRemovals, isRemoval) > 0) throw noLongerIn();

  const hosts = new Set(groupId ? memberIdsOf(ctx, groupId) : [organiserId]);
  const guests = holdersOf(ctx, outing).filter((holderId) => !hosts.has(holderId));

  if (guests.length >= GUESTS_PER_OUTING) {
    const message = `A link lets at most ${GUESTS_PER_OUTING} people into an outing`;

    throw new Refusal(409, 'too_many_guests', message);
  }
}

export function joinOuting(ctx: Context, userId: string, inviteCode: string): Outing {
  const outing = findByCode(ctx, inviteCode);
  if (!outing) throw notFound();
  if (!outingRecords.isHeldBy(ctx, outing, userId)) admitGuest(ctx, outing, userId);

  const key = { userId, outingId: outing.id };

  if (answerRecords.keep(ctx, key)) {
    answerRecords.update(ctx, key, { byLink: userId !== outing.organiserId });
  } else {
    answerRecords.insert(ctx, { ...key, byLink: true });
    tellOrganiser(ctx, outing, userId, null);
  }

  return requireOuting(ctx, userId, outing.id);
}

/** Counts and answers in the caller's one transaction, so two people cannot share the last place. */
export function answerOuting(
  ctx: Context,
  userId: string,
  id: string,
  changes: AnswerChanges,
): Outing {
  const outing = stillHeld(ctx, userId, id);
  if (!outing) throw outingRecords.find(ctx, { id }) ? noLongerIn() : alreadyDeleted();

  const key = { userId, outingId: id };
  const earlier = answerRecords.keep(ctx, key);

  const { answer } = earlier
    ? answerRecords.update(ctx, key, changes)
    : answerRecords.insert(ctx, { ...key, ...changes });
  if (!answer || answer === earlier?.answer) return requireOuting(ctx, userId, id);

  const going = peopleOf(ctx, id).filter((person) => person.answer === 'going');

  if (answer === 'going' && going.length > (outing.places ?? Infinity)) {
    throw new Refusal(409, 'outing_full', 'Every place is taken');
  }
  tellOrganiser(ctx, outing, userId, answer);

  return requireOuting(ctx, userId, id);
}

export function tickKit(ctx: Context, userId: string, { packed, ...tick }: KitTick): void {
  // There is nothing left to pack for, and nothing worth a failed write.
  if (!stillHeld(ctx, userId, tick.outingId)) return;

  const key = { userId, ...tick };

  if (tickRecords.find(ctx, key)) tickRecords.update(ctx, key, { packed });
  else tickRecords.insert(ctx, { ...key, packed });
}
