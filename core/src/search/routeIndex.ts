import { append } from '../collections';
import type { Route } from '../routes';
import { countryRangeIn } from './countryRanges';
import { wordsOf } from './fold';
import { COUNTRY_NAMES, PLACE_NAMES } from './placeNames';
import { halvesOf, joinsOf, mainWords, otherForms, tellingWords, typedWords } from './typedWords';
import { Vocabulary } from './vocabulary';

/** A word that this many routes share can be one too many, as "Cima" or "Alpini" often is. */
const COMMON_WORD_ROUTES = 5;

/** "Kaiserfranzjosephsteig" has this many. */
const MOST_PARTS_OF_A_WORD = 4;

/** It takes a country's whole name to bring all of its routes. */
const COUNTRY_CODES = new Map(
  Object.entries(COUNTRY_NAMES).flatMap(([code, names]) =>
    names.flatMap(wordsOf).map((word) => [word, code]),
  ),
);

/** Where the routes that share one name or place stand in the catalogue. */
type Positions = number[];

export interface RouteMatches {
  routes: Route[];
  /** For each typed word that counted, the catalogue's words that it was taken for. */
  words: string[][];
  /** True where nothing matched as typed, and a typo was forgiven or a word left out. */
  guessed: boolean;
}

const NO_MATCHES: RouteMatches = { routes: [], words: [], guessed: false };

function positionsByText(routes: readonly Route[]): Map<string, Positions> {
  const positions = new Map<string, Positions>();

  routes.forEach(({ name, altNames, massif, municipality, region }, position) => {
    append(positions, name, position);
    append(positions, region, position);
    if (massif) append(positions, massif, position);
    if (municipality) append(positions, municipality, position);
    altNames.forEach((altName) => append(positions, altName, position));
  });

  return positions;
}

/** Finds routes by their names, massif, municipality, region and country, in three languages. */
export class RouteIndex {
  private readonly folded = new Map<string, string[]>();
  private readonly byPhrase = new Map<string, Positions[]>();
  private readonly byWord = new Map<string, Positions[]>();
  readonly vocabulary: Vocabulary;

  /** Given the index from before a sync, it folds only the texts that are new. */
  constructor(
    readonly routes: readonly Route[],
    earlier?: RouteIndex,
  ) {
    const fold = (text: string): string[] => {
      const words = this.folded.get(text) ?? earlier?.folded.get(text) ?? wordsOf(text);
      this.folded.set(text, words);

      return words;
    };

    positionsByText(routes).forEach((positions, text) => {
      const words = fold(text);
      const enter = (word: string): void => append(this.byWord, word, positions);

      append(this.byPhrase, words.join(' '), positions);
      words.forEach(enter);
      PLACE_NAMES.get(text)?.flatMap(fold).forEach(enter);
    });

    this.vocabulary = new Vocabulary(this.byWord.keys());

    // Outside the vocabulary, and in capitals, which no word has.
    const byCountry = new Map<string, Positions>();
    routes.forEach(({ country }, position) => append(byCountry, country, position));
    byCountry.forEach((positions, code) => append(this.byWord, code, positions));
  }

  /** The matching routes, exact names first. */
  search(query: string): Route[] {
    return this.exactNamesFirst(this.match(query).routes, query);
  }

  /**
   * The routes in which each typed word starts a word. It guesses only when nothing matches as
   * typed, so that a well-spelt name brings no look-alikes.
   */
  match(query: string): RouteMatches {
    if (query.trim() === '') return { ...NO_MATCHES, routes: [...this.routes] };

    const words = tellingWords(typedWords(query));
    if (words.length === 0) return NO_MATCHES;

    for (const reading of [this.inCountryRange, this.withAll, this.joinedOrSplit]) {
      const found = reading.call(this, words);
      if (found.routes.length > 0) return found;
    }

    for (const guess of [this.withTypos, this.withoutSpareWords, this.withoutACommonWord]) {
      const found = guess.call(this, words);
      if (found.routes.length > 0) return { ...found, guessed: true };
    }

    return NO_MATCHES;
  }

  private matching(typed: string): string[] {
    return this.vocabulary
      .startingWith(typed)
      .concat(otherForms(typed), COUNTRY_CODES.get(typed) ?? []);
  }

