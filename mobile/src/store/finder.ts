import { countFilters, NO_FILTERS, type RouteFilters, type RouteOrder } from '@cengia/core/search';

import type { MapTrouble } from '@/src/lib/services/map';

import { personalStore } from './personal';

/** Some routes under a name, such as those of a list. */
export interface RouteChoice {
  title: string;
  routeIds: readonly string[];
}

interface Finder {
  view: 'map' | 'list';
  order: RouteOrder;
  query: string;
  filters: RouteFilters;
  /** Another screen has asked to see only these. */
  only: RouteChoice | null;
  mapTrouble: MapTrouble | null;
  locationHintClosed: boolean;
}

const EVERY_ROUTE = { query: '', filters: NO_FILTERS, only: null };

/** What the Map tab is looking for, and how it shows what it finds. */
export const useFinder = personalStore<Finder>({
  ...EVERY_ROUTE,
  view: 'map',
  order: 'name',
  mapTrouble: null,
  locationHintClosed: false,
});

/** The first letter opens the list, since the keyboard covers much of the map. */
export function changeQuery(query: string): void {
  useFinder.setState((before) => ({ query, view: before.query === '' ? 'list' : before.view }));
}

export function changeFilters(changes: Partial<RouteFilters>): void {
  useFinder.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function toggleFilter<Name extends 'grades' | 'regions' | 'features'>(
  name: Name,
  choice: RouteFilters[Name][number],
): void {
  const chosen = new Set<unknown>(useFinder.getState().filters[name]);
  if (!chosen.delete(choice)) chosen.add(choice);

  changeFilters({ [name]: [...chosen] });
}

export function clearFilter(name: keyof RouteFilters): void {
  changeFilters({ [name]: NO_FILTERS[name] });
}

/** The typed words go only once there is no filter left to blame. */
export function clearFinder(): void {
  useFinder.setState(({ query, filters, only }) => ({
    ...EVERY_ROUTE,
    query: only || countFilters(filters) > 0 ? query : '',
  }));
}

export function showOnly(only: RouteChoice): void {
  const view = useFinder.getState().mapTrouble ? 'list' : 'map';

  useFinder.setState({ ...EVERY_ROUTE, only, view });
}

/** New trouble opens the list. Someone who has gone back to the map anyway is left there. */
export function noteMapTrouble(mapTrouble: MapTrouble | null): void {
  useFinder.setState((before) => ({
    mapTrouble,
    view: mapTrouble && !before.mapTrouble ? 'list' : before.view,
  }));
}

/** All that decides which routes are listed and in what order, as one text. */
export function searchOf({ query, filters, only, order }: Finder): string {
  return JSON.stringify([query, filters, only, order]);
}
