import { isDeepStrictEqual } from 'node:util';

import { bundledRoutes } from '@cengia/core/catalogue';
import { oncePer } from '@cengia/core/memo';
import {
  NOTHING_RECORDED,
  type RouteFacts,
  routeFactsSchema,
  withEdits,
} from '@cengia/core/routes';
import { eq, sql } from 'drizzle-orm';

import type { Context } from '../../context';
import type { Db } from '../../db/open';
import { inTransaction } from '../../db/transaction';
import { routes } from '../../tables/routes';
import { announceClosure } from '../inbox/closures';
import { noteChangedFigures } from './figures';
import { nextUpdatedAt, requireRoute } from './queries';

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

function replaceFacts(ctx: Context, id: string, before: RouteFacts, facts: RouteFacts): void {
  if (isDeepStrictEqual(before, facts)) return;

  const updatedAt = nextUpdatedAt(ctx);
  ctx.db.update(routes).set({ facts, updatedAt }).where(eq(routes.id, id)).run();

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

/** A moderator's change. It is remembered apart, so that it outlasts a newer bundled catalogue. */
export function editRoute(ctx: Context, id: string, changes: Partial<RouteFacts>): void {
  const route = requireRoute(ctx, id);
  const edits = { ...route.edits, ...changes };

  ctx.db.update(routes).set({ edits }).where(eq(routes.id, id)).run();
  replaceFacts(ctx, id, route.facts, withEdits(route.facts, changes));
}

/** Brings the database up to this release's catalogue. */
export function loadCatalogue(ctx: Context, catalogue = bundledRoutes): void {
  inTransaction(ctx.db, () => {
    const rows = ctx.db.select().from(routes).all();
    const stored = new Map(rows.map((row) => [row.id, row]));

    for (const route of catalogue) {
      const facts = routeFactsSchema.parse(route);
      const row = stored.get(route.id);

      if (row) replaceFacts(ctx, row.id, row.facts, withEdits(facts, row.edits));
      else addRoute(ctx, route.id, facts, { addedByModerator: false });

      stored.delete(route.id);
    }

    // The others may have been stored before this release's kinds of fact existed.
    for (const { id, facts } of stored.values()) {
      replaceFacts(ctx, id, facts, { ...NOTHING_RECORDED, ...facts });
    }
  });
}
