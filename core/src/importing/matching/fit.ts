import { isWithin, type Spot } from '../../distance';
import { type CatalogueIndex, type IndexedRoute, type RouteName } from './catalogueIndex';
import { NEARBY_M } from './gazetteer';
import { LANDFORM } from './lexicon';
import { isStrong, isTelling, type Term, WEIGHTS } from './terms';

/** How much of a word's weight counts for a route. */
const SHARES = { name: 1, misspelt: 0.85, begun: 0.6, place: 0.4 };

type Link = keyof typeof SHARES;

/** How well one route accounts for the words of a text. */
export interface Fit extends IndexedRoute {
  /** The words that it accounts for, and how. */
  links: Map<Term, Link>;
  /** Those of them that are in its names, the weightiest first. */
  naming: Term[];
  score: number;
  /** The name of which most was written, and what was not. */
  name: RouteName;
  unwritten: Term[];
  /** The text has all of that name's words, and no others beside them. */
  isExact: boolean;
}

/** A word of the text, with each word of the catalogue's names that it may be. */
interface Reading {
  term: Term;
  keys: [key: string, link: Link][];
}

export function weigh(terms: Term[]): number {
  return terms.reduce((sum, { weight }) => sum + weight, 0);
}

export function wellSpelt({ naming, links }: Fit): Term[] {
  return naming.filter((term) => links.get(term) === 'name');
}

/** But for the place that the catalogue adds in brackets. */
export function isWhole({ unwritten }: Fit): boolean {
  return weigh(unwritten.filter(({ clause }) => clause === 0)) === 0;
}

/** The ferrata's own name, whole and well spelt. */
export function isTitled(fit: Fit): boolean {
  return fit.name.isTitle && isWhole(fit) && wellSpelt(fit).some(isStrong);
}

/** "Gerlossteinwand" is the Gerlosstein, but "Bettelwurfhütte" is not the Bettelwurf. */
function isSamePlace({ word, key }: Term, known: string): boolean {
  return (
    Math.abs(key.length - known.length) < 3 ||
    LANDFORM.test(word) ||
    (key.length > 7 && known.startsWith(key))
  );
}

function readingOf(index: CatalogueIndex, term: Term): Reading {
  const as = (link: Link) => (key: string) => [key, link] as [string, Link];

  return {
    term,
    keys: [
      [term.key, 'name'],
      ...index.misspelt(term).map(as('misspelt')),
      ...index
        .continuing(term)
        .map((key) => as(isSamePlace(term, key) ? 'misspelt' : 'begun')(key)),
    ],
  };
}

function fitOf(index: CatalogueIndex, indexed: IndexedRoute, readings: Reading[]): Fit | null {
  const links = new Map<Term, Link>();
  const written = new Set<string>();
  const isNearby = (spot: Spot): boolean => isWithin(NEARBY_M, spot, indexed.route);
  const isPlace = (term: Term): boolean =>
    isStrong(term)
      ? index.places.find([term.key]).some(isNearby)
      : isTelling(term) && indexed.areaKeys.has(term.key);
  let score = 0;

  for (const { term, keys } of readings) {
    const [key, asName] = keys.find(([known]) => indexed.nameKeys.has(known)) ?? [];
    const link = asName ?? (isPlace(term) && 'place');

    if (key) written.add(key);
    if (link) links.set(term, link);
    if (link) score += term.weight * SHARES[link];
  }

  const naming = [...links.keys()]
    .filter((term) => links.get(term) !== 'place')
    .sort((a, b) => b.weight - a.weight);
  const inClause = readings.filter(
    ({ term }) =>
      links.get(term) !== 'place' && naming.some(({ clause }) => clause === term.clause),
  );

  const [best] = indexed.names
    .map((name) => {
      const unwritten = name.terms.filter(({ key }) => !written.has(key));
      const got = weigh(name.terms) - weigh(unwritten);
      const isExact = unwritten.length === 0 && name.terms.length === inClause.length;

      return { name, unwritten, isExact, got, rank: got / weigh(name.terms) + Number(isExact) };
    })
    .filter(({ got }) => got > 0)
    .sort((a, b) => b.rank - a.rank);
  if (!best) return null;

  const { name, unwritten, isExact } = best;

  return { ...indexed, links, naming, score, name, unwritten, isExact };
}

/** The routes whose names share words with a text, the best first. */
export function fitsOf(index: CatalogueIndex, terms: Term[]): Fit[] {
  const readings = terms.map((term) => readingOf(index, term));

  // "Cima Alta" has only weak words, and "Ferrata Ghiotto" must not bring every other "Cima".
  const telling = readings.filter(({ term }) => isTelling(term));
  const weak = readings.filter(({ term }) => term.weight === WEIGHTS.weak);
  const holdersOf = ({ keys }: Reading): IndexedRoute[] =>
    keys.flatMap(([key]) => index.named(key));
  const hasWeakName = ({ names }: IndexedRoute): boolean =>
    names.some((name) => !name.terms.some(isTelling));

  return [
    ...new Set([...telling.flatMap(holdersOf), ...weak.flatMap(holdersOf).filter(hasWeakName)]),
  ]
    .flatMap((indexed) => fitOf(index, indexed, readings) ?? [])
    .sort((a, b) => b.score - a.score || weigh(a.unwritten) - weigh(b.unwritten));
}
