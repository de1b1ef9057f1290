import { isDeepStrictEqual } from 'node:util';

import { bundledFacts, bundledRoutes } from '@cengia/core/catalogue';
import { shiftDay } from '@cengia/core/days';
import { oncePer } from '@cengia/core/memo';
import {
  NOTHING_RECORDED,
  outranks,
  type RouteFacts,
  routeFactsSchema,
  type RouteValues,
  withEdits,
} from '@cengia/core/routes';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { inTransaction } from '../../db/transaction';
import { routes } from '../../tables/routes';
import { announceClosure } from '../inbox/closures';
import { noteChangedFigures } from './figures';
import { nextUpdatedAt, requireRoute, type RouteRow, updateRoute } from './queries';

const insertRoute = oncePer((db: Db) =>
  db
    .insert(routes)
    .values({
      id: sql.placeholder('id'),
      facts: sql.placeholder('facts'),
      addedByModerator: sql.placeholder('addedByModerator'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .prepare(),
);

/** A closure that has only been checked again is no news. */
function hasNewClosure(before: RouteFacts, { closure }: RouteFacts): boolean {
  const terms = ['reason', 'from', 'until'] as const;

  return closure !== null && terms.some((term) => closure[term] !== before.closure?.[term]);
}

export function replaceFacts(
  ctx: Context,
  id: string,
  before: RouteFacts,
  facts: RouteFacts,
): void {
  if (isDeepStrictEqual(before, facts)) return;

  updateRoute(ctx, id, { facts });
  noteChangedFigures(ctx, before, facts);
  if (hasNewClosure(before, facts)) announceClosure(ctx, id);
}

export function addRoute(
  ctx: Context,
  id: string,
  facts: RouteFacts,
  { addedByModerator = true } = {},
): void {
  const updatedAt = nextUpdatedAt(ctx);

  insertRoute(ctx.db).run({ id, facts, addedByModerator, updatedAt });
}

/** A route's facts, and those of them that moderators set. */
export type EditedFacts = Pick<RouteRow, 'facts' | 'edits'>;

/** A catalogue's facts with a route's edits on top. */
export function factsUnder(bundled: RouteFacts, route: RouteRow): RouteFacts {
  const { closure, ...others } = route.edits;
  const yields =
    closure !== undefined && outranks(bundled.closure, closure, route.closureSettledOn ?? '');

  return withEdits(bundled, yields ? others : route.edits);
}

/** Without a closure, or its lifting, that has yielded to the catalogue's. */
export function editsInForce({ facts, edits }: EditedFacts): Partial<RouteFacts> {
  const { closure, ...others } = edits;

  return isDeepStrictEqual(closure, facts.closure) ? edits : others;
}

/** A closure that is checked today may yet be the later word, unless it is already known. */
function lastSettledDay(ctx: Context, id: string): string {
  const yesterday = shiftDay(ctx.now().toISOString(), -1);
  const known = bundledFacts(id)?.closure?.checkedOn ?? '';

  return known > yesterday ? known : yesterday;
}

/** Edits are remembered apart, so that they outlast a newer bundled catalogue. */
export function saveEdits(
  ctx: Context,
  route: RouteRow,
  { facts, edits }: EditedFacts,
  changed: RouteValues,
): void {
  const { id } = route;
  const closureSettledOn = 'closure' in changed ? lastSettledDay(ctx, id) : undefined;

  ctx.db.update(routes).set({ edits, closureSettledOn }).where(eq(routes.id, id)).run();
  replaceFacts(ctx, id, route.facts, facts);
}

/** All its edits are laid on the catalogue's facts anew, so that their order never matters. */
export function editRoute(ctx: Context, id: string, changes: Partial<RouteFacts>): void {
  const route = requireRoute(ctx, id);
  const { closure } = route.facts;
  const base = { ...(bundledFacts(id) ?? route.facts), closure };
  const facts = withEdits(base, { ...editsInForce(route), ...changes });

  saveEdits(ctx, route, { facts, edits: { ...route.edits, ...changes } }, changes);
}

/** Brings the database up to this release's catalogue. */
export function loadCatalogue(ctx: Context, catalogue = bundledRoutes): void {
  inTransaction(ctx.db, () => {
    const rows = ctx.db.select().from(routes).all();
    const stored = new Map(rows.map((row) => [row.id, row]));

    for (const route of catalogue) {
      const facts = routeFactsSchema.parse(route);
      const row = stored.get(route.id);

      if (row) replaceFacts(ctx, row.id, row.facts, factsUnder(facts, row));
      else addRoute(ctx, route.id, facts, { addedByModerator: false });

      stored.delete(route.id);
    }

    // The others may have been stored before this release's kinds of fact existed.
    for (const { id, facts } of stored.values()) {
      replaceFacts(ctx, id, facts, { ...NOTHING_RECORDED, ...facts });
    }
  });
}
