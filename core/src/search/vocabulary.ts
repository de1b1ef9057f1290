import uFuzzy from '@leeoniya/ufuzzy';
import { closest, distance } from 'fastest-levenshtein';

/** In a shorter word, one changed letter makes another word. */
const SHORTEST_WITH_TYPO = 4;

/** A word is still known with one slip in this many letters. */
const LETTERS_A_SLIP = 3;

/** From a word's start, with one letter changed, added, left out or swapped with the next. */
const oneTypo = new uFuzzy({
  intraMode: 1,
  interLft: 2,
  intraRules: () => ({
    intraSlice: [0, Infinity],
    intraSub: 1,
    intraIns: 1,
    intraDel: 1,
    intraTrn: 1,
  }),
});

/**
 * The catalogue's words, kept in one string. Phones interpret JavaScript, so a native `indexOf`
 * over all of them costs less than building and walking a tree.
 */
export class Vocabulary {
  private readonly text: string;

  constructor(words: Iterable<string>) {
    this.text = ` ${[...words].join(' ')} `;
  }

  startingWith(typed: string): string[] {
    return this.containing(` ${typed}`);
  }

  /** With one typo, and at most so many letters longer. */
  nearlyStartingWith(typed: string, longerBy = Infinity): string[] {
    if (typed.length < SHORTEST_WITH_TYPO) return this.startingWith(typed);

    // One typo leaves whole either what is before the middle letter or what is after it.
    const middle = Math.floor((typed.length - 1) / 2);
    const candidates = [
      ...this.startingWith(typed.slice(0, middle)),
      ...this.containing(typed.slice(middle + 1)),
    ].filter((word) => word.length <= typed.length + longerBy);

    return (oneTypo.filter(candidates, typed) ?? []).flatMap((at) => candidates[at] ?? []);
  }

  /** The word that is spelt most like this one, from the same first letter. */
  nearestTo(typed: string): string | null {
    const slips = Math.floor(typed.length / LETTERS_A_SLIP);
    const alike = this.startingWith(typed.charAt(0)).filter(
      (word) => Math.abs(word.length - typed.length) <= slips && distance(typed, word) <= slips,
    );

    return alike.length > 0 ? closest(typed, alike) : null;
  }

  private containing(fragment: string): string[] {
    const { text } = this;
    const words: string[] = [];

    for (let at = text.indexOf(fragment); at !== -1;) {
      const end = text.indexOf(' ', at + 1);

      words.push(text.slice(text.lastIndexOf(' ', at) + 1, end));
      at = text.indexOf(fragment, end);
    }

    return words;
  }
}
