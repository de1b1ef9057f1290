import { expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { PLACE_NAMES } from './placeNames';
import { RouteIndex } from './routeIndex';

const index = new RouteIndex(bundledRoutes);

function found(query: string, field: 'region' | 'municipality' | 'massif'): (string | null)[] {
  return [...new Set(index.search(query).map((route) => route[field]))].sort();
}

it.each([
  ['Bavaria', 'Bayern'],
  ['Baviera', 'Bayern'],
  ['Lombardy', 'Lombardia'],
  ['Lombardei', 'Lombardia'],
  ['Aosta Valley', "Valle d'Aosta"],
])('finds every route of a region under the name %s', (query, name) => {
  expect(new Set(index.search(query))).toEqual(
    new Set(bundledRoutes.filter(({ region }) => region === name)),
  );
});

it.each(['Südtirol', 'suedtirol', 'South Tyrol'])('keeps Trentino out of %s', (query) => {
  expect(found(query, 'region')).toEqual(['Trentino-Alto Adige']);
  expect(found(query, 'municipality')).toContain('Corvara in Badia');
  expect(found(query, 'municipality')).not.toContain('Arco');
});

it.each([
  ['Austria', 'AT'],
  ['Österreich', 'AT'],
  ['Schweiz', 'CH'],
  ['Germany', 'DE'],
  ['Italia', 'IT'],
])('finds every route of %s', (query, code) => {
  const there = bundledRoutes.filter(({ country }) => country === code);

  expect(index.search(query).filter(({ country }) => country === code)).toHaveLength(there.length);
});

it.each([
  ['schwe', 'Schweiz'],
  ['ital', 'Italia'],
  ['au', 'Austria'],
])('does not bring a whole country for %s', (start, country) => {
  expect(index.search(start).length).toBeLessThan(index.search(country).length / 3);
});

it('finds a massif under its German name', () => {
  expect(index.search('Rosengarten')).toEqual(
    expect.arrayContaining(bundledRoutes.filter(({ massif }) => massif === 'Catinaccio')),
  );
});

it('finds Tyrol on both sides of the border', () => {
  expect(found('Tyrol', 'region')).toEqual(['Tirol', 'Trentino-Alto Adige']);
});

it.each(['Dolomites', 'Dolomiten', 'Dolomiti'])('finds %s, and not Lake Garda', (query) => {
  expect(found(query, 'massif')).toEqual(
    expect.arrayContaining(['Dolomiti di Brenta', 'Sella', 'Tofane']),
  );
  expect(found(query, 'massif')).not.toContain('Alpi di Ledro');
});

it('keeps the Dolomiti Lucane, in the far south, out of the Dolomites', () => {
  expect(found('Dolomites', 'region')).not.toContain('Basilicata');
});

it.each([
  ['French Alps', 'Vanoise', 'Pilat'],
  ['Französische Alpen', 'Vanoise', 'Pilat'],
  ['Alpi francesi', 'Mercantour', 'Alpi Marittime'],
  ['Klettersteige in den österreichischen Alpen', 'Dachsteingebirge', 'Sella'],
  ['Schweizer Alpen', 'Rätikon', 'Jura'],
  ['Bayerische Alpen', 'Karwendel', 'Fränkische Alb'],
  ['Alpi italiane', 'Alpi Liguri', 'Alpi Apuane'],
  ['Italian Dolomites', 'Sella', 'Lienzer Dolomiten'],
  ['italienische Dolomiten', 'Sella', 'Lienzer Dolomiten'],
  ['Dolomiti italiane', 'Sella', 'Grigne'],
])('finds %s, with %s and without %s', (query, within, beyond) => {
  expect(index.match(query).guessed).toBe(false);
  expect(found(query, 'massif')).toContain(within);
  expect(found(query, 'massif')).not.toContain(beyond);
});

it('names only places that the catalogue has', () => {
  const places = new Set(
    bundledRoutes.flatMap(({ region, municipality, massif }) => [region, municipality, massif]),
  );

  expect([...PLACE_NAMES.keys()].filter((place) => !places.has(place))).toEqual([]);
});
