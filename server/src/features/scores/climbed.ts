import { randomUUID } from 'node:crypto';

import type { ClimbedRoute } from '@cengia/core/scores';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import { perDatabase } from '../../db/perDatabase';
import { prepared } from '../../db/prepared';
import { checkIns } from '../checkins/tables';
import { requireRoute } from '../routes/queries';
import { figureEditions } from './tables';

type Figures = Omit<ClimbedRoute, 'times'>;
type LoggedRoute = ClimbedRoute & { id: string };

// As one value, since handing over a row costs more than finding it.
const climbsBy = prepared((db) =>
  db
    .select({ routeIds: sql<string>`json_group_array(${checkIns.routeId})` })
    .from(checkIns)
    .where(eq(checkIns.userId, sql.placeholder('userId'))),
);

const currentEdition = prepared((db) => db.select().from(figureEditions));

const remembered = perDatabase(() => ({ edition: '', figures: new Map<string, Figures>() }));

/** Routes' figures are read at every check-in and hardly ever change, so they stay in memory. */
function figureFinder(ctx: Context): (routeId: string) => Figures {
  const memory = remembered(ctx.db);
  const edition = currentEdition(ctx.db).get()?.id ?? '';

  if (memory.edition !== edition) memory.figures.clear();
  memory.edition = edition;

  function read(routeId: string): Figures {
    const { facts } = requireRoute(ctx, routeId);
    memory.figures.set(routeId, facts);

    return facts;
  }

  return (routeId) => memory.figures.get(routeId) ?? read(routeId);
}

/** Has every process read routes' figures afresh, and again if this change is rolled back. */
export function figuresChanged(ctx: Context): void {
  ctx.db.delete(figureEditions).run();
  ctx.db.insert(figureEditions).values({ id: randomUUID() }).run();
}

export function routesClimbedBy(ctx: Context, userId: string): LoggedRoute[] {
  const routeIds = JSON.parse(climbsBy(ctx.db).get({ userId })?.routeIds ?? '[]') as string[];
  const figuresOf = figureFinder(ctx);

  const timesByRoute = new Map<string, number>();
  for (const id of routeIds) timesByRoute.set(id, (timesByRoute.get(id) ?? 0) + 1);

  return [...timesByRoute].map(([id, times]) => {
    const { country, region, difficulty, gainM, altMaxM } = figuresOf(id);

    return { id, times, country, region, difficulty, gainM, altMaxM };
  });
}
