import fc from 'fast-check';
import { expect, it } from 'vitest';

import { stepTowards } from './stepTowards';

/** Each letter is a row, made anew as after a sync. */
function step(wanted: string, shown: string): string {
  const rowsOf = (letters: string): { id: string }[] => [...letters].map((id) => ({ id }));

  return stepTowards(rowsOf(wanted), rowsOf(shown), 2)
    .map(({ id }) => id)
    .join('');
}

it('replaces rows from the top, and leaves the old ones below meanwhile', () => {
  expect(step('wxyz', 'abcde')).toBe('wxcd');
});

it('narrows to rows that are shown already in one step', () => {
  expect(step('bcde', 'abcde')).toBe('bcde');
});

it('reaches any rows from any others, and never shows one twice', () => {
  const rows = fc
    .shuffledSubarray([...'abcdefghijklm'], { maxLength: 8 })
    .map((letters) => letters.join(''));

  fc.assert(
    fc.property(rows, rows, (wanted, before) => {
      let shown = before;

      for (let count = 0; count < 4; count++) {
        shown = step(wanted, shown);
        expect(new Set(shown).size).toBe(shown.length);
      }

      expect(shown).toBe(wanted);
    }),
  );
});
