import { oncePer } from '@cengia/core/memo';
import type { ClimbedRoute } from '@cengia/core/scores';
import { count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { checkIns, isSharedClimb } from '../../tables/checkins';
import { currentFigures } from '../routes/figures';

/** Whom a count is for. Only the member's own takes in the climbs that they keep private. */
export type Audience = 'self' | 'others';

type Climbed = ClimbedRoute & { id: string };

const climbsByRoute = oncePer((db: Db) =>
  db
    .select({ id: checkIns.routeId, self: count(), others: sql<number>`sum(${isSharedClimb})` })
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder('userId')))
    .groupBy(checkIns.routeId)
    .prepare(),
);

export function routesClimbedBy(ctx: Context, userId: string): Record<Audience, Climbed[]> {
  const figures = currentFigures(ctx);
  const rows = climbsByRoute(ctx.db).all({ userId });

  function seenBy(audience: Audience): Climbed[] {
    const climbed = new Map<string, Climbed>();

    // While a merge goes on, one route's climbs lie under two ids.
    for (const row of rows) {
      const { id, country, region, difficulty, gainM, altMaxM } = figures.of(row.id);
      const times = row[audience] + (climbed.get(id)?.times ?? 0);

      if (times > 0) climbed.set(id, { id, times, country, region, difficulty, gainM, altMaxM });
    }

    return [...climbed.values()];
  }

  const self = seenBy('self');

  return { self, others: rows.every((row) => row.others === row.self) ? self : seenBy('others') };
}