  private withAll(words: string[]): RouteMatches {
    return this.withOneOfEach(words.map((word) => this.matching(word)));
  }

  private inCountryRange(words: string[]): RouteMatches {
    const range = countryRangeIn(words);
    if (!range) return NO_MATCHES;

    const found = this.withAll(range.rest);

    return { ...found, routes: found.routes.filter(range.holds) };
  }

  private firstFound(readings: string[][]): RouteMatches {
    for (const words of readings) {
      const found = this.withAll(words);
      if (found.routes.length > 0) return found;
    }

    return NO_MATCHES;
  }

  /** "Drachenwandklettersteig" for the catalogue's two words, or "Donner Kogel" for its one. */
  private joinedOrSplit(words: string[]): RouteMatches {
    const readings = words.flatMap((word, at) => {
      const [before, next, rest] = [
        words.slice(0, at),
        words.slice(at + 1, at + 2),
        words.slice(at + 2),
      ];

      const split = this.splitsOf(word, MOST_PARTS_OF_A_WORD).map((parts) =>
        tellingWords([...before, ...parts, ...next, ...rest]),
      );

      return [
        ...next
          .flatMap((second) => joinsOf(word, second))
          .map((joined) => [...before, joined, ...rest]),
        ...split,
      ];
    });

    return this.firstFound(readings);
  }

  /** Each way to read a word as some of the catalogue's and an ending, in two parts first. */
  private splitsOf(word: string, mostParts: number): string[][] {
    if (mostParts < 2) return [];

    const halves = halvesOf(word).filter(([head]) => this.byWord.has(head));
    const finer = halves.flatMap(([head, tail]) =>
      this.splitsOf(tail, mostParts - 1).map((parts) => [head, ...parts]),
    );

    return [...halves, ...finer];
  }

  private withoutSpareWords(words: string[]): RouteMatches {
    const main = mainWords(words);

    return main.length > 0 ? this.withAll(main) : NO_MATCHES;
  }

  private withoutACommonWord(words: string[]): RouteMatches {
    const routesWith = (word: string): number => this.byWord.get(word)?.flat().length ?? 0;
    const rare = words.filter((word) => routesWith(word) < COMMON_WORD_ROUTES);

    return rare.length > 0 && rare.length === words.length - 1 ? this.withAll(rare) : NO_MATCHES;
  }

  /** The slip is mostly in a word that nothing starts with, so the others are first taken as typed. */
  private withTypos(words: string[]): RouteMatches {
    const nearly = (word: string): string[] => this.vocabulary.nearlyStartingWith(word);

    const found = this.withOneOfEach(
      words.map((word) => {
        const asTyped = this.matching(word);

        return asTyped.length > 0 ? asTyped : nearly(word);
      }),
    );

    return found.routes.length > 0 ? found : this.withOneOfEach(words.map(nearly));
  }

  /** Brings to the front the routes of just that name, then those also known by it. */
  exactNamesFirst(routes: Route[], query: string): Route[] {
    const phrase = typedWords(query).join(' ');
    if (!this.byPhrase.has(phrase)) return routes;

    const isPhrase = (text: string): boolean => this.folded.get(text)?.join(' ') === phrase;
    const holders = new Set(
      this.byPhrase
        .get(phrase)
        ?.flat()
        .map((position) => this.routes[position]),
    );
    const candidates = routes.filter((route) => holders.has(route));

    const first = new Set([
      ...candidates.filter(({ name }) => isPhrase(name)),
      ...candidates.filter(({ altNames }) => altNames.some(isPhrase)),
    ]);

    return [...first, ...routes.filter((route) => !first.has(route))];
  }

  /** The routes that hold at least one word of every group. */
  private withOneOfEach(groups: string[][]): RouteMatches {
    if (groups.some((words) => words.length === 0)) return NO_MATCHES;

    const groupsMet = new Uint8Array(this.routes.length);

    groups.forEach((words, group) => {
      const advance = (position: number): void => {
        if (groupsMet[position] === group) groupsMet[position] = group + 1;
      };

      for (const word of words) {
        this.byWord.get(word)?.forEach((positions) => positions.forEach(advance));
      }
    });

    const routes = this.routes.filter((_route, position) => groupsMet[position] === groups.length);

    return { routes, words: groups, guessed: false };
  }
}
