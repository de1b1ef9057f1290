import { type Period, PERIODS } from '@cengia/core/rankings';
import { POINTS } from '@cengia/core/scores';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { checkIns, notImported } from '../../tables/checkins';
import { rankingEntries } from '../../tables/scores';
import { events, type ScoreEvent } from './events';
import { periodOf } from './periods';
import { keepingTiers } from './tiers';

/** What one event is worth in one ranking. */
type Share = Period & typeof rankingEntries.$inferSelect;

const given = {
  period: sql.placeholder('period'),
  periodKey: sql.placeholder('periodKey'),
  subjectType: sql.placeholder('subjectType'),
  subjectId: sql.placeholder('subjectId'),
  score: sql.placeholder('score'),
  reachedAt: sql.placeholder('reachedAt'),
};
const [firstDay, lastDay] = [sql.placeholder('firstDay'), sql.placeholder('lastDay')];

const isEntry = and(
  eq(rankingEntries.periodKey, given.periodKey),
  // The `+` stops SQLite from compiling anew for each value, in case the members' index fits it.
  eq(rankingEntries.subjectType, sql`+${given.subjectType}`),
  eq(rankingEntries.subjectId, given.subjectId),
);

const addShare = prepared((db) =>
  db
    .insert(rankingEntries)
    .values(given)
    .onConflictDoUpdate({
      target: [rankingEntries.periodKey, rankingEntries.subjectType, rankingEntries.subjectId],
      set: {
        score: sql`score + excluded.score`,
        reachedAt: sql`max(reached_at, excluded.reached_at)`,
      },
    }),
);

const dropEntry = prepared((db) => db.delete(rankingEntries).where(isEntry));

const dropIfWhole = prepared((db) =>
  db.delete(rankingEntries).where(and(isEntry, eq(rankingEntries.score, given.score))),
);

const daysWithEvents = prepared((db) =>
  db
    .select({ day: events.day })
    .from(events)
    .where(eq(events.userId, sql.placeholder('userId'))),
);

/** The ledger is searched only if the event that goes was the entry's last. */
function shareTaker(lastEventTime: SQL): (ctx: Context, share: Share) => void {
  const update = prepared((db) =>
    db
      .update(rankingEntries)
      .set({
        score: sql`score - ${given.score}`,
        reachedAt: sql`iif(reached_at > ${given.reachedAt}, reached_at, (${lastEventTime}))`,
      })
      .where(isEntry),
  );

  return (ctx, share) => void update(ctx.db).run(share);
}

const takeShare = {
  user: shareTaker(sql`
    select max(created_at) from ${events}
    where user_id = ${given.subjectId} and day between ${firstDay} and ${lastDay}`),

  // One seek for each day, since a popular route has thousands of check-ins in a month.
  route: shareTaker(sql`
    with recursive days (day) as (
      select ${firstDay} union all select date(day, '+1 day') from days where day < ${lastDay}
    )
    select max((
      select max(created_at) from ${checkIns}
      where route_id = ${given.subjectId} and date = days.day and ${notImported}
    )) from days`),
};

/** Members are ranked by points, and routes by their number of check-ins. */
function sharesOf({ kind, userId, routeId, day, createdAt: reachedAt }: ScoreEvent): Share[] {
  const member = { subjectType: 'user', subjectId: userId, score: POINTS[kind] } as const;
  const route = { subjectType: 'route', subjectId: routeId, score: 1 } as const;
  const subjects = kind === 'checkIn' ? [member, route] : [member];

  return PERIODS.flatMap((period) => {
    const { periodKey, firstDay, lastDay } = periodOf(period, day);

    return subjects.map(({ subjectType, subjectId, score }) => {
      return { period, periodKey, firstDay, lastDay, subjectType, subjectId, score, reachedAt };
    });
  });
}

export function addToStandings(ctx: Context, event: ScoreEvent): void {
  for (const share of sharesOf(event)) {
    keepingTiers(ctx, share, () => addShare(ctx.db).run(share));
  }
}

/** Call it once the event is gone, or has moved to another day. */
export function takeFromStandings(ctx: Context, event: ScoreEvent): void {
  for (const share of sharesOf(event)) {
    keepingTiers(ctx, share, () => {
      const wasAll = dropIfWhole(ctx.db).run(share).changes > 0;
      if (!wasAll) takeShare[share.subjectType](ctx, share);
    });
  }
}

/** Takes a member out of every ranking at once. Their events then have no place left to lower. */
export function leaveStandings(ctx: Context, userId: string): void {
  const periodKeys = daysWithEvents(ctx.db)
    .all({ userId })
    .flatMap(({ day }) => PERIODS.map((period) => periodOf(period, day).periodKey));

  for (const periodKey of new Set(periodKeys)) {
    const entry = { periodKey, subjectType: 'user', subjectId: userId } as const;

    keepingTiers(ctx, entry, () => dropEntry(ctx.db).run(entry));
  }
}
