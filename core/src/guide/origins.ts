import { type Route, type RouteFacts, timeOnRoute } from '../routes';

/** From the most trusted to the least. */
export const ORIGINS = [
  'edited',
  'listed',
  'reported',
  'measured',
  'modelLabelled',
  'estimated',
] as const;
export type Origin = (typeof ORIGINS)[number];

/** A fact can be in several of a route's lists. The first that has it says the most. */
const LISTS = ['reported', 'measured', 'modelLabelled'] as const;

/** Where a fact came from, or null where it is not recorded. */
export function originOf(route: Route, fact: keyof RouteFacts): Origin | null {
  if (fact === 'durationMin' && timeOnRoute(route)?.estimated) return 'estimated';

  const value = route[fact];
  if (value === null || (Array.isArray(value) && value.length === 0)) return null;
  if (route.estimated.includes(fact)) return 'estimated';
  if (route.addedByModerator || route.editedFacts?.includes(fact)) return 'edited';

  return LISTS.find((list) => route[list].includes(fact)) ?? 'listed';
}
