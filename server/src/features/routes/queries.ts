import type { Page } from '@cengia/core/api';
import { oncePer } from '@cengia/core/memo';
import type { Route, SeenHazard } from '@cengia/core/routes';
import { eq, max, min, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { found, notFound } from '../../http/refusal';
import { routes } from '../../tables/routes';

export type RouteRow = typeof routes.$inferSelect;
type Totals = Pick<RouteRow, 'checkinCount' | 'ratingSum' | 'ratingCount'>;

const hasId = eq(routes.id, sql.placeholder('id'));

const routeById = oncePer((db: Db) => db.select().from(routes).where(hasId).prepare());

const successorOf = oncePer((db: Db) =>
  db.select({ id: routes.mergedInto }).from(routes).where(hasId).prepare(),
);

const hazardsById = oncePer((db: Db) =>
  db.select({ hazards: routes.hazards }).from(routes).where(hasId).prepare(),
);

const firstUpdate = oncePer((db: Db) =>
  db
    .select({ at: min(routes.updatedAt) })
    .from(routes)
    .prepare(),
);
const latestUpdate = oncePer((db: Db) =>
  db
    .select({ at: max(routes.updatedAt) })
    .from(routes)
    .prepare(),
);

const addToTotals = oncePer((db: Db) =>
  db
    .update(routes)
    .set({
      checkinCount: sql`${routes.checkinCount} + ${sql.placeholder('checkinCount')}`,
      ratingSum: sql`${routes.ratingSum} + ${sql.placeholder('ratingSum')}`,
      ratingCount: sql`${routes.ratingCount} + ${sql.placeholder('ratingCount')}`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(hasId)
    .prepare(),
);

const newEdition = oncePer((db: Db) =>
  db
    .update(routes)
    .set({
      editions: sql`json_patch(coalesce(${routes.editions}, '{}'), ${sql.placeholder('edition')})`,
      updatedAt: sql`${sql.placeholder('updatedAt')}`,
    })
    .where(hasId)
    .prepare(),
);

export function findRoute(ctx: Context, id: string): RouteRow | undefined {
  return routeById(ctx.db).get({ id });
}

/** The route's row, or a 404. */
export function requireRoute(ctx: Context, id: string): RouteRow {
  return found(findRoute(ctx, id));
}

/** Throws a 404 for an unknown route, without reading its facts. */
export function requireRouteId(ctx: Context, id: string): string {
  found(successorOf(ctx.db).get({ id }));

  return id;
}

export function hazardsOf(ctx: Context, id: string): SeenHazard[] {
  return found(hazardsById(ctx.db).get({ id })).hazards;
}

/** The id of the route that a merged duplicate has become. Any other id comes back as it is. */
export function currentRouteId(ctx: Context, id: string): string {
  return successorOf(ctx.db).get({ id })?.id ?? id;
}

export function earliestUpdate(ctx: Context): string | undefined {
  return firstUpdate(ctx.db).get()?.at ?? undefined;
}

/** Later than every `updatedAt` so far, whatever the clock does, so that no sync skips a change. */
export function nextUpdatedAt(ctx: Context, time = ctx.now().getTime()): string {
  const latest = latestUpdate(ctx.db).get()?.at;
  const earliest = latest ? Date.parse(latest) + 1 : 0;

  return new Date(Math.max(time, earliest)).toISOString();
}

/** From the start of the day, or the route would tell everyone when a member last posted on it. */
function nextUpdateByMember(ctx: Context): string {
  return nextUpdatedAt(ctx, new Date(ctx.now()).setUTCHours(0, 0, 0, 0));
}

/** Tells phones that what they hold of these posts is out of date. */
export function renewEdition(
  ctx: Context,
  id: string,
  posts: 'conditions' | 'reviews' | 'tips',
): void {
  const updatedAt = nextUpdateByMember(ctx);

  newEdition(ctx.db).run({ id, updatedAt, edition: JSON.stringify({ [posts]: updatedAt }) });
}

export function setHazards(ctx: Context, id: string, hazards: SeenHazard[]): void {
  const updatedAt = nextUpdateByMember(ctx);

  ctx.db.update(routes).set({ hazards, updatedAt }).where(eq(routes.id, id)).run();
}

/** Changes a route, and has phones fetch it again. */
export function updateRoute(ctx: Context, id: string, changes: Partial<RouteRow>): void {
  const updatedAt = nextUpdatedAt(ctx);

  ctx.db
    .update(routes)
    .set({ ...changes, updatedAt })
    .where(eq(routes.id, id))
    .run();
}

/** Throws a 404 for an unknown route. */
export function adjustTotals(
  ctx: Context,
  id: string,
  { checkinCount = 0, ratingSum = 0, ratingCount = 0 }: Partial<Totals>,
): void {
  const updatedAt = nextUpdateByMember(ctx);
  const change = { id, checkinCount, ratingSum, ratingCount, updatedAt };

  if (addToTotals(ctx.db).run(change).changes === 0) throw notFound();
}

export function presentRoute(row: RouteRow, publicUrl: string): Route {
  const editedFacts = Object.keys(row.edits);

  return {
    id: row.id,
    ...row.facts,
    gpxUrl: row.gpxPath && publicUrl + row.gpxPath,
    checkinCount: row.checkinCount,
    avgRating: row.ratingCount > 0 ? row.ratingSum / row.ratingCount : null,
    ratingCount: row.ratingCount,
    retired: row.retired,
    ...(row.mergedInto && { mergedInto: row.mergedInto }),
    ...(row.addedByModerator && { addedByModerator: true }),
    ...(editedFacts.length > 0 && { editedFacts }),
    ...(row.hazards.length > 0 && { hazards: row.hazards }),
    ...(row.editions && { editions: row.editions }),
    updatedAt: row.updatedAt,
  };
}

/** Puts beside each item the route that it is about. */
export function withRoutes<Item extends { routeId: string }>(
  ctx: Context,
  page: Page<Item>,
  publicUrl: string,
): Page<Item & { route: Route }> {
  const items = page.items.map((item) => ({
    ...item,
    route: presentRoute(requireRoute(ctx, item.routeId), publicUrl),
  }));

  return { ...page, items };
}
