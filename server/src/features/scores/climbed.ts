import { oncePer } from '@cengia/core/memo';
import type { ClimbedRoute } from '@cengia/core/scores';
import { count, eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { checkIns } from '../../tables/checkins';
import { currentFigures } from '../routes/figures';

const climbsByRoute = oncePer((db: Db) =>
  db
    .select({ id: checkIns.routeId, times: count() })
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder('userId')))
    .groupBy(checkIns.routeId)
    .prepare(),
);

export function routesClimbedBy(ctx: Context, userId: string): (ClimbedRoute & { id: string })[] {
  const figures = currentFigures(ctx);
  const climbed = new Map<string, ClimbedRoute & { id: string }>();

  // While a merge goes on, one route's climbs lie under two ids.
  for (const row of climbsByRoute(ctx.db).all({ userId })) {
    const { id, country, region, difficulty, gainM, altMaxM } = figures.of(row.id);
    const times = row.times + (climbed.get(id)?.times ?? 0);

    climbed.set(id, { id, times, country, region, difficulty, gainM, altMaxM });
  }

  return [...climbed.values()];
}
