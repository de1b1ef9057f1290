import { recentHazards } from '@cengia/core/conditions';
import type { News } from '@cengia/core/inbox';
import { oncePer } from '@cengia/core/memo';
import { isClosedOn } from '@cengia/core/routes';
import { and, eq, gte, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { ifWritable, type Steps } from '../../db/transaction';
import { notices } from '../../tables/inbox';
import { outingAnswers, type OutingRow, outings } from '../../tables/outings';
import { notify } from '../inbox/notify';
import { currentRouteId, findRoute, requireRoute, type RouteRow } from '../routes/queries';
import { firstComingDay } from './news';
import { outingRecords, outingsWhere } from './records';

// What becomes of outings when their routes change.

/** Each pull reads their routes. A later outing gets its warnings once it is among them. */
const OUTINGS_WATCHED = 50;

const given = sql.placeholder;

const comingOutings = oncePer((db: Db) =>
  db
    .select({ id: outings.id, routeIds: outings.routeIds, date: outings.date })
    .from(outingAnswers)
    .innerJoin(outings, eq(outings.id, outingAnswers.outingId))
    .where(
      and(
        eq(outingAnswers.userId, given('userId')),
        sql`${outingAnswers.answer} is not 'cant'`,
        gte(outings.date, given('today')),
        eq(outings.cancelled, false),
      ),
    )
    .orderBy(outings.date)
    .limit(OUTINGS_WATCHED)
    .prepare(),
);

const warningsHeard = oncePer((db: Db) =>
  db
    .select({ news: sql<string>`${notices.news}` })
    .from(notices)
    .where(
      and(eq(notices.userId, given('userId')), sql`${notices.news} ->> 'kind' = 'outing_warning'`),
    )
    .prepare(),
);

/** With the other ferratas that their days take, such as the way down. */
function routesWalked(ctx: Context, routeIds: string[]): RouteRow[] {
  const routes = routeIds.map((id) => requireRoute(ctx, id));
  const taken = routes.flatMap(({ facts }) => facts.dayTakes).map((id) => currentRouteId(ctx, id));
  const others = [...new Set(taken)].filter((id) => !routeIds.includes(id));

  return [...routes, ...others.flatMap((id) => findRoute(ctx, id) ?? [])];
}

function warningsFor(
  ctx: Context,
  { id: outingId, routeIds, date }: Pick<OutingRow, 'id' | 'routeIds' | 'date'>,
  today: string,
): News[] {
  return routesWalked(ctx, routeIds).flatMap((route) => {
    const { id: routeId, facts, hazards, retired, mergedInto } = route;

    const warnings = [
      ...(isClosedOn(facts.closure, date) ? (['closed'] as const) : []),
      ...(retired && !mergedInto ? (['retired'] as const) : []),
      ...recentHazards(hazards, today).map(({ hazard }) => hazard),
    ];

    return warnings.map((warning) => ({
      kind: 'outing_warning',
      warning,
      outingId,
      routeId,
      date,
    }));
  });
}

/** Before a pull: tells a member, once, of each closure and hazard on their coming outings. */
export function catchUpWarnings(ctx: Context, userId: string): void {
  const today = firstComingDay(ctx);

  const warnings = comingOutings(ctx.db)
    .all({ userId, today })
    .flatMap((outing) => warningsFor(ctx, outing, today));
  if (warnings.length === 0) return;

  const rows = warningsHeard(ctx.db).all({ userId });
  const heard = new Set(rows.map(({ news }) => news));
  const unheard = warnings.filter((news) => !heard.has(JSON.stringify(news)));

  if (unheard.length > 0) {
    ifWritable(ctx.db, () => unheard.forEach((news) => notify(ctx, userId, news)));
  }
}

/** Puts the route that stays in the place of a merged one. */
export function* rerouteOutings(ctx: Context, duplicateId: string): Steps {
  const namesIt = sql`instr(${outings.routeIds}, ${JSON.stringify(duplicateId)})`;

  for (const { id } of outingsWhere(ctx, namesIt)) {
    // Read again, since its organiser may have changed it between two steps.
    const routeIds = outingRecords.find(ctx, { id })?.routeIds;
    if (!routeIds) continue;

    const current = new Set(routeIds.map((routeId) => currentRouteId(ctx, routeId)));

    outingRecords.update(ctx, { id }, { routeIds: [...current] });
    yield;
  }
}
