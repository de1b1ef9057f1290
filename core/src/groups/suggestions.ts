import type { Route } from '../routes';
import type { GroupExperience } from './schema';

/**
 * Routes that are new to every member, have no closure, and are no harder than all have climbed.
 * The regions that the group knows best come first, and within them the hardest routes.
 */
export function routesForGroup(routes: readonly Route[], experience: GroupExperience): Route[] {
  const { grade } = experience;
  if (grade === null) return [];

  const climbed = new Set(experience.routeIds);
  const climbsByRegion = new Map<string, number>();
  const familiarity = ({ region }: Route): number => climbsByRegion.get(region) ?? 0;

  for (const route of routes) {
    if (climbed.has(route.id)) climbsByRegion.set(route.region, familiarity(route) + 1);
  }

  return routes
    .filter((route) => !climbed.has(route.id) && !route.closure && route.difficulty <= grade)
    .sort(
      (a, b) =>
        familiarity(b) - familiarity(a) ||
        b.difficulty - a.difficulty ||
        b.checkinCount - a.checkinCount,
    );
}
