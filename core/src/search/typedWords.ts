import { wordsOf } from './fold';

/** What is typed beyond this many characters is not read. */
export const MAX_QUERY_LENGTH = 100;

/** People put these around any name, whether or not the catalogue does. */
const GENERIC_WORDS = new Set(
  [
    'via ferrata ferata vf klettersteig ks steig weg sentiero attrezzato monte mount mt',
    'vie ferrate ferratas klettersteige near nearby around close to vicino presso nei pressi a',
    'ad dintorni zona bei nahe um umgebung von vom',
    'di del dell della delle dello dei degli al all alla alle allo ai sul sulla il lo la le',
    'de du des der die das dem den am an auf im in zum zur the of',
  ].flatMap((words) => words.split(' ')),
);

/** These can tell two routes apart, and so count for as long as a route has them. */
const SPARE_WORD =
  /^(?:.{1,3}|gross\w{0,2}|klein\w{0,2}|beim|nella|lake|lago|valley?|rifugio|percorso|routes?|trail|path)$/;

/** They say what is wished for, and not where. Filters and ideas do that. */
const WISH_WORD =
  /^(?:best|easy|hard|short|beginners?|kids|children|with|facil[ei]|difficil[ei]|belle|migliori|bambini|principianti|(?:leicht|einfach|schwer|schwierig|kurz|best|schonst)e[nrs]?|anfanger|kindern?)$/;

/** German joins such a word to the name before it. */
const GENERIC_ENDING = /^(.{4,}?)(?:klettersteig|ferrata)$/;

/** Each is written for the others. A mere beginning, such as "Gr." for "Großer", needs no entry. */
const SAME_WORDS = [
  ['st', 'sankt', 'saint', 'san', 'sant'],
  ['sta', 'santa'],
];

const SHORTEST_HALF = 3;

export function typedWords(query: string): string[] {
  return wordsOf(query.slice(0, MAX_QUERY_LENGTH));
}

/** The words that tell one route from another, or all of them if none does. */
export function tellingWords(typed: string[]): string[] {
  const telling = typed
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => word.replace(GENERIC_ENDING, '$1'));

  return telling.length > 0 ? telling : typed;
}

/** Without the small words, such as the parts of "V.F." or "P.ta", and those that only describe. */
export function mainWords(typed: string[]): string[] {
  return typed.filter((word) => !SPARE_WORD.test(word) && !WISH_WORD.test(word));
}

export function otherForms(word: string): string[] {
  return SAME_WORDS.find((forms) => forms.includes(word)) ?? [];
}

/** Each way to cut a word in two, the longest head first. */
export function halvesOf(word: string): [string, string][] {
  const halves: [string, string][] = [];

  for (let cut = word.length - SHORTEST_HALF; cut >= SHORTEST_HALF; cut--) {
    halves.push([word.slice(0, cut), word.slice(cut)]);
  }

  return halves;
}

/** Two words as one, also where they share a letter at the seam: "Sass Songher" is Sassongher. */
export function joinsOf(first: string, second: string): string[] {
  return first.endsWith(second.charAt(0))
    ? [first + second, first + second.slice(1)]
    : [first + second];
}
