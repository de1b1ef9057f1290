import type { ClimbedRoute } from '@cengia/core/scores';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { prepared } from '../../db/prepared';
import { checkIns } from '../../tables/checkins';
import { currentFigures, type Figures } from './figures';

type LoggedRoute = ClimbedRoute & { id: string };

// As one value, since handing over a row costs more than finding it.
const climbsBy = prepared((db) =>
  db
    .select({ routeIds: sql<string>`json_group_array(${checkIns.routeId})` })
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder('userId'))),
);

function firstClimb(id: string, figures: Figures): LoggedRoute {
  const { country, region, difficulty, gainM, altMaxM } = figures.of(id);

  return { id, times: 1, country, region, difficulty, gainM, altMaxM };
}

export function routesClimbedBy(
  ctx: Context,
  userId: string,
  figures = currentFigures(ctx),
): LoggedRoute[] {
  const routeIds = JSON.parse(climbsBy(ctx.db).get({ userId })?.routeIds ?? '[]') as string[];
  const climbed = new Map<string, LoggedRoute>();

  for (const id of routeIds) {
    const known = climbed.get(id);

    if (known) known.times += 1;
    else climbed.set(id, firstClimb(id, figures));
  }

  return [...climbed.values()];
}
