import { wordsOf } from '../search';

/** The words of some lines, folded as search folds them. */
export function wordSet(...lines: string[]): Set<string> {
  return new Set(lines.flatMap(wordsOf));
}
