import { wordsOf } from '../../search';
import {
  ABROAD,
  COMMON_WORDS,
  EMPTY_WORDS,
  FERRATA_WORDS,
  FILLER_WORDS,
  JOINING_WORDS,
  PLACING_WORDS,
  PLAIN_WORDS,
  QUALIFIERS,
  WEAK_WORDS,
} from './lexicon';
import { Spellings } from './spellings';

/** How much a word says about which route is meant. */
export const WEIGHTS = { filler: 0, weak: 0.25, common: 0.6, strong: 1 };

export interface Term {
  word: string;
  /** The same for spellings that sound alike. */
  key: string;
  weight: number;
  /** Which part of its text it is in, between commas, dashes and the like. */
  clause: number;
  /** As `clause`, but that an "at" or a "to" ends none. */
  phrase: number;
  /** Written as a name is, with a capital, or in a text that has none. */
  isProper: boolean;
  /** A small word before it, which may be part of it, as in "Di Bona". */
  after?: string;
}

export interface Wording {
  terms: Term[];
  /** The clauses that say "ferrata" in some language. */
  ferrataClauses: number[];
  /** It has an "and" or a plus. */
  isJoined: boolean;
  isHyphenated: boolean;
  isAbroad: boolean;
}

/** What is written past this is not read. */
const LONGEST_TEXT = 240;

const WORD_OR_BREAK = /[\p{L}\p{M}\p{N}]+|[,;:()[\]+&/|!?→>\n]|\s[-–—]+\s/gu;

const INITIALS = /\b(?:[A-Z]\.){3,}/g;

/** Its number is not that of a route, as in "Gamma 2". */
const DAY_OF_A_TRIP = /\b(?:day|tag|giorno|tappa|etappe) \d\d?\b/gi;

/** A grade, a time, a height or a count. */
const FIGURE =
  /\b(?:k ?[1-6]|x ?\d|\d[\d.,:]* ?(?:x|h|hrs?|hours|ore|std|hm|m|km|mal|volte|times)|\d(?:st|nd|rd|th|a) (?:time|volta))(?![\p{L}\d])/giu;

/** German joins these to the name. */
const ENDING = /^(.{3,}?)(klet+ersteig|ferrata|steig|weg|gebirge|gruppe)$/;

/** Doubled and silent letters are what people most often get wrong, and then German endings. */
export function keyOf(word: string): string {
  if (/\d/.test(word)) return word;

  const sound = word
    .replace(/[jy]/g, 'i')
    .replace(/k/g, 'c')
    .replace(/ph/g, 'f')
    .replace(/(.)h/g, '$1')
    .replace(/(.)\1+/g, '$1');

  return sound.replace(/(spitz)e$/, '$1').replace(/^(.{4,})er$/, '$1');
}

export function weightOf(word: string): number {
  if (FILLER_WORDS.has(word)) return WEIGHTS.filler;
  if (WEAK_WORDS.has(word) || word.length < 3 || /^\d+$/.test(word)) return WEIGHTS.weak;

  return COMMON_WORDS.has(word) ? WEIGHTS.common : WEIGHTS.strong;
}

/** An initial says no more than an article. */
function isEmpty(word: string): boolean {
  return EMPTY_WORDS.has(word) || /^[a-z]$/.test(word);
}

const OFTEN_MISSPELT = new Spellings(['ferrata', 'klettersteig', 'attrezzato']);

function partsOf(word: string): string[] {
  const [meant] = OFTEN_MISSPELT.oneSlipFrom(word);
  if (meant) return [meant];

  const isWhole = FERRATA_WORDS.has(word) || COMMON_WORDS.has(word);

  return (
    (isWhole ? null : (ENDING.exec(word) ?? /^([a-z]{4,})(\d+)$/.exec(word)))?.slice(1) ?? [word]
  );
}

/** The words of a name, a place or a line of a list that can tell routes apart. */
export function wordingOf(given: string): Wording {
  const text = given
    .slice(0, LONGEST_TEXT)
    .replace(DAY_OF_A_TRIP, ',')
    .replace(FIGURE, ',')
    // Folded, it would be the French "du".
    .replace(/\bdue\b/gi, '2')
    .replace(/\bv\. ?f\b|\bvi[ae] (?=fer+at)/gi, 'VF ')
    .replace(INITIALS, (initials) => initials.replaceAll('.', ''));
  const wording: Wording = {
    terms: [],
    ferrataClauses: [],
    isJoined: false,
    isHyphenated: text.includes('-'),
    isAbroad: false,
  };
  const hasCapitals = given !== given.toLowerCase();
  let [clause, phrase] = [0, 0];
  let after: string | undefined;

  for (const token of text.match(WORD_OR_BREAK) ?? []) {
    const words = wordsOf(token).flatMap(partsOf);
    const isProper = !hasCapitals || token !== token.toLowerCase();

    if (words.length === 0) [clause, phrase] = [clause + 1, phrase + 1];
    if (token === '+' || token === '&' || JOINING_WORDS.has(words.join())) wording.isJoined = true;

    for (const written of words) {
      const word = PLAIN_WORDS.get(written) ?? written;

      if (ABROAD.has(word)) wording.isAbroad = true;

      if (FERRATA_WORDS.has(word)) wording.ferrataClauses.push(clause);
      else if (JOINING_WORDS.has(word) || PLACING_WORDS.has(word)) clause += 1;
      else if (!isEmpty(word)) {
        wording.terms.push({
          word,
          key: keyOf(word),
          weight: weightOf(word),
          clause,
          phrase,
          isProper,
          after,
        });
      }

      after = isEmpty(word) ? word : undefined;
    }
  }

  return wording;
}

export function keysOf(text: string): string[] {
  return wordingOf(text).terms.map(({ key }) => key);
}

export function saysFerrata({ ferrataClauses }: Wording): boolean {
  return ferrataClauses.length > 0;
}

/** More than "Cima", "Nord" or a number. */
export function isTelling({ weight }: Term): boolean {
  return weight > WEIGHTS.weak;
}

export function isStrong({ weight }: Term): boolean {
  return weight === WEIGHTS.strong;
}

export function qualifies({ word }: Term): boolean {
  return QUALIFIERS.has(word);
}

export function clausesOf(terms: Term[]): Term[][] {
  const clauses = new Set(terms.map(({ clause }) => clause));

  return [...clauses].map((at) => terms.filter(({ clause }) => clause === at));
}
