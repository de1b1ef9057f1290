import { metresBetween, type Spot } from '../distance';
import { type Grade, isClosedOn, type Route } from '../routes';

/** What a climber, or a whole party, has done so far. */
export interface Experience {
  hasClimbed: (routeId: string) => boolean;
  hardestGrade: Grade;
}

export interface Suggestion {
  route: Route;
  distanceM: number;
}

/** Null for someone who has climbed nothing: no grade can be assumed for them. */
export function hardestGradeOf(climbed: readonly { difficulty: Grade }[]): Grade | null {
  return climbed.reduce<Grade | null>(
    (hardest, { difficulty }) => (hardest && hardest > difficulty ? hardest : difficulty),
    null,
  );
}

function suits(route: Route, { hasClimbed, hardestGrade }: Experience): boolean {
  return !route.retired && route.difficulty <= hardestGrade && !hasClimbed(route.id);
}

/** Routes not yet climbed, with no closure in force today and no harder than before, nearest first. */
export function suggestRoutes(
  routes: readonly Route[],
  experience: Experience,
  from: Spot,
  today: string,
): Suggestion[] {
  return routes
    .filter((route) => suits(route, experience) && !isClosedOn(route.closure, today))
    .map((route) => ({ route, distanceM: metresBetween(from, route) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
