import type { Period, SubjectType } from '@cengia/core/rankings';
import { POINTS } from '@cengia/core/scores';
import { and, between, eq, max, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { periodOf } from './periods';
import { rankingEntries, scoreEvents } from './tables';
import { keepingTiers } from './tiers';

type ScoreEvent = typeof scoreEvents.$inferSelect;

/** What one event is worth in one ranking. */
interface Share extends Period {
  subjectType: SubjectType;
  subjectId: string;
  score: number;
}

const addShare = prepared((db) =>
  db
    .insert(rankingEntries)
    .values({
      period: sql.placeholder('period'),
      periodKey: sql.placeholder('periodKey'),
      subjectType: sql.placeholder('subjectType'),
      subjectId: sql.placeholder('subjectId'),
      score: sql.placeholder('score'),
      reachedAt: sql.placeholder('reachedAt'),
    })
    .onConflictDoUpdate({
      target: [rankingEntries.periodKey, rankingEntries.subjectType, rankingEntries.subjectId],
      set: {
        score: sql`score + excluded.score`,
        reachedAt: sql`max(reached_at, excluded.reached_at)`,
      },
    }),
);

/** Members are ranked by points, and routes by their number of check-ins. */
function sharesOf({ kind, userId, routeId, day }: ScoreEvent): Share[] {
  return [periodOf('week', day), periodOf('month', day)].flatMap((period) => {
    const member: Share = {
      ...period,
      subjectType: 'user',
      subjectId: userId,
      score: POINTS[kind],
    };
    const route: Share = { ...period, subjectType: 'route', subjectId: routeId, score: 1 };

    return kind === 'checkIn' ? [member, route] : [member];
  });
}

function lastEventTime(ctx: Context, share: Share): string | null {
  const ofSubject =
    share.subjectType === 'user'
      ? eq(scoreEvents.userId, share.subjectId)
      : and(eq(scoreEvents.routeId, share.subjectId), eq(scoreEvents.kind, 'checkIn'));

  const latest = ctx.db
    .select({ at: max(scoreEvents.createdAt) })
    .from(scoreEvents)
    .where(and(ofSubject, between(scoreEvents.day, share.firstDay, share.lastDay)))
    .get();

  return latest?.at ?? null;
}

export function addToStandings(ctx: Context, event: ScoreEvent): void {
  for (const share of sharesOf(event)) {
    keepingTiers(ctx, share, () => addShare(ctx.db).run({ ...share, reachedAt: event.createdAt }));
  }
}

/** Call it once the event has left the ledger. */
export function takeFromStandings(ctx: Context, event: ScoreEvent): void {
  for (const share of sharesOf(event)) {
    const reachedAt = lastEventTime(ctx, share);
    const score = sql`score - ${share.score}`;
    const entry = and(
      eq(rankingEntries.periodKey, share.periodKey),
      eq(rankingEntries.subjectType, share.subjectType),
      eq(rankingEntries.subjectId, share.subjectId),
    );

    keepingTiers(ctx, share, () => {
      if (reachedAt) ctx.db.update(rankingEntries).set({ score, reachedAt }).where(entry).run();
      else ctx.db.delete(rankingEntries).where(entry).run();
    });
  }
}
