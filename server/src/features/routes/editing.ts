import { bundledRoutes } from '@cengia/core/catalogue';
import { latestDay } from '@cengia/core/days';
import {
  conflictsOf,
  type FactChanges,
  type NewRoute,
  NOTHING_RECORDED,
  type RouteChanges,
  type RouteFacts,
} from '@cengia/core/routes';
import { namesRegion } from '@cengia/core/search';
import { eq } from 'drizzle-orm';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { routes } from '../../tables/routes';
import { addRoute, editRoute } from './facts';
import { findRoute, nextUpdatedAt, requireRoute } from './queries';

/** As the catalogue spells it, since filters and badges would count "veneto" as another region. */
function spelledAsKnown(typed: string): string {
  const known = new Set(bundledRoutes.map(({ region }) => region));

  return [...known].find((region) => namesRegion(typed, region)) ?? typed;
}

/** Refuses changes that are each in range, but make no sense in the route as it would be. */
export function checkChanges(ctx: Context, facts: RouteFacts, changes: FactChanges): void {
  const [conflict] = conflictsOf(facts, changes);
  if (conflict) throw new Refusal(422, conflict.code, conflict.message);

  if (changes.closure && changes.closure.checkedOn > latestDay(ctx.now())) {
    throw new Refusal(422, 'checked_in_future', 'A closure cannot have been checked in the future');
  }
}

export function createRoute(ctx: Context, { id, ...given }: NewRoute): void {
  if (findRoute(ctx, id)) return;

  const facts = { ...NOTHING_RECORDED, ...given, region: spelledAsKnown(given.region) };

  checkChanges(ctx, facts, given);
  addRoute(ctx, id, facts);
}

export function changeRoute(ctx: Context, id: string, { retired, ...changes }: RouteChanges): void {
  const route = requireRoute(ctx, id);
  if (changes.region) changes.region = spelledAsKnown(changes.region);

  checkChanges(ctx, route.facts, changes);
  editRoute(ctx, id, changes);
  if (retired === undefined || retired === route.retired) return;

  const updatedAt = nextUpdatedAt(ctx);
  ctx.db.update(routes).set({ retired, updatedAt }).where(eq(routes.id, id)).run();
}
