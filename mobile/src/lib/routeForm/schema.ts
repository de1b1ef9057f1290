import {
  type Closure,
  type Conflict,
  conflictsOf,
  type EditableFacts,
  type FactChanges,
  type Route,
  type RouteValues,
  valuesIn,
} from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { changedFields } from '@/src/utils/changedFields';

import { type ClosureTerms, fieldsSchema } from './fields';
import type { RouteFormValues, TypedFact } from './values';

export interface RouteFormResult {
  facts: EditableFacts;
  /** The facts that differ from the route as the form was opened on it. */
  changes: FactChanges;
  /** What that route had in their place. */
  basedOn: RouteValues;
  note: string | null;
}

const CONFLICT_FIELDS: Record<Conflict['code'], TypedFact> = {
  altitudes_reversed: 'altMinM',
  parking_incomplete: 'parking',
  parking_too_far: 'parking',
};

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
  const changes = changedFields(route, facts);
  const { lat, lng, parkingLat, parkingLng } = facts;

  return {
    ...changes,
    ...(('lat' in changes || 'lng' in changes) && { lat, lng }),
    ...(('parkingLat' in changes || 'parkingLng' in changes) && { parkingLat, parkingLng }),
  };
}

/** The one form of a route's facts, for a moderator's edit and a member's suggestion alike. */
export function routeFormSchema(
  t: TFunction,
  today: string,
  route?: Route,
): z.ZodType<RouteFormResult, RouteFormValues> {
  return fieldsSchema(t).transform(({ position, parking, closure, note, ...rest }, { issues }) => {
    const facts = {
      ...rest,
      ...position,
      parkingLat: parking?.lat ?? null,
      parkingLng: parking?.lng ?? null,
      closure: closure && dated(closure, today, route?.closure),
    };
    const changes = route ? changesTo(route, facts) : facts;

    for (const { code } of conflictsOf(facts, changes)) {
      const message = t(`routeEditor.refusal.${code}`);
      issues.push({ code: 'custom', input: facts, path: [CONFLICT_FIELDS[code]], message });
    }

    return { facts, changes, basedOn: valuesIn(route ?? {}, changes), note };
  });
}
