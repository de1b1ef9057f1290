import type { Route } from '../routes';
import { wordsOf } from './fold';
import { PLACE_NAMES } from './placeNames';

interface CountryRegions {
  country: string;
  regions: string[];
}

/** The regions that have a route, from A to Z. Countries keep the catalogue's order. */
export function regionsByCountry(routes: readonly Route[]): CountryRegions[] {
  const countries = new Map<string, Set<string>>();

  for (const { country, region } of routes) {
    countries.set(country, (countries.get(country) ?? new Set<string>()).add(region));
  }

  return [...countries].map(([country, regions]) => ({ country, regions: [...regions].sort() }));
}

/** Whether typed words mean this region, in whatever case, spelling or language. */
export function namesRegion(typed: string, region: string): boolean {
  const words = wordsOf(typed).join();

  return [region, ...(PLACE_NAMES.get(region) ?? [])].some(
    (name) => wordsOf(name).join() === words,
  );
}
