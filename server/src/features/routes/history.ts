import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Page } from '@cengia/core/api';
import { bundledFacts } from '@cengia/core/catalogue';
import type { RouteEdit } from '@cengia/core/moderation';
import { type RouteValues, valuesIn } from '@cengia/core/routes';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context';
import { readCursor, toPage, writeCursor } from '../../http/paging';
import { found } from '../../http/refusal';
import { authorColumns, users } from '../../tables/members';
import { routeEdits } from '../../tables/routes';
import { type EditedFacts, editsInForce, factsUnder } from './facts';
import { requireRoute, type RouteRow } from './queries';

const EDITS_A_PAGE = 20;

const cursorKey = z.tuple([z.int()]);

type EditRow = typeof routeEdits.$inferSelect;

export type EditEntry = typeof routeEdits.$inferInsert;

/** Who makes a change, and in what way. */
export type Signature = Pick<EditEntry, 'editorId' | 'kind' | 'duplicateId'>;

export function valuesOf(route: RouteRow): RouteValues {
  return { ...route.facts, retired: route.retired };
}

/** `route` is the row from before the change. */
export function logEdit(
  ctx: Context,
  by: Signature,
  route: RouteRow,
  after: RouteValues,
): EditEntry {
  const entry = {
    ...by,
    id: randomUUID(),
    routeId: route.id,
    before: valuesIn(valuesOf(route), after),
    after,
    replaced: valuesIn(editsInForce(route), after),
    createdAt: ctx.now().toISOString(),
  };

  ctx.db.insert(routeEdits).values(entry).run();

  return entry;
}

export function requireEdit(ctx: Context, routeId: string, id: string): EditRow {
  const isIt = and(eq(routeEdits.routeId, routeId), eq(routeEdits.id, id));

  return found(ctx.db.select().from(routeEdits).where(isIt).get());
}

/**
 * The route without one edit. A fact that the catalogue gave until then is the catalogue's again,
 * with its source and whatever a later release has made of it.
 */
export function without(route: RouteRow, edit: EditRow): EditedFacts & { values: RouteValues } {
  const { retired, ...before } = edit.before;
  const others = Object.entries(route.edits).filter(([name]) => !(name in edit.after));
  const edits = { ...Object.fromEntries(others), ...edit.replaced };

  const base = bundledFacts(route.id) ?? { ...route.facts, ...before };
  const facts = { ...factsUnder(base, { ...route, edits }), ...edit.replaced };

  return { facts, edits, values: valuesIn({ ...facts, retired }, edit.after) };
}

/** What a moderator types is never an estimate, but a revert can bring one back. */
function estimatesAfter(route: RouteRow, { kind, after }: EditRow): string[] {
  if (kind !== 'revert') return [];

  const known = [route.facts, bundledFacts(route.id) ?? []].flat();

  return Object.entries(after)
    .filter(([name, value]) =>
      known.some((facts) => facts.estimated.includes(name) && Reflect.get(facts, name) === value),
    )
    .map(([name]) => name);
}

function present(ctx: Context, route: RouteRow, edit: EditRow): Omit<RouteEdit, 'editor'> {
  const { values, facts } = without(route, edit);
  const current = valuesIn(valuesOf(route), edit.after);
  const duplicate = edit.duplicateId === null ? null : requireRoute(ctx, edit.duplicateId);

  // An estimate that was confirmed has kept its value, and can still be made an estimate again.
  const confirms = facts.estimated.some((name) => name in edit.after && name in route.edits);

  return {
    ...edit,
    before: edit.kind === 'earlier' ? values : edit.before,
    estimatedBefore: facts.estimated.filter(
      (name) => name in edit.after && !(name in edit.replaced),
    ),
    estimatedAfter: estimatesAfter(route, edit),
    current,
    revertsTo: isDeepStrictEqual(values, current) && !confirms ? null : values,
    duplicate: duplicate && { id: duplicate.id, name: duplicate.facts.name },
  };
}

export function listEdits(ctx: Context, routeId: string, cursor?: string): Page<RouteEdit> {
  const route = requireRoute(ctx, routeId);
  const [below] = readCursor(ctx, cursor, cursorKey) ?? [Infinity];

  const rows = ctx.db
    .select({ edit: routeEdits, editor: authorColumns })
    .from(routeEdits)
    .leftJoin(users, eq(users.id, routeEdits.editorId))
    .where(and(eq(routeEdits.routeId, routeId), lt(routeEdits.number, below)))
    .orderBy(desc(routeEdits.number))
    .limit(EDITS_A_PAGE + 1)
    .all();
  const { items, next } = toPage(rows, EDITS_A_PAGE, (last) => writeCursor(ctx, last.edit.number));

  return {
    items: items.map(({ edit, editor }) => ({ ...present(ctx, route, edit), editor })),
    next,
  };
}

/** A moderator's edits outlive their account, without their name. */
export function unsignEdits(ctx: Context, userId: string): void {
  ctx.db.update(routeEdits).set({ editorId: null }).where(eq(routeEdits.editorId, userId)).run();
}
