import { metresBetween } from '../distance';
import { endsAtLift } from '../guide';
import { parkingOf, type Route, SAME_PARKING_M } from '../routes';
import type { Plan } from './schema';

/** Where a day's times begin or end. */
export interface DayEnd {
  /** A `lift` is its mountain station: no ride is counted. */
  kind: 'car' | 'lift' | 'hut' | 'elsewhere';
  name: string | null;
  /** Whether the guide's time is for the walk from, or to, this place. */
  isGuides: boolean;
}

function guidesBeginning({ dayFrom }: Route): DayEnd {
  if (!dayFrom) return { kind: 'elsewhere', name: null, isGuides: true };

  const { kind, name } = dayFrom;

  return { kind: kind === 'lift' || kind === 'hut' ? kind : 'car', name, isGuides: true };
}

/** Null where the guide's day goes back to where it began. */
function guidesOtherEnd(route: Route): DayEnd | null {
  if (route.dayTo) return { kind: 'elsewhere', name: route.dayTo, isGuides: true };

  return endsAtLift(route) ? { kind: 'lift', name: null, isGuides: true } : null;
}

function beginAlike(one: Route, other: Route): boolean {
  const [ours, theirs] = [guidesBeginning(one), guidesBeginning(other)];
  if (one === other || (ours.name !== null && ours.name === theirs.name)) return true;

  const [here, there] = [parkingOf(one), parkingOf(other)];
  if (!here || !there || ours.kind !== 'car' || theirs.kind !== 'car') return false;

  return metresBetween(here, there) <= SAME_PARKING_M;
}

function atHutOr(hut: string | null, usual: DayEnd): DayEnd {
  return hut === null ? usual : { kind: 'hut', name: hut, isGuides: hut === usual.name };
}

/** A day goes back to where it began, unless the guide or a hut at either end says otherwise. */
export function endsOf(first: Route, last: Route, plan: Plan): { from: DayEnd; to: DayEnd } {
  const from = atHutOr(plan.fromHut, guidesBeginning(first));
  const otherEnd = guidesOtherEnd(last);

  if (otherEnd || plan.toHut !== null || !from.isGuides) {
    return { from, to: atHutOr(plan.toHut, otherEnd ?? guidesBeginning(last)) };
  }

  return { from, to: { ...from, isGuides: beginAlike(first, last) } };
}
