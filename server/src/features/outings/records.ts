import type { Outing } from '@cengia/core/outings';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { found } from '../../http/refusal';
import { onAuthorChange } from '../../records/authors';
import { everHad } from '../../records/marks';
import { SyncedRecords } from '../../records/syncedRecords';
import { notices } from '../../tables/inbox';
import {
  kitTicks,
  outingAnswers,
  outingRemovals,
  type OutingRow,
  outings,
} from '../../tables/outings';
import { noticeRecords } from '../inbox/queries';
import { holdersOf, presentOuting } from './people';

/** Each is passed on to as many as a hundred people. The others follow when they next change. */
const OUTINGS_RENAMED = 50;

export const tickRecords = new SyncedRecords({
  type: 'kitTick',
  table: kitTicks,
  key: ['userId', 'outingId', 'item'],
  owner: 'userId',
});

export function removeAllTicks(ctx: Context, { id }: { id: string }): Steps {
  return tickRecords.removeInSteps(ctx, eq(kitTicks.outingId, id));
}

export function removeTicks(ctx: Context, outingId: string, userIds: string[]): void {
  tickRecords.removeWhere(
    ctx,
    and(eq(kitTicks.outingId, outingId), inArray(kitTicks.userId, userIds)),
  );
}

/** From those who have lost an outing. Its organiser's notices name its route and day, so they go too. */
function takeAway(ctx: Context, outing: OutingRow, userIds: string[]): void {
  const isOfOuting = sql`${notices.news} ->> 'outingId' = ${outing.id}`;

  noticeRecords.removeWhere(
    ctx,
    and(eq(notices.actorId, outing.organiserId), inArray(notices.userId, userIds), isOfOuting),
  );
  removeTicks(ctx, outing.id, userIds);
  outingRecords.touch(ctx, outing, userIds);
}

/** Answers travel to the others inside their outing. Whoever gave this one may gain or lose it. */
function passOnAnswer(ctx: Context, answer: { outingId: string; userId: string }): void {
  const outing = found(outingRecords.find(ctx, { id: answer.outingId }));

  outingRecords.touch(ctx, outing, [...holdersOf(ctx, outing), answer.userId]);
}

export const answerRecords = new SyncedRecords({
  type: 'outingAnswer',
  table: outingAnswers,
  key: ['userId', 'outingId'],
  owner: 'userId',
  afterChange: passOnAnswer,
});

function takeFromFormerGroup(ctx: Context, before: OutingRow, after: OutingRow): void {
  const staying = new Set(holdersOf(ctx, after));
  const losing = holdersOf(ctx, before).filter((userId) => !staying.has(userId));

  takeAway(ctx, after, losing);
}

export const outingRecords = new SyncedRecords({
  type: 'outing',
  table: outings,
  key: ['id'],
  holders: holdersOf,
  mayChange: (outing, userId) => outing.organiserId === userId,
  guards: { inviteCode: true, cancelled: true },
  present: presentOuting,

  beforeRemove(ctx, { id }) {
    Array.from(removeAllTicks(ctx, { id }));
    answerRecords.removeWhere(ctx, eq(outingAnswers.outingId, id));
    ctx.db.delete(outingRemovals).where(eq(outingRemovals.outingId, id)).run();
  },

  afterChange(ctx, outing, { before, after }) {
    const { id: outingId, organiserId: userId } = outing;

    if (!before) answerRecords.insert(ctx, { outingId, userId, answer: 'going' });
    else if (after && after.groupId !== before.groupId) takeFromFormerGroup(ctx, before, after);
  },
});

/** For a member who may have gained or lost an outing. One who never saw it learns nothing. */
export function reviewAccess(ctx: Context, outing: OutingRow, userId: string): void {
  if (outingRecords.isHeldBy(ctx, outing, userId)) outingRecords.touch(ctx, outing, [userId]);
  else if (everHad(ctx, userId, 'outing', outing.id)) takeAway(ctx, outing, [userId]);
}

/** The outing for one of its holders. Anyone else is not even told that it exists. */
export function requireOuting(ctx: Context, userId: string, id: string): Outing {
  return found(outingRecords.read(ctx, userId, id));
}

export function outingsWhere(ctx: Context, condition: SQL | undefined): OutingRow[] {
  return ctx.db.select().from(outings).where(condition).all();
}

/** Those among whose people a member is, the nearest to today first. */
export function outingsWith(ctx: Context, userId: string): OutingRow[] {
  return ctx.db
    .select()
    .from(outingAnswers)
    .innerJoin(outings, eq(outings.id, outingAnswers.outingId))
    .where(eq(outingAnswers.userId, userId))
    .orderBy(sql`abs(julianday(${outings.date}) - julianday(${ctx.now().toISOString()}))`)
    .all()
    .map((row) => row.outings);
}

onAuthorChange((ctx, userId) => {
  for (const outing of outingsWith(ctx, userId).slice(0, OUTINGS_RENAMED)) {
    outingRecords.touch(ctx, outing);
  }
});
