import { oncePer } from '@cengia/core/memo';
import {
  type BadgeCode,
  BADGES,
  badgesReached,
  type EarnedBadge,
  type Tally,
} from '@cengia/core/scores';
import { and, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { userBadges } from '../../tables/scores';
import { notify } from '../inbox/notify';
import type { Audience } from './climbed';

const heldBy = oncePer((db: Db) =>
  db
    .select({ code: userBadges.code, self: userBadges.earnedAt, others: userBadges.shownAt })
    .from(userBadges)
    .where(eq(userBadges.userId, sql.placeholder('userId')))
    .orderBy(userBadges.code)
    .prepare(),
);

/** In the order in which they were earned. */
export function badgesOf(ctx: Context, userId: string, audience: Audience): EarnedBadge[] {
  return heldBy(ctx.db)
    .all({ userId })
    .flatMap(({ code, [audience]: earnedAt }) =>
      earnedAt ? { code, earnedAt, title: BADGES[code].title, rule: BADGES[code].rule } : [],
    )
    .sort((a, b) => Date.parse(a.earnedAt) - Date.parse(b.earnedAt));
}

/** Null hides it from others. */
export function showBadge(
  ctx: Context,
  userId: string,
  code: BadgeCode,
  shownAt: string | null,
): void {
  const isBadge = and(eq(userBadges.userId, userId), eq(userBadges.code, code));

  ctx.db.update(userBadges).set({ shownAt }).where(isBadge).run();
}

/**
 * Adds the badges that the tally has newly reached, and shows others those that the part which they
 * can see has reached. None is ever taken away.
 */
export function grantBadges(ctx: Context, userId: string, tally: Tally, shared = tally): void {
  const held = heldBy(ctx.db).all({ userId });
  const earnedAt = ctx.now().toISOString();

  for (const code of badgesReached(tally)) {
    if (held.some((badge) => badge.code === code)) continue;

    ctx.db.insert(userBadges).values({ userId, code, earnedAt }).run();
    notify(ctx, userId, { kind: 'badge_earned', code });
  }

  for (const code of badgesReached(shared)) {
    const isShown = held.some((badge) => badge.code === code && badge.others);
    if (!isShown) showBadge(ctx, userId, code, earnedAt);
  }
}
