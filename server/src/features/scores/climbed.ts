import type { ClimbedRoute } from '@cengia/core/scores';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { checkIns } from '../checkins/tables';
import { currentFigures } from './figures';

type LoggedRoute = ClimbedRoute & { id: string };

// As one value, since handing over a row costs more than finding it.
const climbsBy = prepared((db) =>
  db
    .select({ routeIds: sql<string>`json_group_array(${checkIns.routeId})` })
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder('userId'))),
);

export function routesClimbedBy(
  ctx: Context,
  userId: string,
  figures = currentFigures(ctx),
): LoggedRoute[] {
  const routeIds = JSON.parse(climbsBy(ctx.db).get({ userId })?.routeIds ?? '[]') as string[];

  const timesByRoute = new Map<string, number>();
  for (const id of routeIds) timesByRoute.set(id, (timesByRoute.get(id) ?? 0) + 1);

  return [...timesByRoute].map(([id, times]) => {
    const { country, region, difficulty, gainM, altMaxM } = figures.of(id);

    return { id, times, country, region, difficulty, gainM, altMaxM };
  });
}
