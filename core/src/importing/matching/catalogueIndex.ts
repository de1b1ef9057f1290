import { append } from '../../collections';
import { oncePer, remembering } from '../../memo';
import { allPlaces, type AnyPlace } from '../../places';
import type { Route } from '../../routes';
import { COUNTRY_NAMES, PLACE_NAMES } from '../../search/placeNames';
import { halvesOf, joinsOf } from '../../search/typedWords';
import { Gazetteer, type Landmark } from './gazetteer';
import { Spellings } from './spellings';
import { keyOf, keysOf, saysFerrata, type Term, weightOf, WEIGHTS, wordingOf } from './terms';

export interface RouteName {
  terms: Term[];
  /** The name of the ferrata itself, and not of the summit that it leads to. */
  isTitle: boolean;
}

export interface IndexedRoute {
  route: Route;
  names: RouteName[];
  nameKeys: Set<string>;
  areaKeys: Set<string>;
}

/** In a shorter word, a slip makes another name. */
const SHORTEST_WITH_TYPO = 5;
const SHORTEST_BEGINNING = 6;

function nameOf(text: string, at: number): RouteName {
  const wording = wordingOf(text);
  const isWay = wording.terms.some(({ word }) => /^(?:sentiero|steig|weg|via)$/.test(word));

  return { terms: wording.terms, isTitle: at === 0 || isWay || saysFerrata(wording) };
}

function keysOfAllNames(place: string): string[] {
  return [place, ...(PLACE_NAMES.get(place) ?? [])].flatMap(keysOf);
}

/** The catalogue by the words of its names and places. */
export class CatalogueIndex {
  readonly places: Gazetteer;
  private readonly byName = new Map<string, IndexedRoute[]>();
  private readonly byArea = new Map<string, IndexedRoute[]>();
  private readonly words: Spellings;
  private readonly keys: Spellings;

  constructor(
    readonly routes: readonly Route[],
    places: readonly AnyPlace[],
  ) {
    const words = new Set<string>();
    const landmarks: Landmark[] = [];
    const keysOfPlace = remembering(keysOfAllNames);
    const keysIn = (texts: (string | null | undefined)[]): string[] =>
      texts.flatMap((text) => keysOfPlace(text ?? ''));

    for (const route of routes) {
      const { lat, lng, massif, municipality, region, country, trailhead, hut } = route;
      const names = [route.name, ...route.altNames].map(nameOf);

      const areas = keysIn([massif, municipality, region, ...(COUNTRY_NAMES[country] ?? [])]);
      const summits = route.altNames.filter((_name, at) => !names[at + 1]?.isTitle);
      const spots = keysIn([trailhead, hut, route.startsAt, route.endsAt, ...summits]);

      const indexed = {
        route,
        names,
        nameKeys: new Set(names.flatMap(({ terms }) => terms.map(({ key }) => key))),
        areaKeys: new Set(areas),
      };

      names.forEach(({ terms }) => terms.forEach(({ word }) => words.add(word)));
      indexed.nameKeys.forEach((key) => append(this.byName, key, indexed));
      indexed.areaKeys.forEach((key) => append(this.byArea, key, indexed));
      landmarks.push({ lat, lng, keys: new Set([...areas, ...spots]) });
    }

    this.words = new Spellings(words);
    this.keys = new Spellings(this.byName.keys());
    this.places = new Gazetteer(places, landmarks);
  }

  named(key: string): IndexedRoute[] {
    return this.byName.get(key) ?? [];
  }

  /** The routes with a longer word in a name that begins with this one. */
  namedFrom(key: string): IndexedRoute[] {
    return this.keys
      .sharingInitial(key)
      .flatMap((known) => (known !== key && known.startsWith(key) ? this.named(known) : []));
  }

  /** The routes whose massif, municipality, region or country has this word. */
  inArea(key: string): IndexedRoute[] {
    return this.byArea.get(key) ?? [];
  }

  /** The words of names that an unknown word is one slip away from. */
  misspelt({ word, key, weight }: Term): string[] {
    if (word.length < SHORTEST_WITH_TYPO || weight < WEIGHTS.strong || this.knows(key)) return [];

    const isLong = ({ length }: string): boolean => length >= SHORTEST_WITH_TYPO;

    return [
      ...this.words.oneSlipFrom(word).filter(isLong).map(keyOf),
      ...this.keys.oneSlipFrom(key).filter(isLong),
    ];
  }

  /** The words of names that go on from an unknown word, or it from them: "Postalm" and "Postalmklamm". */
  continuing({ key, weight }: Term): string[] {
    if (key.length < SHORTEST_BEGINNING || weight < WEIGHTS.strong || this.byName.has(key))
      return [];

    return this.keys
      .sharingInitial(key)
      .filter(({ length }) => length >= SHORTEST_BEGINNING)
      .filter((known) => known.startsWith(key) || key.startsWith(known));
  }

  /** Joins and splits words as the catalogue writes them: "Di Bona", "Kaisermax". */
  respell(terms: Term[]): Term[] {
    const respelt: Term[] = [];

    for (const term of terms) {
      const last = respelt.at(-1);
      const isLoose = last?.clause === term.clause && !this.shareAName(last, term);
      const withLast = isLoose && this.joined(last.word, term.word);
      const word = withLast || (term.after && this.joined(term.after, term.word));

      if (withLast) respelt.pop();
      respelt.push(...(word ? [word] : this.split(term)).map((part) => termLike(term, part)));
    }

    return respelt;
  }

  private knows(key: string): boolean {
    return this.byName.has(key) || this.byArea.has(key);
  }

  private shareAName(first: Term, second: Term): boolean {
    return this.named(second.key).some(({ nameKeys }) => nameKeys.has(first.key));
  }

  private joined(first: string, second: string): string | undefined {
    return joinsOf(first, second).find(
      (word) =>
        keyOf(word) !== keyOf(second) &&
        keyOf(word) !== keyOf(first) &&
        this.byName.has(keyOf(word)),
    );
  }

  private split({ word, key, weight }: Term): string[] {
    const isKnown = this.knows(key) || this.places.find([key]).length > 0;
    if (weight < WEIGHTS.strong || isKnown) return [word];

    const halves = halvesOf(word).find(([head, tail]) =>
      /^(?:tal|see)$/.test(tail)
        ? this.byArea.has(keyOf(head))
        : head.length > 3 &&
          this.named(keyOf(head)).some(({ nameKeys }) => nameKeys.has(keyOf(tail))),
    );

    return halves ?? [word];
  }
}

function termLike(term: Term, word: string): Term {
  return word === term.word ? term : { ...term, word, key: keyOf(word), weight: weightOf(word) };
}

/** Built at an import's first table, and kept while the catalogue stays the same. */
export const catalogueIndexOf = oncePer(
  (routes: readonly Route[]) => new CatalogueIndex(routes, allPlaces()),
);
