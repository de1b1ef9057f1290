import { wordsOf } from '@cengia/core/search';
import { cross, greatest, max, mean } from 'd3-array';
import { distance } from 'fastest-levenshtein';

/** Words that say what a thing is, and not which one. */
const COMMON_WORDS = new Set(
  wordsOf(`
    via vie ferrata ferrate ferratta ferata klettersteig steig weg sentiero attrezzato attrezzata
    itinerario percorso zavarovana plezalna pot variante cai sat
    rifugio bivacco hütte haus refuge cabane capanna koča dom monte mont cima punta piz
    funivia cabinovia seggiovia seilbahn bergbahn bahn bergstation lift téléphérique télécabine
    del della delle dello dei degli alla der die das den dem und des les sur
  `),
);

/** German writes them as one word with the name. */
const COMMON_ENDING = /(?<=...)(klettersteig|steig|weg|hutte|haus|seilbahn|bahn)$/;

/** The least likeness of two spellings of one name. */
export const SAME_NAME = 0.9;

const NUMERAL = /^(\d+|i|ii)$/;

function tellingWords(name: string): string[] {
  return wordsOf(name)
    .filter((word) => !COMMON_WORDS.has(word) && (word.length > 2 || NUMERAL.test(word)))
    .map((word) => word.replace(COMMON_ENDING, ''));
}

function areAlike(one: string, other: string): boolean {
  const letters = Math.min(one.length, other.length);
  const slips = Number(letters >= 6) + Number(letters >= 7);

  return one[0] === other[0] && distance(one, other) <= slips;
}

function likenessOfWords(one: string[], other: string[]): number {
  const [fewer, more] = one.length <= other.length ? [one, other] : [other, one];
  const isWithin = fewer.every((word) => more.some((each) => areAlike(word, each)));
  if (fewer.length === 0 || !isWithin) return 0;

  const slips = fewer.filter((word) => !more.includes(word)).length;

  return (fewer.length - slips / 100) / more.length;
}

/** The map often joins a place's names in two or three languages. */
export function partsOf(name: string): string[] {
  return name.split(/ [-–/] |;/).map((part) => part.trim());
}

function readingsOf(names: string[]): string[][] {
  return [...new Set(names.flatMap((name) => [name, ...partsOf(name)]))].map(tellingWords);
}

/**
 * About 1 for the same name, less where one adds words to the other, and 0 where each has a word
 * of its own: "Wilde Gams" is not "Weiße Gams".
 */
export function likeness(names: string[], others: string[]): number {
  return max(cross(readingsOf(names), readingsOf(others), likenessOfWords)) ?? 0;
}

/** Of the languages in a mapped name, the one that shares most words with what is written of a route. */
export function familiarName(name: string, written: string): string {
  const known = wordsOf(written);

  return (
    greatest(partsOf(name), (part) => mean(wordsOf(part), (word) => +known.includes(word))) ?? name
  );
}

/** False for no name, and for one such as "Via ferrata". */
export function hasOwnName(names: string[]): boolean {
  return names.some((name) => tellingWords(name).length > 0);
}

/** Letter for letter, but for spaces, accents and anything in brackets. */
export function isSameName(one: string, other: string): boolean {
  const letters = (name: string): string => wordsOf(name.replace(/\(.*\)/, '')).join('');

  return letters(one) === letters(other);
}
