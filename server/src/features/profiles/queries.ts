import { shiftDay } from '@cengia/core/days';
import type { userSchema } from '@cengia/core/members';
import type { Profile } from '@cengia/core/profiles';
import { checkInsPerMonth, routesPerGrade, tallyOf } from '@cengia/core/scores';
import { and, eq, gte, isNull, sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { found } from '../../http/refusal';
import { checkIns, notImported } from '../../tables/checkins';
import { authorColumns, users } from '../../tables/members';
import { countVisiblePhotos } from '../photos/queries';
import { badgesOf } from '../scores/badges';
import { routesClimbedBy } from '../scores/climbed';
import { romeDay } from '../scores/periods';
import { catchUpStats } from '../scores/stats';

const LONGEST_YEAR_DAYS = 366;

const memberById = prepared((db) =>
  db
    .select({
      ...authorColumns,
      role: users.role,
      reputation: users.reputation,
      createdAt: users.createdAt,
      stats: {
        completedCount: users.completedCount,
        maxAltitudeM: users.maxAltitudeM,
        totalGainM: users.totalGainM,
        regionsCount: users.regionsCount,
      },
    })
    .from(users)
    .where(and(eq(users.id, sql.placeholder('id')), isNull(users.deletedAt))),
);

const climbsSince = prepared((db) =>
  db
    .select({ date: checkIns.date, imported: checkIns.imported })
    .from(checkIns)
    .where(
      and(
        eq(checkIns.userId, sql.placeholder('id')),
        notImported,
        gte(checkIns.date, sql.placeholder('since')),
      ),
    ),
);

export function requireMember(
  ctx: Context,
  id: string,
): Omit<z.infer<typeof userSchema>, 'badges'> {
  catchUpStats(ctx, id);

  return found(memberById(ctx.db).get({ id }));
}

export function loadProfile(ctx: Context, id: string): Profile {
  const member = requireMember(ctx, id);
  const climbed = routesClimbedBy(ctx, id);

  const today = romeDay(ctx.now());
  const lastYear = climbsSince(ctx.db).all({ id, since: shiftDay(today, -LONGEST_YEAR_DAYS) });

  return {
    ...member,
    badges: badgesOf(ctx, id),
    checkInsPerMonth: checkInsPerMonth(lastYear, today),
    routesPerGrade: routesPerGrade(climbed),
    progress: tallyOf(climbed, countVisiblePhotos(ctx, id)),
  };
}
