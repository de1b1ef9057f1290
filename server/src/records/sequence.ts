import { oncePer } from '@cengia/core/memo';
import { desc, eq, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/open';
import { found } from '../http/refusal';
import { runs } from '../tables/sync';

// All changes are numbered in one sequence. It leaps ahead with the clock whenever the server
// starts, so data that was put back from a copy never gives out the numbers that it has lost.

const NUMBERS_A_MILLISECOND = 1000;

const countUp = oncePer((db: Db) =>
  db
    .update(runs)
    .set({ last: sql`${runs.last} + 1` })
    .where(eq(runs.first, sql`(select max(first) from ${runs})`))
    .returning({ seq: runs.last })
    .prepare(),
);

const runUpTo = oncePer((db: Db) =>
  db
    .select()
    .from(runs)
    .where(lte(runs.first, sql.placeholder('upTo')))
    .orderBy(desc(runs.first))
    .prepare(),
);

export function nextSeq({ db }: Context): number {
  return found(countUp(db).get()).seq;
}

export function latestRun({ db }: Context, upTo = Infinity): typeof runs.$inferSelect {
  return found(runUpTo(db).get({ upTo }));
}

export function startOfRun(ctx: Context, seq: number): Date {
  return new Date(latestRun(ctx, seq).clock / NUMBERS_A_MILLISECOND);
}

/** Gives the run's first number, which is above `highestKnown` whatever the clock says. */
export function startRun(ctx: Context, highestKnown = 0): number {
  const before = latestRun(ctx);
  const clock = ctx.now().getTime() * NUMBERS_A_MILLISECOND;
  // Once a wrong clock has put the numbers ahead, they keep that lead.
  const first = Math.max(clock + before.first - before.clock, before.last + 1, highestKnown + 1);

  ctx.db.insert(runs).values({ first, last: first, clock }).run();

  return first;
}
