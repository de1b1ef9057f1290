import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { routesIn } from '../places';
import { reasonsFor, RouteIndex } from '../search';
import { lookUp, nearestSpelling } from '.';

const index = new RouteIndex(bundledRoutes);

/** The massifs of the routes around the first place on offer. */
function massifsAround(query: string): (string | null)[] {
  const [offer] = lookUp(index, query).places;

  return offer ? routesIn(offer.vicinity, bundledRoutes).map(({ massif }) => massif) : [];
}

function reasonsOf(query: string, id: string): string[] | undefined {
  const { routes, words } = lookUp(index, query).routes;
  const route = routes.find((one) => one.id === id);

  return route && reasonsFor(route, words).map(({ text }) => text);
}

describe('places', () => {
  it.each([
    ['Corvara', 'Sella'],
    ['Colfosco', 'Sella'],
    ['arab', 'Marmolada'],
    ['Val di Fassa', 'Catinaccio'],
    ['Madonna di Campiglio', 'Dolomiti di Brenta'],
    ['Gardasee', 'Alpi di Ledro'],
    ['via ferratas near Lake Garda', 'Monte Baldo'],
    ['Drei Zinnen', 'Dolomiti di Sesto'],
    ['Groeden', 'Odle-Puez'],
    ['Sankt Ulrich', 'Sassolungo'],
    ['Comersee', 'Grigne'],
    ['Ziller Tal', 'Tuxer Alpen'],
    ['Canazzei', 'Sella'],
    ['Mailand', 'Resegone'],
    ['Rome', 'Gran Sasso'],
    ['Bologna', 'Appennino Tosco-Emiliano'],
    ['Neustift', 'Stubaier Alpen'],
    ['ferrate vicino a Lecco', 'Resegone'],
    ['Klettersteig in der Nähe von Innsbruck', 'Karwendel'],
    ['family holidays at Lake Garda', 'Alpi di Ledro'],
    ['Klettersteige rund um Meran', 'Gruppo di Tessa'],
    ['easy ferrata close to Cortina', 'Tofane'],
    ['leichte Klettersteige mit Kindern im Zillertal', 'Tuxer Alpen'],
  ])('%s leads to the routes of %s', (query, massif) => {
    expect(massifsAround(query)).toContain(massif);
  });

  it('offers a place once, though two tables have it', () => {
    expect(lookUp(index, 'Madonna di Campiglio').places).toHaveLength(1);
  });

  it('offers a massif by its name in another language', () => {
    expect(lookUp(index, 'Rosengarten').massifs).toMatchObject([{ item: { id: 'catinaccio' } }]);
  });

  it.each(['', '|', '12345', '.*', '山', 'xq '.repeat(5000)])(
    'offers none for odd text %#',
    (query) => {
      expect(lookUp(index, query).places).toEqual([]);
    },
  );
});

describe('guesses', () => {
  it('takes a place’s name for the place, and not for a mistyped route', () => {
    expect(lookUp(index, 'Meran').meant?.vicinity.name).toBe('Meran');
  });

  it.each(['Turin', 'Tre Cime'])('takes %s for the place, though other words begin so', (query) => {
    expect(lookUp(index, query).meant?.vicinity.name).toContain(query);
  });

  it.each(['Bern', 'Marmolada', 'Dolomiti', 'Egg'])('keeps the routes that go by %s', (query) => {
    expect(lookUp(index, query)).toMatchObject({ routes: { guessed: false }, meant: null });
  });

  it('guesses only at a place’s whole name', () => {
    expect(lookUp(index, 'Zillerdal').places).toHaveLength(1);
    expect(lookUp(index, 'Zillerd').places).toEqual([]);
  });

  it('marks a mistyped route as a guess, and a joined name as a match', () => {
    expect(lookUp(index, 'tridnetina')).toMatchObject({ routes: { guessed: true }, meant: null });
    expect(lookUp(index, 'Donner Kogel')).toMatchObject({
      routes: { guessed: false },
      meant: null,
    });
  });

  it.each([
    ['trxdxntina', 'Tridentina'],
    ['Gartasse', 'Gardasee'],
    ['kilimanjaro', null],
  ])('gives the nearest spelling of %s', (typed, spelling) => {
    expect(nearestSpelling(index, typed)).toBe(spelling);
  });
});

it('names what a route was found by, unless its row shows that', () => {
  expect(reasonsOf('ferrata di Arco', 'it-colodri')).toEqual(['Arco']);
  expect(reasonsOf('pisciadu corvara', 'it-brigata-tridentina')).toEqual([
    expect.stringContaining('Pisciadù'),
    'Corvara in Badia',
  ]);
  expect(reasonsOf('tridentina sella', 'it-brigata-tridentina')).toEqual([]);
});
