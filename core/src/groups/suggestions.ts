import type { Route } from '../routes';
import { suggestRoutes } from '../suggestions';
import type { GroupExperience } from './schema';

/** Routes that suit every member, nearest first to where they usually climb. */
export function routesForGroup(
  routes: readonly Route[],
  experience: GroupExperience,
  today: string,
): Route[] {
  const climbedIds = new Set(experience.routeIds);
  const hasClimbed = (id: string): boolean => climbedIds.has(id);

  // The middle climb from west to east: unlike an average, one far trip does not move it.
  const climbed = routes.filter(({ id }) => hasClimbed(id)).sort((a, b) => a.lng - b.lng);
  const home = climbed[Math.floor(climbed.length / 2)];
  if (!home || experience.grade === null) return [];

  const suggestions = suggestRoutes(
    routes,
    { hasClimbed, hardestGrade: experience.grade },
    home,
    today,
  );

  return suggestions.map(({ route }) => route);
}
