import type { Grade, Route, RouteFeature } from '../routes';

/** In metres. Both ends count, and null leaves an end open. */
export interface Range {
  min: number | null;
  max: number | null;
}

const RANGE_FIGURES = ['gainM', 'altMaxM'] as const;
export type RangeFigure = (typeof RANGE_FIGURES)[number];

export interface RouteFilters extends Record<RangeFigure, Range> {
  /** Any of these. */
  grades: readonly Grade[];
  /** Any of these. */
  regions: readonly string[];
  /** All of these. */
  features: readonly RouteFeature[];
  /** Null takes both the climbed routes and the others. */
  climbed: boolean | null;
}

export const OPEN_RANGE: Range = { min: null, max: null };

export const NO_FILTERS: RouteFilters = {
  grades: [],
  regions: [],
  features: [],
  gainM: OPEN_RANGE,
  altMaxM: OPEN_RANGE,
  climbed: null,
};

export function isBounded({ min, max }: Range): boolean {
  return min !== null || max !== null;
}

function isOutside(metres: number | null, { min, max }: Range): boolean {
  return metres !== null && (metres < (min ?? -Infinity) || metres > (max ?? Infinity));
}

type Test = (route: Route) => boolean;

/** One test for each filter that is set. A figure that is not recorded passes, for now. */
function testsFor(filters: RouteFilters, hasClimbed: (routeId: string) => boolean): Test[] {
  const { grades, regions, features, gainM, altMaxM, climbed } = filters;

  const tests: (Test | false)[] = [
    grades.length > 0 && ((route) => grades.includes(route.difficulty)),
    regions.length > 0 && ((route) => regions.includes(route.region)),
    features.length > 0 && ((route) => features.every((one) => route.features.includes(one))),
    isBounded(gainM) && ((route) => !isOutside(route.gainM, gainM)),
    isBounded(altMaxM) && ((route) => !isOutside(route.altMaxM, altMaxM)),
    climbed !== null && ((route) => hasClimbed(route.id) === climbed),
  ];

  return tests.filter((test) => test !== false);
}

export function countFilters(filters: RouteFilters): number {
  return testsFor(filters, () => false).length;
}

export interface FilteredRoutes {
  routes: Route[];
  /** How many routes were left out only because a figure is not recorded. */
  notRecorded: number;
}

export function filterRoutes(
  routes: Route[],
  filters: RouteFilters,
  hasClimbed: (routeId: string) => boolean = () => false,
): FilteredRoutes {
  const possible = testsFor(filters, hasClimbed).reduce((left, test) => left.filter(test), routes);

  const certain = RANGE_FIGURES.filter((figure) => isBounded(filters[figure])).reduce(
    (left, figure) => left.filter((route) => route[figure] !== null),
    possible,
  );

  return { routes: certain, notRecorded: possible.length - certain.length };
}
