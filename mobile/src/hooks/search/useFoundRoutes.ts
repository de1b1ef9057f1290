import type { Spot } from '@cengia/core/distance';
import { type Lookup, lookUp } from '@cengia/core/finder';
import { routesForIdea } from '@cengia/core/ideas';
import { routesIn, type Vicinity } from '@cengia/core/places';
import type { Route } from '@cengia/core/routes';
import { type FilteredRoutes, filterRoutes, type RouteOrder } from '@cengia/core/search';

import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { liesWithin } from '@/src/lib/map/bounds';
import { useFinder } from '@/src/store/finder';

import { useClimber } from './useClimber';
import { indexOf, NOWHERE, useSortedRoutes } from './useRouteSearch';

/** What the Map tab has found, and all that explains it. */
export interface Found extends FilteredRoutes {
  sought: string;
  /** Null while nothing is typed. */
  lookup: Lookup | null;
  /** The chosen place, or else the one that the typed words must mean. */
  vicinity: Vicinity | null;
  /** Distances count from the nearest of these: the place, or else the phone. */
  from: readonly Spot[];
  order: RouteOrder;
  /** The routes before the place and the filters narrow them. */
  candidates: Route[];
}

function useLookup(sought: string): Lookup | null {
  const { listed } = useCatalogue();

  return sought === '' ? null : lookUp(indexOf(listed), sought);
}

function usePhoneSpots(): readonly Spot[] {
  const position = useKnownPosition();

  return position ? [position] : NOWHERE;
}

/** Words that mean a place ask for all of its routes, but not for those of another that is chosen. */
function useNamedRoutes(sorted: Route[], sought: string, lookup: Lookup | null): Route[] {
  const { listed } = useCatalogue();
  const hasChosenPlace = useFinder(({ vicinity }) => vicinity !== null);
  if (!lookup) return sorted;
  if (lookup.meant) return hasChosenPlace ? [] : sorted;

  const named = new Set(lookup.routes.routes);

  return indexOf(listed).exactNamesFirst(
    sorted.filter((route) => named.has(route)),
    sought,
  );
}

function useCandidates(named: Route[]): Route[] {
  const only = useFinder((finder) => finder.only);
  const idea = useFinder((finder) => finder.idea);
  const climber = useClimber();

  const asked = only && new Set(only.routeIds);
  const routes = asked ? named.filter(({ id }) => asked.has(id)) : named;
  if (!idea) return routes;

  return routesForIdea(idea.name, routes, climber).filter(
    (route) => !idea.within || liesWithin(idea.within, route),
  );
}

/** The routes that the Map tab's words, place, idea and filters leave, in its chosen order. */
export function useFoundRoutes(sought: string): Found {
  const filters = useFinder((finder) => finder.filters);
  const wanted = useFinder((finder) => finder.order);
  const chosen = useFinder((finder) => finder.vicinity);
  const climber = useClimber();
  const phone = usePhoneSpots();
  const lookup = useLookup(sought);

  const vicinity = chosen ?? lookup?.meant?.vicinity ?? null;
  const from = vicinity?.spots ?? phone;
  const usual = vicinity ? 'distance' : 'name';
  const order = wanted === 'distance' && from.length === 0 ? usual : (wanted ?? usual);

  const sorted = useSortedRoutes(order, order === 'distance' ? from : NOWHERE);
  const candidates = useCandidates(useNamedRoutes(sorted, sought, lookup));
  const near = vicinity ? routesIn(vicinity, candidates) : candidates;

  return {
    ...filterRoutes(near, filters, climber),
    sought,
    lookup,
    vicinity,
    from,
    order,
    candidates,
  };
}
