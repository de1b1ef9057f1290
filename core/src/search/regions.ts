import type { Route } from '../routes';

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
