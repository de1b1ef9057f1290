import { isDeepStrictEqual } from 'node:util';

import { hazardsIn } from '@cengia/core/conditions';
import { and, gte, ne } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Steps } from '../../db/transaction';
import { checkIns, namesHazard } from '../../tables/checkins';
import { conditionReports } from '../../tables/conditions';
import { routes } from '../../tables/routes';
import { hazardsOf, renewEdition, setHazards } from '../routes/queries';
import { findHazards, firstShownDay } from './find';

function refreshHazards(ctx: Context, routeId: string): void {
  const hazards = hazardsIn(findHazards(ctx, routeId));
  const isSame = isDeepStrictEqual(hazards, hazardsOf(ctx, routeId));

  if (!isSame) setHazards(ctx, routeId, hazards);
}

/** After any change to what others see of a route's conditions. Its record tells every phone. */
export function noteSightings(ctx: Context, { routeId }: { routeId: string }): void {
  renewEdition(ctx, routeId, 'conditions');
  refreshHazards(ctx, routeId);
}

/** Takes old hazards off their routes, and puts on those that an earlier release was told of. */
export function* refreshAllHazards(ctx: Context): Steps {
  const marked = ctx.db.select({ id: routes.id }).from(routes).where(ne(routes.hazards, []));
  const named = [checkIns, conditionReports].flatMap((table) =>
    ctx.db
      .selectDistinct({ id: table.routeId })
      .from(table)
      .where(and(namesHazard, gte(table.date, firstShownDay(ctx))))
      .all(),
  );

  for (const id of new Set([...marked.all(), ...named].map((route) => route.id))) {
    yield refreshHazards(ctx, id);
  }
}
