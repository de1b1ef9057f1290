import type { IdeaName } from '@cengia/core/ideas';
import type { Vicinity } from '@cengia/core/places';
import { countFilters, NO_FILTERS, type RouteFilters, type RouteOrder } from '@cengia/core/search';

import type { Bounds, MapTrouble } from '@/src/lib/services/map';

import { personalStore } from './personal';

/** Some routes under a name, such as those of a list. */
export interface RouteChoice {
  title: string;
  routeIds: readonly string[];
}

interface Finder {
  view: 'map' | 'list';
  /** Null goes by distance from a place, and by name without one. */
  order: RouteOrder | null;
  query: string;
  filters: RouteFilters;
  /** The day of the sun, the season and the closures. Null is today. */
  day: string | null;
  vicinity: Vicinity | null;
  /** One that was chosen for a view of the map keeps within that view. */
  idea: { name: IdeaName; within: Bounds | null } | null;
  /** Another screen has asked to see only these. */
  only: RouteChoice | null;
  mapTrouble: MapTrouble | null;
  locationHintClosed: boolean;
  /** Whether the map's sheet of ideas is unfolded. Null until someone has moved it. */
  ideasOpen: boolean | null;
}

const EVERY_ROUTE = { query: '', filters: NO_FILTERS, vicinity: null, idea: null, only: null };

/** What the Map tab is looking for, and how it shows what it finds. */
export const useFinder = personalStore<Finder>({
  ...EVERY_ROUTE,
  view: 'map',
  order: null,
  day: null,
  mapTrouble: null,
  locationHintClosed: false,
  ideasOpen: null,
});

/** The first letter opens the list, since the keyboard covers much of the map. */
export function changeQuery(query: string): void {
  useFinder.setState((before) => ({ query, view: before.query === '' ? 'list' : before.view }));
}

export function backToMap(): void {
  useFinder.setState({ view: 'map' });
}

/** A place replaces the words that found it, and any other limit to where routes may lie. */
export function chooseVicinity(vicinity: Vicinity): void {
  useFinder.setState(({ filters, idea }) => ({
    vicinity,
    query: '',
    order: null,
    only: null,
    filters: { ...filters, regions: [] },
    idea: idea && { ...idea, within: null },
  }));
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
  useFinder.setState(({ query, filters, vicinity, idea, only }) => ({
    ...EVERY_ROUTE,
    query: vicinity || idea || only || countFilters(filters) > 0 ? query : '',
  }));
}

export function showOnly(only: RouteChoice): void {
  const view = useFinder.getState().mapTrouble ? 'list' : 'map';

  useFinder.setState({ ...EVERY_ROUTE, only, view });
}

export function showIdea(name: IdeaName): void {
  const { vicinity } = useFinder.getState();

  useFinder.setState({ ...EVERY_ROUTE, vicinity, idea: { name, within: null }, view: 'list' });
}

/** New trouble opens the list. Someone who has gone back to the map anyway is left there. */
export function noteMapTrouble(mapTrouble: MapTrouble | null): void {
  useFinder.setState((before) => ({
    mapTrouble,
    view: mapTrouble && !before.mapTrouble ? 'list' : before.view,
  }));
}

/** All but the typed words that decides which routes are listed and in what order, as one text. */
export function searchOf({ filters, day, vicinity, idea, only, order }: Finder): string {
  return JSON.stringify([filters, day, vicinity, idea, only, order]);
}
