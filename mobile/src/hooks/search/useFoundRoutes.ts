import { type FilteredRoutes, filterRoutes } from '@cengia/core/search';

import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useKnownPosition } from '@/src/hooks/map/usePosition';
import { useFinder } from '@/src/store/finder';

import { useRouteSearch } from './useRouteSearch';

/** The routes that the Map tab's text and filters leave, in its chosen order. */
export function useFoundRoutes(): FilteredRoutes {
  const { query, order, filters, only } = useFinder();
  const matches = useRouteSearch(query, order, useKnownPosition());
  const timesClimbed = useTimesClimbed();

  const asked = only && new Set(only.routeIds);
  const routes = asked ? matches.filter(({ id }) => asked.has(id)) : matches;

  return filterRoutes(routes, filters, (routeId) => timesClimbed.has(routeId));
}
