import { oncePer } from '@cengia/core/memo';
import type { Outing, OutingPerson } from '@cengia/core/outings';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { blocks } from '../../tables/blocks';
import { memberIdsOf } from '../../tables/groups';
import { authorColumns, isActive, isActiveMember, users } from '../../tables/members';
import { outingAnswers, outingRemovals, type OutingRow } from '../../tables/outings';

const given = sql.placeholder;
const isOfOuting = eq(outingAnswers.outingId, given('id'));

const queries = oncePer((db: Db) => ({
  peopleIds: db
    .select({ userId: outingAnswers.userId })
    .from(outingAnswers)
    .where(isOfOuting)
    .prepare(),

  activePeople: db
    .select({ member: authorColumns, answer: outingAnswers.answer, note: outingAnswers.note })
    .from(outingAnswers)
    .innerJoin(users, eq(users.id, outingAnswers.userId))
    .where(and(isOfOuting, isActive))
    .orderBy(sql`${outingAnswers}.rowid`)
    .prepare(),

  removed: db
    .select({ userId: outingRemovals.userId })
    .from(outingRemovals)
    .where(and(eq(outingRemovals.outingId, given('id')), eq(outingRemovals.removedFrom, 'outing')))
    .prepare(),

  blockedEitherWay: db
    .select({ userId: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.userId, given('userId')))
    .unionAll(
      db
        .select({ userId: blocks.userId })
        .from(blocks)
        .where(eq(blocks.blockedId, given('userId'))),
    )
    .prepare(),
}));

function idsIn(rows: { userId: string }[]): string[] {
  return rows.map(({ userId }) => userId);
}

/** Those whom a member has blocked, and those who have blocked them. */
export function estrangedFrom(ctx: Context, userId: string): string[] {
  return idsIn(queries(ctx.db).blockedEitherWay.all({ userId }));
}

function welcomeFromGroup(ctx: Context, { id, groupId, organiserId }: OutingRow): string[] {
  if (!groupId) return [];

  const removed = idsIn(queries(ctx.db).removed.all({ id }));
  const unwelcome = new Set([...removed, ...estrangedFrom(ctx, organiserId)]);

  return memberIdsOf(ctx, groupId).filter((userId) => !unwelcome.has(userId));
}

/** Everyone who may see an outing: its people, and its group. */
export function holdersOf(ctx: Context, outing: OutingRow): string[] {
  const people = idsIn(queries(ctx.db).peopleIds.all({ id: outing.id }));

  return [...new Set([outing.organiserId, ...people, ...welcomeFromGroup(ctx, outing)])];
}

/** Without those who are suspended, who hold no place either. */
export function peopleOf(ctx: Context, id: string): OutingPerson[] {
  return queries(ctx.db).activePeople.all({ id });
}

export function presentOuting(ctx: Context, outing: OutingRow, viewerId: string): Outing {
  const people = peopleOf(ctx, outing.id);
  const unseen = estrangedFrom(ctx, viewerId);

  return {
    ...outing,
    meetingPlace: isActiveMember(ctx, outing.organiserId) ? outing.meetingPlace : null,
    people: people.filter(({ member }) => !unseen.includes(member.id)),
    goingCount: people.filter(({ answer }) => answer === 'going').length,
  };
}
