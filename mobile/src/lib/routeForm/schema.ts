import {
  type Closure,
  type Conflict,
  conflictsOf,
  type EditableFacts,
  type FactChanges,
  NOTHING_RECORDED,
  type Route,
  type RouteValues,
  valuesIn,
} from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { changedFields } from '@/src/utils/changedFields';

import { fieldsSchema } from './fields';
import type { ClosureTerms } from './groupedFields';
import { type RouteFormValues, statedFacts } from './values';

export interface RouteFormResult {
  facts: EditableFacts;
  /** The facts that differ from the route as the form was opened on it. */
  changes: FactChanges;
  /** What that route had in their place. */
  basedOn: RouteValues;
  note: string | null;
}

const CONFLICT_FIELDS: Record<Conflict['code'], keyof RouteFormValues> = {
  altitudes_reversed: 'altMinM',
  parking_incomplete: 'parking',
  parking_too_far: 'parking',
  exit_incomplete: 'exit',
  exit_too_far: 'exit',
  times_at_odds: 'dayMin',
};

const POSITIONS = [
  ['lat', 'lng'],
  ['parkingLat', 'parkingLng'],
  ['exitLat', 'exitLng'],
] as const;

/** A closure keeps the day on which it was checked, until it is changed or checked again. */
function dated(
  { checkedToday, ...terms }: ClosureTerms,
  today: string,
  old?: Closure | null,
): Closure {
  const isSame =
    terms.reason === old?.reason && terms.from === old.from && terms.until === old.until;

  return isSame && !checkedToday ? old : { ...terms, checkedOn: today };
}

/** A position is sent whole, so that two people's changes never add up to a third place. */
function changesTo(route: Route, facts: EditableFacts): FactChanges {
  const changed = changedFields(statedFacts(route), facts);
  const moved = POSITIONS.filter((halves) => halves.some((half) => half in changed)).flat();

  return { ...changed, ...Object.fromEntries(moved.map((half) => [half, facts[half]])) };
}

/** The one form of a route's facts, for a moderator's edit and a member's suggestion alike. */
export function routeFormSchema(
  t: TFunction,
  today: string,
  route?: Route,
): z.ZodType<RouteFormResult, RouteFormValues> {
  return fieldsSchema(t).transform((fields, { issues }) => {
    const { position, parking, exit, closure, note, ...rest } = fields;
    const facts = {
      ...rest,
      ...position,
      parkingLat: parking?.lat ?? null,
      parkingLng: parking?.lng ?? null,
      exitLat: exit?.lat ?? null,
      exitLng: exit?.lng ?? null,
      closure: closure && dated(closure, today, route?.closure),
    };
    const changes = route ? changesTo(route, facts) : facts;

    for (const { code } of conflictsOf(route ?? { ...NOTHING_RECORDED, ...facts }, changes)) {
      const message = t(`routeEditor.refusal.${code}`);
      issues.push({ code: 'custom', input: facts, path: [CONFLICT_FIELDS[code]], message });
    }

    return { facts, changes, basedOn: valuesIn(route ?? {}, changes), note };
  });
}
