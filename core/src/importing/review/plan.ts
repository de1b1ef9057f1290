import type { z } from 'zod';

import { type CheckIn, type ClimbDate, climbDate, isTick, knownDate } from '../../checkins';
import {
  BATCH_MAX,
  copyId,
  DATED_TICKS_MAX,
  datedTickOf,
  type ImportBatch,
  importBatchSchema,
  type NewImport,
} from '../../imports';
import type { OwnClimb, OwnRoute } from '../../ownRoutes';
import type { KnownDate, OwnRouteFacts } from '../found';
import { type LoggedClimb, ownKey, ownNameOf } from './logged';
import type { ReviewItem } from './review';

/** Long notes fill a batch early. This is far enough below a request's limit to be sent on one bar. */
const BATCH_MAX_LENGTH = 60_000;

export interface Logbook {
  checkIns: readonly CheckIn[];
  ownRoutes: readonly OwnRoute[];
  ownClimbs: readonly OwnClimb[];
}

export function loggedClimbsOf({ checkIns, ownRoutes, ownClimbs }: Logbook): LoggedClimb[] {
  // An own route that has joined the catalogue still answers to its name.
  const names = new Map(
    ownRoutes.flatMap(({ id, routeId, name }) => [
      [id, name],
      [routeId, name],
    ]),
  );

  return [...checkIns, ...ownClimbs].map((climb) => ({
    id: climb.id,
    date: knownDate(climb),
    tickId: isTick(climb) ? climb.id : undefined,
    ...('routeId' in climb
      ? { routeId: climb.routeId, ownName: names.get(climb.routeId) }
      : { ownName: names.get(climb.ownRouteId) }),
  }));
}

export function isToBeAdded({ verdict, isLogged }: ReviewItem): boolean {
  return !isLogged && (verdict.is === 'route' || verdict.is === 'own');
}

/** As a record holds it. */
export function storedDate(date: KnownDate, today: string): ClimbDate {
  const precision = (['year', 'month', 'day'] as const)[date.split('-').length - 1];

  return date && precision ? climbDate(date, precision) : climbDate(today, 'unknown');
}

/** A height of 25,000 m is a slip in one cell, and must not cost the climb. */
function withValidFields<Schema extends z.ZodType>(
  schema: Schema,
  given: object,
): z.output<Schema> {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;

  const invalid = error.issues.map(({ path }) => path[0]);

  return schema.parse(
    Object.fromEntries(Object.entries(given).filter(([field]) => !invalid.includes(field))),
  );
}

type NewRoute = ImportBatch['ownRoutes'][number];

class Batches {
  readonly all: ImportBatch[] = [];
  private length = 0;

  /**
   * A new own route goes in each batch that has a climb of it. So the server can give those climbs
   * to the same route from another phone, and need remember nothing between batches.
   */
  add(kind: keyof ImportBatch, given: object, route?: NewRoute): void {
    const item = withValidFields(importBatchSchema.shape[kind].unwrap().element, given);
    const batch = this.withRoomFor(route ? [route, item] : [item]);

    if (route && !batch.ownRoutes.includes(route)) batch.ownRoutes.push(route);
    (batch[kind] as unknown[]).push(item);
  }

  private withRoomFor(items: object[]): ImportBatch {
    const { length } = JSON.stringify(items);
    const last = this.all.at(-1);
    this.length += length;

    if (last && this.length <= BATCH_MAX_LENGTH) {
      const count = last.ownRoutes.length + last.ownClimbs.length + last.checkIns.length;
      if (count + items.length <= BATCH_MAX) return last;
    }

    const next: ImportBatch = { ownRoutes: [], ownClimbs: [], checkIns: [] };
    this.all.push(next);
    this.length = length;

    return next;
  }
}

interface Plan extends Pick<NewImport, 'datedTicks'> {
  batches: ImportBatch[];
}

/** The records that a reviewed import makes. `unclimbed` are an export's own routes with no climb. */
export function planOf(
  items: ReviewItem[],
  unclimbed: OwnRouteFacts[],
  logbook: Logbook,
  { today, newId }: { today: string; newId: () => string },
): Plan {
  const ticks = new Map(
    [...logbook.checkIns, ...logbook.ownClimbs].map((climb) => [climb.id, climb]),
  );
  const ownRouteIds = new Map(logbook.ownRoutes.map(({ name, id }) => [ownKey(name), id]));
  const newRoutes = new Map<string, NewRoute>();
  const batches = new Batches();
  const datedTicks: Plan['datedTicks'] = [];

  function addOwnClimb(climb: object, item: ReviewItem): void {
    const name = ownNameOf(item);
    const known = ownRouteIds.get(ownKey(name));
    if (known) return batches.add('ownClimbs', { ...climb, ownRouteId: known });

    const keys = [item.asOwn?.id ?? ownKey(name), ownKey(name)] as const;
    const route =
      newRoutes.get(keys[0]) ??
      withValidFields(importBatchSchema.shape.ownRoutes.unwrap().element, {
        ...item.asOwn,
        id: newId(),
        name,
      });

    for (const key of keys) newRoutes.set(key, route);
    batches.add('ownClimbs', { ...climb, ownRouteId: route.id }, route);
  }

  // A route that is logged takes no undated climb, so those go first.
  const added = items
    .filter(isToBeAdded)
    .sort((a, b) => Number(a.date !== '') - Number(b.date !== ''));

  for (const item of added) {
    const { verdict, details = {}, exportedId } = item;
    const id = exportedId ? copyId(exportedId, newId()) : newId();
    const tick = datedTicks.length < DATED_TICKS_MAX ? ticks.get(item.tickId ?? '') : undefined;
    const climb = { ...details, ...storedDate(item.date, today), id, tickId: tick?.id };

    if (tick) datedTicks.push(datedTickOf(tick, climb));

    if (verdict.is === 'route') batches.add('checkIns', { ...climb, routeId: verdict.routeId });
    else addOwnClimb(climb, item);
  }

  for (const route of unclimbed) batches.add('ownRoutes', { ...route, id: newId() });

  return { batches: batches.all, datedTicks };
}
