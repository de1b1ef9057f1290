import { closest } from 'fastest-levenshtein';

import { tellingWords, typedWords } from './typedWords';
import type { Vocabulary } from './vocabulary';

/** The query, folded, with each unknown word changed to the known one that is spelt most like it. */
export function respell(query: string, vocabularies: Vocabulary[]): string {
  const words = tellingWords(typedWords(query)).map((word) => {
    if (vocabularies.some((known) => known.startingWith(word).length > 0)) return word;

    const nearest = vocabularies.flatMap((known) => known.nearestTo(word) ?? []);

    return nearest.length > 0 ? closest(word, nearest) : word;
  });

  return words.join(' ');
}
