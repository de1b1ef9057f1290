import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { bundledRoutes } from '../catalogue';
import { RouteIndex } from './routeIndex';

const index = new RouteIndex(bundledRoutes);

function idsFor(query: string): string[] {
  return index.search(query).map(({ id }) => id);
}

describe('searching the catalogue', () => {
  it.each([
    ['pisciadu', 'it-brigata-tridentina'],
    ['Pisciadu\u0300', 'it-brigata-tridentina'],
    ['possnecker', 'it-poessnecker'],
    ['poessnecker', 'it-poessnecker'],
    ['PÖẞNECKER', 'it-poessnecker'],
    ['bocchete', 'it-bocchette-alte'],
    ['tridnetina', 'it-brigata-tridentina'],
    ['bocchette alta', 'it-bocchette-alte'],
    ['via ferrata tridentina', 'it-brigata-tridentina'],
    ['dell’ideale', 'it-ideale'],
    ['  corvara\u00A0sella ', 'it-brigata-tridentina'],
    ['Drachenwandklettersteig', 'at-drachenwand-klettersteig'],
    ['Sulzfluhklettersteig', 'ch-sulzfluh-klettersteig'],
    ['Gaisloch Steig', 'at-gaislochsteig'],
    ['Gaislochklettersteig', 'at-gaislochsteig'],
    ['Donner Kogel', 'at-donnerkogel-klettersteig'],
    ['Sassrigais', 'it-sass-rigais-est'],
    ['Sass Songher', 'it-sassongher'],
    ['Sankt Anton', 'at-klettersteig-wasserfall-st-anton-im-montafon'],
    ['Sankt Gallenkirch', 'at-klettersteig-burg-st-gallenkirch'],
    ['St. Christophe', 'fr-saint-christophe-en-oisans'],
    ['VF Tridentina', 'it-brigata-tridentina'],
    ['ferrata del Pisciadù', 'it-brigata-tridentina'],
    ['Ferrata degli Alpini Medale', 'it-medale'],
    ['Cima Sassongher', 'it-sassongher'],
    ['V.F. Tridentina', 'it-brigata-tridentina'],
    ['Rifugio Pisciadù', 'it-brigata-tridentina'],
    ['Tridentina route', 'it-brigata-tridentina'],
    ['ferrata nel Brenta', 'it-bocchette-alte'],
    ['Gr. Donnerkogel', 'at-donnerkogel-klettersteig'],
    ['Großer Donnerkogel', 'at-donnerkogel-klettersteig'],
  ])('finds %s', (query, id) => {
    expect(idsFor(query)).toContain(id);
  });

  it('finds the 20 routes of the Brenta, and no look-alike', () => {
    const massifs = index.search('Brenta').map(({ massif }) => massif);

    expect(massifs).toEqual(Array(20).fill('Dolomiti di Brenta'));
  });

  it('finds a region however its umlaut is written', () => {
    expect(idsFor('Kärnten')).toHaveLength(
      bundledRoutes.filter(({ region }) => region === 'Kärnten').length,
    );
    expect(idsFor('kaernten')).toEqual(idsFor('Kärnten'));
    expect(idsFor('karnten')).toEqual(idsFor('Kärnten'));
  });

  it('loses nothing to a generic word', () => {
    expect(idsFor('Monte Cristallo')).toEqual(idsFor('Cristallo'));
    expect(idsFor('sentiero attrezzato delle Bocchette')).toEqual(idsFor('Bocchette'));
  });

  it('reads a word that is joined from three', () => {
    expect(index.search('Gelbewandsteig')).toMatchObject([{ name: 'Gelbe-Wand-Steig' }]);
  });

  it('takes words in any order', () => {
    expect(idsFor('bocchette brenta')).toContain('it-bocchette-centrali');
    expect(idsFor('brenta bocchette')).toEqual(idsFor('bocchette brenta'));
  });

  it('puts every route first under its exact name', () => {
    const overtaken = bundledRoutes.filter(({ name }) => index.search(name)[0]?.name !== name);

    expect(overtaken.map(({ name }) => name)).toEqual([]);
  });

  it('keeps a route in view at each letter of its name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...bundledRoutes), fc.nat(60), (route, letters) => {
        expect(idsFor(route.name.slice(0, letters))).toContain(route.id);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('forgives any one slip, wherever it is', () => {
    const word = 'tridentina';

    const slips = [...word].flatMap((letter, at) => {
      const [before, after] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = after.slice(0, 1) + letter + after.slice(1);

      return [after, `x${after}`, `x${letter}${after}`, swapped].map((rest) => before + rest);
    });

    expect(slips.filter((slip) => !idsFor(slip).includes('it-brigata-tridentina'))).toEqual([]);
  });

  it.each(['trxdxntina', '.*', '(', '山', 'xq '.repeat(5000)])(
    'finds nothing for odd text %#',
    (query) => {
      expect(idsFor(query)).toEqual([]);
    },
  );

  it('gives every route while nothing is typed', () => {
    expect(idsFor(' ')).toHaveLength(bundledRoutes.length);
  });

  it('knows a renamed route by its new name after a sync', () => {
    const synced = bundledRoutes.map((route) =>
      route.id === 'it-brigata-tridentina' ? { ...route, name: 'Ferrata Exner' } : route,
    );
    const later = new RouteIndex(synced, index);

    expect(later.search('exner')).toMatchObject([{ id: 'it-brigata-tridentina' }]);
    expect(later.search('brigata tridentina')).toEqual([]);
  });
});
