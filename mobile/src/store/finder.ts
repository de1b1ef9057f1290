import { NO_FILTERS, type RouteFilters, type RouteOrder } from '@cengia/core/search';
import { create } from 'zustand';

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
}

const EVERY_ROUTE = { query: '', filters: NO_FILTERS, only: null };

/** What the Map tab is looking for, and how it shows what it finds. */
export const useFinder = create<Finder>(() => ({ view: 'map', order: 'name', ...EVERY_ROUTE }));

export function changeFilters(changes: Partial<RouteFilters>): void {
  useFinder.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));
}

export function clearFinder(): void {
  useFinder.setState(EVERY_ROUTE);
}
