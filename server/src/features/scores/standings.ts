import { oncePer } from '@cengia/core/memo';
import { PERIODS, type SubjectType } from '@cengia/core/rankings';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { markChanged } from '../../records/marks';
import { isActiveMember } from '../../tables/members';
import { rankingEntries as entries } from '../../tables/scores';
import { periodOf, romeDay } from './periods';
import { climbsOf, pointsOf } from './points';

const given = {
  period: sql.placeholder('period'),
  periodKey: sql.placeholder('periodKey'),
  subjectType: sql.placeholder('subjectType'),
  subjectId: sql.placeholder('subjectId'),
  score: sql.placeholder('score'),
  reachedAt: sql.placeholder('reachedAt'),
};

const ofSubject = and(
  eq(entries.subjectType, given.subjectType),
  eq(entries.subjectId, given.subjectId),
);

const dropEntry = oncePer((db: Db) =>
  db
    .delete(entries)
    .where(and(ofSubject, eq(entries.periodKey, given.periodKey)))
    .prepare(),
);

const saveEntry = oncePer((db: Db) =>
  db
    .insert(entries)
    .values(given)
    .onConflictDoUpdate({
      target: [entries.subjectType, entries.subjectId, entries.periodKey],
      set: { score: sql`excluded.score`, reachedAt: sql`excluded.reached_at` },
    })
    .prepare(),
);

const SCORES = { user: pointsOf, route: climbsOf };

function recount(ctx: Context, subjectType: SubjectType, subjectId: string, day: string): void {
  for (const period of PERIODS.map((length) => periodOf(length, day))) {
    const score = SCORES[subjectType](ctx, subjectId, period);
    const entry = { ...period, ...score, subjectType, subjectId };

    if (entry.score > 0) saveEntry(ctx.db).run(entry);
    else dropEntry(ctx.db).run(entry);
  }
}

/** Counts a member's points anew, in the week and the month of a day. */
export function rankMember(ctx: Context, userId: string, day: string): void {
  if (isActiveMember(ctx, userId)) recount(ctx, 'user', userId, day);
}

/** Likewise a route's check-ins. */
export function rankRoute(ctx: Context, routeId: string, day: string): void {
  recount(ctx, 'route', routeId, day);
}

/** For a review, photo or tip that has appeared or gone. Its points are part of its author's `me`. */
export function rankAuthor(ctx: Context, post: { userId: string; createdAt: string }): void {
  rankMember(ctx, post.userId, romeDay(post.createdAt));
  markChanged(ctx, post.userId, 'me', post.userId);
}

export function leaveStandings(ctx: Context, userId: string): void {
  ctx.db.delete(entries).where(ofSubject).run({ subjectType: 'user', subjectId: userId });
}
