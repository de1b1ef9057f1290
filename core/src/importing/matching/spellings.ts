import { append } from '../../collections';

/** The slips that search forgives: a letter changed, added, left out or swapped with the next. */
function isOneSlip(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;

  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;

  const agreeFrom = (inA: number, inB: number): boolean => a.slice(at + inA) === b.slice(at + inB);
  const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];

  return agreeFrom(1, 1) || agreeFrom(1, 0) || agreeFrom(0, 1) || (isSwap && agreeFrom(2, 2));
}

/** Compares whole words, where search compares their beginnings. A first letter must be right. */
export class Spellings {
  private readonly byInitial = new Map<string, string[]>();

  constructor(words: Iterable<string>) {
    for (const word of words) append(this.byInitial, word.charAt(0), word);
  }

  oneSlipFrom(word: string): string[] {
    return this.sharingInitial(word).filter((known) => isOneSlip(word, known));
  }

  sharingInitial(word: string): string[] {
    return this.byInitial.get(word.charAt(0)) ?? [];
  }
}
