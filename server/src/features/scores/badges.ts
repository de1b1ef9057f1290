import { oncePer } from '@cengia/core/memo';
import { BADGES, badgesReached, type EarnedBadge, type Tally } from '@cengia/core/scores';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { userBadges } from '../../tables/scores';
import { notify } from '../inbox/notify';

const heldBy = oncePer((db: Db) =>
  db
    .select({ code: userBadges.code, earnedAt: userBadges.earnedAt })
    .from(userBadges)
    .where(eq(userBadges.userId, sql.placeholder('userId')))
    .orderBy(userBadges.earnedAt)
    .prepare(),
);

export function badgesOf(ctx: Context, userId: string): EarnedBadge[] {
  return heldBy(ctx.db)
    .all({ userId })
    .map((held) => ({ ...held, title: BADGES[held.code].title, rule: BADGES[held.code].rule }));
}

/** Adds the badges that the tally has newly reached. None is ever taken away. */
export function grantBadges(ctx: Context, userId: string, tally: Tally): void {
  const held = heldBy(ctx.db).all({ userId });
  const earnedAt = ctx.now().toISOString();

  for (const code of badgesReached(tally)) {
    if (held.some((badge) => badge.code === code)) continue;

    ctx.db.insert(userBadges).values({ userId, code, earnedAt }).run();
    notify(ctx, userId, { kind: 'badge_earned', code });
  }
}
