import { and, count, eq, gt, gte, lt, or, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { rankingEntries as entries, rankingTiers as tiers, ranksMember } from '../../tables/scores';

type Entry = typeof entries.$inferSelect;
type EntryKey = Pick<Entry, 'periodKey' | 'subjectType' | 'subjectId'>;

const given = {
  periodKey: sql.placeholder('periodKey'),
  subjectId: sql.placeholder('subjectId'),
  score: sql.placeholder('score'),
  reachedAt: sql.placeholder('reachedAt'),
};

const reachedOn = sql`date(${given.reachedAt})`;
const amongMembers = and(eq(entries.periodKey, given.periodKey), ranksMember);

const adjustTier = prepared((db) =>
  db
    .insert(tiers)
    .select(
      db
        .select({
          periodKey: entries.periodKey,
          score: entries.score,
          reachedOn: sql`date(${entries.reachedAt})`.as('reached_on'),
          members: sql`${sql.placeholder('change')}`.as('members'),
        })
        .from(entries)
        .where(and(amongMembers, eq(entries.subjectId, given.subjectId))),
    )
    .onConflictDoUpdate({
      target: [tiers.periodKey, tiers.score, tiers.reachedOn],
      set: { members: sql`members + excluded.members` },
    }),
);

const inTiersAhead = prepared((db) =>
  db
    .select({ count: sql<number>`total(${tiers.members})` })
    .from(tiers)
    .where(
      and(
        eq(tiers.periodKey, given.periodKey),
        gte(tiers.score, given.score),
        or(gt(tiers.score, given.score), lt(tiers.reachedOn, reachedOn)),
      ),
    ),
);

const aheadInOwnTier = prepared((db) =>
  db
    .select({ count: count() })
    .from(entries)
    .where(
      and(
        amongMembers,
        eq(entries.score, given.score),
        gte(entries.reachedAt, reachedOn),
        sql`(${entries.reachedAt}, ${entries.subjectId}) < (${given.reachedAt}, ${given.subjectId})`,
      ),
    ),
);

/** Runs a change to a ranking entry. A member leaves their tier before it, and joins one after. */
export function keepingTiers(ctx: Context, entry: EntryKey, change: () => void): void {
  if (entry.subjectType === 'route') return change();

  const { periodKey, subjectId } = entry;

  adjustTier(ctx.db).run({ periodKey, subjectId, change: -1 });
  change();
  adjustTier(ctx.db).run({ periodKey, subjectId, change: 1 });
}

/** A member's place in a ranking, found without walking past everyone who is ahead. */
export function positionOf(ctx: Context, entry: Pick<Entry, keyof typeof given>): number {
  const counts = [inTiersAhead, aheadInOwnTier].flatMap((query) => query(ctx.db).all(entry));

  return counts.reduce((position, ahead) => position + ahead.count, 1);
}

export function clearEmptyTiers(ctx: Context): void {
  ctx.db.delete(tiers).where(eq(tiers.members, 0)).run();
}
