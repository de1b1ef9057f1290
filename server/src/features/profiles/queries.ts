import { knownDate } from '@cengia/core/checkins';
import { shiftDay } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import type { Profile } from '@cengia/core/profiles';
import { checkInsPerMonth, routesPerGrade, tallyOf } from '@cengia/core/scores';
import { and, eq, gte, inArray, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { notFound } from '../../http/refusal';
import { checkIns, isSharedClimb } from '../../tables/checkins';
import { findUser, type users } from '../../tables/members';
import { countVisiblePhotos } from '../photos/queries';
import { dayOnly } from '../posts/dayOnly';
import { badgesOf } from '../scores/badges';
import { routesClimbedBy } from '../scores/climbed';
import { romeDay } from '../scores/periods';
import { pointsOf } from '../scores/points';
import { catchUpStats } from '../scores/stats';

const LONGEST_YEAR_DAYS = 366;

const climbsSince = oncePer((db: Db) =>
  db
    .select({ date: checkIns.date, datePrecision: checkIns.datePrecision })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.userId, sql.placeholder('id')),
        isSharedClimb,
        // Both are spelled out, so that the index leads straight to the dates.
        inArray(checkIns.imported, [false, true]),
        inArray(checkIns.datePrecision, ['day', 'month']),
        gte(checkIns.date, sql.placeholder('since')),
      ),
    )
    .prepare(),
);

export function requireMember(ctx: Context, id: string): typeof users.$inferSelect {
  const member = findUser(ctx, id);
  if (!member || member.deletedAt) throw notFound();

  catchUpStats(ctx, id);

  return member;
}

export function loadProfile(ctx: Context, id: string): Profile {
  const { displayName, avatarUrl, role, createdAt } = requireMember(ctx, id);
  const climbed = routesClimbedBy(ctx, id).others;
  const tally = tallyOf(climbed, countVisiblePhotos(ctx, id));

  const today = romeDay(ctx.now());
  const lastYear = climbsSince(ctx.db).all({ id, since: shiftDay(today, -LONGEST_YEAR_DAYS) });

  return {
    id,
    displayName,
    avatarUrl,
    role,
    // Many join in order to check in.
    createdAt: dayOnly(createdAt),
    reputation: pointsOf(ctx, id).score,
    stats: tally,
    badges: badgesOf(ctx, id, 'others').map((badge) => ({
      ...badge,
      earnedAt: dayOnly(badge.earnedAt),
    })),
    checkInsPerMonth: checkInsPerMonth(lastYear.map(knownDate), today),
    routesPerGrade: routesPerGrade(climbed),
    progress: tally,
  };
}
