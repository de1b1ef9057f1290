import { type PartOfDay, sunShareOn } from '../daylight';
import { type Grade, isClosedOn, isInSeason, type Route, type RouteFeature } from '../routes';

/** In metres or minutes. Both ends count, and null leaves an end open. */
export interface Range {
  min: number | null;
  max: number | null;
}

const RANGE_FIGURES = ['dayMin', 'approachMin', 'gainM', 'altMaxM'] as const;
export type RangeFigure = (typeof RANGE_FIGURES)[number];

/** What a wall has for most of one part of the day. */
export interface Light {
  wanted: 'sun' | 'shade';
  part: PartOfDay;
}

export interface RouteFilters extends Record<RangeFigure, Range> {
  /** Any of these. */
  grades: readonly Grade[];
  /** Any of these. */
  regions: readonly string[];
  /** All of these. */
  features: readonly RouteFeature[];
  light: Light | null;
  /** Whether the usual day takes a lift. Null takes both kinds. */
  byLift: boolean | null;
  inSeason: boolean;
  /** No recorded closure covers the day, of the route or of another that its day takes. */
  notClosed: boolean;
  /** Null takes both the climbed routes and the others. */
  climbed: boolean | null;
}

/** What a route is judged by, besides its own facts. */
export interface Circumstances {
  /** The day of the sun, the season and the closures. */
  day: string;
  byId: ReadonlyMap<string, Route>;
  hasClimbed: (routeId: string) => boolean;
}

export const OPEN_RANGE: Range = { min: null, max: null };

export const NO_FILTERS: RouteFilters = {
  grades: [],
  regions: [],
  features: [],
  dayMin: OPEN_RANGE,
  approachMin: OPEN_RANGE,
  gainM: OPEN_RANGE,
  altMaxM: OPEN_RANGE,
  light: null,
  byLift: null,
  inSeason: false,
  notClosed: false,
  climbed: null,
};

export function isBounded({ min, max }: Range): boolean {
  return min !== null || max !== null;
}

/** Gives null where the fact that it asks about is not recorded. */
type Test = (route: Route) => boolean | null;
type Filter = (circumstances: Circumstances) => Test;

function within(figure: RangeFigure, { min, max }: Range): Filter {
  return () => (route) => {
    const value = route[figure];

    return value === null ? null : value >= (min ?? -Infinity) && value <= (max ?? Infinity);
  };
}

function lit({ wanted, part }: Light): Filter {
  return ({ day }) => {
    const sunShareOf = sunShareOn(day, part);

    return (route) => {
      const share = sunShareOf(route);

      return share === null ? null : (wanted === 'sun' ? share : 1 - share) > 0.5;
    };
  };
}

function withLift(wanted: boolean): Filter {
  return () => (route) => (route.usesLift === null ? null : route.usesLift === wanted);
}

function withinSeason({ day }: Circumstances): Test {
  return ({ season }) => season && isInSeason(season, day);
}

function withoutClosure({ day, byId }: Circumstances): Test {
  const isClosed = (route?: Route): boolean => isClosedOn(route?.closure ?? null, day);

  return (route) => !isClosed(route) && !route.dayTakes.some((id) => isClosed(byId.get(id)));
}

function withClimbs(wanted: boolean): Filter {
  return (circumstances) => (route) => circumstances.hasClimbed(route.id) === wanted;
}

/** The filters that are set. The sun costs most, and so comes last. */
function filtersIn(filters: RouteFilters): Filter[] {
  const { grades, regions, features, byLift, inSeason, notClosed, climbed, light } = filters;

  const all: (Filter | false)[] = [
    grades.length > 0 && (() => (route) => grades.includes(route.difficulty)),
    regions.length > 0 && (() => (route) => regions.includes(route.region)),
    features.length > 0 && (() => (route) => features.every((one) => route.features.includes(one))),
    ...RANGE_FIGURES.map((figure) => isBounded(filters[figure]) && within(figure, filters[figure])),
    byLift !== null && withLift(byLift),
    inSeason && withinSeason,
    notClosed && withoutClosure,
    climbed !== null && withClimbs(climbed),
    light !== null && lit(light),
  ];

  return all.filter((filter) => filter !== false);
}

export function countFilters(filters: RouteFilters): number {
  return filtersIn(filters).length;
}

export interface FilteredRoutes {
  routes: Route[];
  /** How many routes were left out only because a fact is not recorded. */
  notRecorded: number;
}

export function filterRoutes(
  routes: Route[],
  filters: RouteFilters,
  circumstances: Circumstances,
): FilteredRoutes {
  const unjudged = new Set<Route>();
  let possible = routes;

  for (const filter of filtersIn(filters)) {
    const test = filter(circumstances);

    possible = possible.filter((route) => {
      const passes = test(route);
      if (passes === null) unjudged.add(route);

      return passes !== false;
    });
  }

  const certain = unjudged.size > 0 ? possible.filter((route) => !unjudged.has(route)) : possible;

  return { routes: certain, notRecorded: possible.length - certain.length };
}
