import { isDeepStrictEqual } from 'node:util';

import { latestDay } from '@cengia/core/days';
import {
  conflictsOf,
  type NewRoute,
  NOTHING_RECORDED,
  type RouteChanges,
  type RouteFacts,
  type RouteValues,
  withEdits,
} from '@cengia/core/routes';

import type { Context } from '../../context';
import { Refusal } from '../../http/refusal';
import { addRoute, editRoute, saveEdits } from './facts';
import { logEdit, requireEdit, type Signature, valuesOf, without } from './history';
import { listedPlaces, spelledAsKnown } from './places';
import { findRoute, requireRoute, requireRouteId, type RouteRow, updateRoute } from './queries';
import { noteEdit } from './restoring';

/** Refuses changes that are each in range, but make no sense in the route as it would be. */
export function checkChanges(ctx: Context, facts: RouteFacts, changes: Partial<RouteFacts>): void {
  const [conflict] = conflictsOf(facts, changes);
  if (conflict) throw new Refusal(422, conflict.code, conflict.message);

  for (const id of changes.dayTakes ?? []) requireRouteId(ctx, id);

  if (changes.closure && changes.closure.checkedOn > latestDay(ctx.now())) {
    throw new Refusal(422, 'checked_in_future', 'A closure cannot have been checked in the future');
  }
}

/** What the changes would overwrite, although whoever made them had not seen it. */
export function unseenIn(route: RouteRow, changes: RouteValues, basedOn: RouteValues): RouteValues {
  const current = valuesOf(route);

  const unseen = (Object.keys(changes) as (keyof RouteValues)[])
    .filter((name) => name in basedOn && !isDeepStrictEqual(current[name], basedOn[name]))
    .filter((name) => !isDeepStrictEqual(current[name], changes[name]));

  return Object.fromEntries(unseen.map((name) => [name, current[name]]));
}

function refuseUnseen(route: RouteRow, changes: RouteValues, basedOn: RouteValues = {}): void {
  const names = Object.keys(unseenIn(route, changes, basedOn)).join(', ');

  if (names) throw new Refusal(409, 'edit_conflict', `This has changed meanwhile: ${names}`);
}

export function requireUnmerged(ctx: Context, id: string): RouteRow {
  const route = requireRoute(ctx, id);

  if (route.mergedInto) {
    throw new Refusal(409, 'route_merged', `This route has been merged into ${route.mergedInto}`);
  }

  return route;
}

function setRetired(ctx: Context, route: RouteRow, retired = route.retired): void {
  if (retired !== route.retired) updateRoute(ctx, route.id, { retired });
}

/** `route` is the row from before the edit. One that changed nothing leaves no trace. */
function finishEdit(ctx: Context, by: Signature, route: RouteRow, values: RouteValues): void {
  if (by.kind !== 'merge' && isDeepStrictEqual(route, requireRoute(ctx, route.id))) return;

  const entry = logEdit(ctx, by, route, values);

  // A restore makes the whole merge again.
  if (by.kind !== 'merge') noteEdit(ctx, entry);
}

export function createRoute(ctx: Context, editorId: string, { id, ...given }: NewRoute): void {
  if (findRoute(ctx, id)) return;

  const region = spelledAsKnown(listedPlaces(ctx), given.region) ?? given.region;
  const facts = withEdits<RouteFacts>({ ...NOTHING_RECORDED, ...given }, { ...given, region });

  checkChanges(ctx, facts, given);
  addRoute(ctx, id, facts);
  noteEdit(ctx, logEdit(ctx, { editorId, kind: 'added' }, requireRoute(ctx, id), {}));
}

export function changeRoute(
  ctx: Context,
  by: Signature,
  id: string,
  { basedOn, ...values }: RouteChanges,
): void {
  const route = requireUnmerged(ctx, id);
  if (values.region)
    values.region = spelledAsKnown(listedPlaces(ctx), values.region) ?? values.region;

  const { retired, ...changes } = values;

  refuseUnseen(route, values, basedOn);
  checkChanges(ctx, route.facts, changes);

  editRoute(ctx, id, changes);
  setRetired(ctx, route, retired);
  finishEdit(ctx, by, route, values);
}

/** Unless `basedOn` says that they were seen, it does not overwrite later changes. */
export function revertEdit(
  ctx: Context,
  editorId: string,
  { id, editId }: { id: string; editId: string },
  basedOn?: RouteValues,
): void {
  const route = requireUnmerged(ctx, id);
  const edit = requireEdit(ctx, id, editId);
  const { values, ...reverted } = without(route, edit);

  refuseUnseen(route, values, { ...edit.after, ...basedOn });
  checkChanges(ctx, reverted.facts, values);

  saveEdits(ctx, route, reverted, values);
  setRetired(ctx, route, values.retired);
  finishEdit(ctx, { editorId, kind: 'revert' }, route, values);
}
