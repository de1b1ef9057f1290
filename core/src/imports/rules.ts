// What a batch and an undoing do to a logbook. Phone and server each carry out the same result.
import hash from '@emotion/hash';

import {
  type CheckIn,
  type CheckInChanges,
  DETAILS,
  type Details,
  isTick,
  knownDate,
  NO_DETAILS,
  tells,
} from '../checkins';
import type { Import } from './schema';

type DatedTick = Import['datedTicks'][number];

/** A check-in, or a climb of an own route. */
type Climb = Pick<CheckIn, 'id' | 'date' | 'datePrecision' | 'imported' | 'importId'> &
  Partial<Details & Pick<CheckIn, 'keptPrivate'>> &
  ({ routeId: string } | { ownRouteId: string });

interface Edit {
  id: string;
  changes: CheckInChanges;
}

function only(fields: readonly (keyof Details)[], values: CheckInChanges): CheckInChanges {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

function routeOf(climb: Climb): string {
  return 'routeId' in climb ? climb.routeId : climb.ownRouteId;
}

/** A tick keeps what its member has written on it. */
function fieldsToFill(tick: CheckInChanges, climb: CheckInChanges): (keyof Details)[] {
  return DETAILS.filter((field) => !tells(tick, field) && tells(climb, field));
}

function checksumOf(values: CheckInChanges, field: keyof Details): string {
  return hash(JSON.stringify(values[field] ?? null));
}

/** What an import notes of a tick that it dates, so that it can be undone. */
export function datedTickOf(tick: Climb, climb: CheckInChanges & { date: string }): DatedTick {
  const fields = fieldsToFill(tick, climb).filter((field) => field in tick);
  const filled = Object.fromEntries(fields.map((field) => [field, checksumOf(climb, field)]));

  return { id: tick.id, was: tick.date, given: climb.date, filled };
}

/** What the member has written over since is theirs. */
function asTickAgain(climb: Climb, { was, filled }: DatedTick): CheckInChanges {
  const untouched = DETAILS.filter((field) => filled[field] === checksumOf(climb, field));

  return { date: was, datePrecision: 'unknown', ...only(untouched, NO_DETAILS) };
}

/**
 * The review has left out what was logged. This does so again for what another phone has logged
 * since, so `logged` needs only the climbs that share a route with the batch.
 */
export function effectOfBatch<Given extends Climb & { tickId?: string }>(
  batch: Given[],
  logged: Climb[],
  datedTicks: Import['datedTicks'] = [],
): { added: Given[]; edits: Edit[] } {
  const ticks = new Map(logged.filter(isTick).map((tick) => [tick.id, tick]));
  const routes = new Set(logged.map(routeOf));
  const dayOf = (climb: Climb): string => `${routeOf(climb)} ${knownDate(climb)}`;

  // A row that is written twice is two climbs, also if an earlier batch gave the first to a tick.
  const datedEarlier = new Set(datedTicks.map(({ id }) => id));
  for (const { tickId = '' } of batch) datedEarlier.delete(tickId);

  const isFromElsewhere = ({ id, importId }: Climb): boolean =>
    importId !== batch[0]?.importId && !datedEarlier.has(id);
  const days = new Set(logged.filter(isFromElsewhere).map(dayOf));

  const added: Given[] = [];
  const edits: Edit[] = [];

  for (const climb of batch) {
    const { date, datePrecision, keptPrivate, tickId = '' } = climb;
    const tick = ticks.get(tickId);
    if (isTick(climb) ? routes.has(routeOf(climb)) : days.has(dayOf(climb))) continue;

    if (tick && routeOf(tick) === routeOf(climb)) {
      const details = only(fieldsToFill(tick, climb), climb);

      edits.push({
        id: tickId,
        changes: { date, datePrecision, ...details, ...(keptPrivate && { keptPrivate }) },
      });
      ticks.delete(tickId);
    } else {
      added.push(climb);
      routes.add(routeOf(climb));
    }
  }

  return { added, edits };
}

/** `climbs` needs only those that carry the import's id, and those that it dated. */
export function effectOfUndoing(
  undone: Pick<Import, 'id' | 'datedTicks'>,
  imports: Import[],
  climbs: Climb[],
): { removed: string[]; edits: Edit[] } {
  const others = imports.filter(({ id }) => id !== undone.id);
  const datedByOthers = new Set(others.flatMap(({ datedTicks }) => datedTicks.map(({ id }) => id)));
  const datedTicks = new Map(undone.datedTicks.map((tick) => [tick.id, tick]));

  const removed: string[] = [];
  const edits: Edit[] = [];

  for (const climb of climbs) {
    const { id, date, importId } = climb;
    const tick = datedTicks.get(id);

    // A date that the member has corrected since is theirs.
    if (tick && tick.given === date && !isTick(climb)) {
      const isOrphan = importId !== null && others.every((other) => other.id !== importId);

      if (isOrphan) removed.push(id);
      else edits.push({ id, changes: asTickAgain(climb, tick) });
    } else if (importId === undone.id && (isTick(climb) || !datedByOthers.has(id))) {
      removed.push(id);
    }
  }

  return { removed, edits };
}
