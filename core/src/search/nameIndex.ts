import { foldedText, wordsOf } from './fold';
import { halvesOf, mainWords, otherForms, tellingWords, typedWords } from './typedWords';
import { Vocabulary } from './vocabulary';

/** Fewer letters than this find only a whole name. */
const SHORTEST_START = 3;

/** Of the names that merely hold the words, only this many are looked at. */
const MOST_HITS = 12;

/** Of the words that a mistyped one may stand for, only this many are tried. */
const MOST_RESPELLINGS = 6;

const MOST_WORDS_OF_A_PHRASE = 6;

/** What follows such a word only tells namesakes apart: Seefeld in Tirol is Seefeld. */
const QUALIFIER = /[ -](?:am|an|im|in|ob|bei|sul|sulla|al|allo|en|sur)[ -].*/;

export interface NameMatch<Item> {
  item: Item;
  /** Those of its names that hold the typed words. */
  names: string[];
  /** Whether the typed words are the whole of those names. */
  whole: boolean;
}

function holds(text: string, words: string[]): boolean {
  return words.every(
    (word) =>
      text.includes(` ${word}`) || otherForms(word).some((form) => text.includes(` ${form} `)),
  );
}

/** The words as one text, with each form of the first, such as St. and Sankt. */
function phrasesOf([first = '', ...rest]: string[]): string[] {
  return [first, ...otherForms(first)].map((form) => [form, ...rest].join(' '));
}

/** The first lines of a text that have the fragment, and hold the words. */
function linesWith(
  text: string,
  fragment: string,
  most = Infinity,
  words: string[] = [],
): string[] {
  const lines: string[] = [];

  for (let at = text.indexOf(fragment); at !== -1 && lines.length < most;) {
    const end = text.indexOf('\n', at);
    const line = text.slice(text.lastIndexOf('\n', at), end);

    if (holds(line, words)) lines.push(line);
    at = text.indexOf(fragment, end);
  }

  return lines;
}

/**
 * Finds things by any of their names. Thousands of names are folded at once, into one text with a
 * line an item, such as `7 | lago di garda | gardasee |`. Native string calls then do the work.
 */
export class NameIndex<Item> {
  private readonly text: string;
  private readonly byStart = new Map<string, string>();
  private words?: Vocabulary;

  /** Give the items in the order in which they should be offered. */
  constructor(
    private readonly items: readonly Item[],
    private readonly namesOf: (item: Item) => string[],
  ) {
    const lines = items.map((item, position) => `\n${position} | ${namesOf(item).join(' | ')} |`);

    this.text = foldedText(`${lines.join('')}\n`)
      .replace(/[^a-z0-9|\n ]+/g, ' ')
      .replace(/ {2,}/g, ' ');
  }

  /** Only a mistyped name needs it, so it is made on demand. */
  get vocabulary(): Vocabulary {
    this.words ??= new Vocabulary(new Set(this.text.match(/[a-z]+/g)));

    return this.words;
  }

  /** The items with a name in which each typed word starts a word. Exact names come first. */
  match(query: string): NameMatch<Item>[] {
    const typed = typedWords(query);
    const found = this.withAll(typed);
    if (found.length > 0 || typed.length !== 2) return found;

    // "Garda See" is Gardasee.
    return this.named([[typed.join('')]]);
  }

  /** The items that may be meant where none matches: two words as one, with a word too many or a typo. */
  guess(query: string): NameMatch<Item>[] {
    const words = tellingWords(typedWords(query));
    const [first = ''] = words;
    const regrouped = words.length === 1 ? halvesOf(first) : [mainWords(words)];

    const found = this.named(regrouped);

    return found.length > 0 ? found : this.named(this.respellings(words));
  }

  /** The items whose whole name stands in a phrase, as in "holidays at Lake Garda". */
  within(query: string): NameMatch<Item>[] {
    const words = tellingWords(typedWords(query)).slice(0, MOST_WORDS_OF_A_PHRASE);

    const runs = words.flatMap((_first, from) =>
      words.slice(from).map((_last, more) => words.slice(from, from + more + 1)),
    );

    return this.named(
      runs.filter((run) => mainWords(run).length > 0).sort((a, b) => b.length - a.length),
    );
  }

  /** The items whose whole name is one of these readings. */
  private named(readings: string[][]): NameMatch<Item>[] {
    return readings.flatMap((words) => this.withAll(words)).filter(({ whole }) => whole);
  }

  private respellings(words: string[]): string[][] {
    const [mistyped, another] = words.filter((word) => !holds(this.linesLike(word), [word]));
    if (mistyped === undefined || another !== undefined) return [];

    return [...new Set(this.vocabulary.nearlyStartingWith(mistyped, 1))]
      .slice(0, MOST_RESPELLINGS)
      .map((meant) => words.map((word) => (word === mistyped ? meant : word)));
  }

  private withAll(typed: string[]): NameMatch<Item>[] {
    if (typed.length === 0) return [];

    const words = tellingWords(typed);
    const longest = words.reduce((one, other) => (other.length > one.length ? other : one));
    const phrases = new Set([...phrasesOf(typed), ...phrasesOf(words)]);
    const lines = this.linesLike(longest);

    const exact = [...phrases].flatMap((phrase) => linesWith(lines, `| ${phrase} |`, MOST_HITS));
    const begun =
      longest.length < SHORTEST_START ? [] : linesWith(lines, ` ${longest}`, MOST_HITS, words);

    return [...new Set([...exact, ...begun])]
      .flatMap((line) => this.items[parseInt(line, 10)] ?? [])
      .map((item) => this.matchOf(item, words))
      .filter(({ names }) => names.length > 0);
  }

  private matchOf(item: Item, words: string[]): NameMatch<Item> {
    const phrases = phrasesOf(words);
    const names = this.namesOf(item).filter((name) => holds(` ${wordsOf(name).join(' ')} `, words));

    const isPhrase = (name: string): boolean =>
      phrases.includes(tellingWords(wordsOf(name)).join(' '));
    const whole = names.filter((name) => isPhrase(name) || isPhrase(name.replace(QUALIFIER, '')));

    return whole.length > 0 ? { item, names: whole, whole: true } : { item, names, whole: false };
  }

  /** The lines with a word that begins as this one does. Each further letter looks only at these. */
  private linesLike(word: string): string {
    const start = word.slice(0, 2);
    const lines = this.byStart.get(start) ?? `${linesWith(this.text, ` ${start}`).join('')}\n`;
    this.byStart.set(start, lines);

    return lines;
  }
}
