import type { z } from 'zod';

import { type CheckIn, type ClimbDate, climbDate, isTick, knownDate } from '../../checkins';
import {
  BATCH_MAX,
  DATED_TICKS_MAX,
  datedTickOf,
  type ImportBatch,
  importBatchSchema,
  type NewImport,
} from '../../imports';
import type { OwnClimb, OwnRoute } from '../../ownRoutes';
import type { KnownDate } from '../found';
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

/** Fills batches in order, so that an own route comes before its climbs. */
class Batches {
  readonly all: ImportBatch[] = [];
  private count = 0;
  private length = 0;

  add<Kind extends keyof ImportBatch>(kind: Kind, given: object): void {
    const item = withValidFields(importBatchSchema.shape[kind].unwrap().element, given);
    const { length } = JSON.stringify(item);

    if (
      this.all.length === 0 ||
      this.count === BATCH_MAX ||
      this.length + length > BATCH_MAX_LENGTH
    ) {
      this.all.push({ ownRoutes: [], ownClimbs: [], checkIns: [] });
      [this.count, this.length] = [0, 0];
    }

    (this.all.at(-1)?.[kind] as unknown[]).push(item);
    this.count += 1;
    this.length += length;
  }
}

interface Plan extends Pick<NewImport, 'datedTicks'> {
  batches: ImportBatch[];
}

/** The records that a reviewed import makes. */
export function planOf(
  items: ReviewItem[],
  logbook: Logbook,
  today: string,
  newId: () => string,
): Plan {
  const ticks = new Map(
    [...logbook.checkIns, ...logbook.ownClimbs].map((climb) => [climb.id, climb]),
  );
  const ownRouteIds = new Map(logbook.ownRoutes.map(({ name, id }) => [ownKey(name), id]));
  const batches = new Batches();
  const datedTicks: Plan['datedTicks'] = [];

  function ownRouteFor(item: ReviewItem): string {
    const name = ownNameOf(item);
    const known = ownRouteIds.get(ownKey(name));
    if (known) return known;

    const id = newId();
    ownRouteIds.set(ownKey(name), id);
    batches.add('ownRoutes', { ...item.asOwn, id, name });

    return id;
  }

  // A route that is logged takes no undated climb, so those go first.
  const added = items
    .filter(isToBeAdded)
    .sort((a, b) => Number(a.date !== '') - Number(b.date !== ''));

  for (const item of added) {
    const { verdict, details = {} } = item;
    const tick = datedTicks.length < DATED_TICKS_MAX ? ticks.get(item.tickId ?? '') : undefined;
    const climb = { ...details, ...storedDate(item.date, today), id: newId(), tickId: tick?.id };

    if (tick) datedTicks.push(datedTickOf(tick, climb));

    if (verdict.is === 'route') batches.add('checkIns', { ...climb, routeId: verdict.routeId });
    else batches.add('ownClimbs', { ...climb, ownRouteId: ownRouteFor(item) });
  }

  return { batches: batches.all, datedTicks };
}
