import { oncePer } from '@cengia/core/memo';
import { POINTS } from '@cengia/core/scores';
import { and, between, count, eq, gte, isNull, lt, max, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { checkIns, isPublicClimb } from '../../tables/checkins';
import { isInactive, users } from '../../tables/members';
import { photos } from '../../tables/photos';
import { reviews } from '../../tables/reviews';
import { tips } from '../../tables/tips';
import { ALL_TIME, type Span } from './periods';

export interface Score {
  score: number;
  /** When the server received the last thing that it counts, which decides ties. */
  reachedAt: string;
}

type PostTable = typeof reviews | typeof photos | typeof tips;
type Counter = (ctx: Context, subjectId: string, span: Span) => Score;

const given = sql.placeholder;

function counter(table: PostTable | typeof checkIns, worth: number, counted?: SQL): Counter {
  const query = oncePer((db: Db) =>
    db
      .select({ rows: count(), latest: max(table.createdAt) })
      .from(table)
      .where(counted)
      .prepare(),
  );

  return (ctx, subjectId, span) => {
    const total = query(ctx.db).get({ subjectId, ...span });

    return { score: worth * (total?.rows ?? 0), reachedAt: total?.latest ?? '' };
  };
}

/** A post counts on the day that the server received it, while it is visible, unless it was imported. */
function postCounter(table: PostTable, worth: number): Counter {
  const counted = and(
    eq(table.userId, given('subjectId')),
    eq(table.status, 'visible'),
    isNull(table.importId),
    gte(table.createdAt, given('startsAt')),
    lt(table.createdAt, given('endsAt')),
  );

  return counter(table, worth, counted);
}

// A check-in counts on the day of the climb, however much later it was sent.
const isClimbInSpan = and(
  isPublicClimb,
  between(checkIns.date, given('firstDay'), given('lastDay')),
);

const CONTRIBUTIONS = [
  counter(checkIns, POINTS.checkIn, and(eq(checkIns.userId, given('subjectId')), isClimbInSpan)),
  postCounter(reviews, POINTS.review),
  postCounter(photos, POINTS.photo),
  postCounter(tips, POINTS.tip),
];

/** Over all time, they are the member's reputation. */
export function pointsOf(ctx: Context, userId: string, span = ALL_TIME): Score {
  return CONTRIBUTIONS.map((countOne) => countOne(ctx, userId, span)).reduce((sum, part) => ({
    score: sum.score + part.score,
    reachedAt: part.reachedAt > sum.reachedAt ? part.reachedAt : sum.reachedAt,
  }));
}

/** How often a route was climbed. */
export const climbsOf = counter(
  checkIns,
  1,
  and(
    eq(checkIns.routeId, given('subjectId')),
    isClimbInSpan,
    sql`${checkIns.userId} not in (select id from ${users} where ${isInactive})`,
  ),
);
