import fc from 'fast-check';
import { expect, it } from 'vitest';

import { stepTowards } from './stepTowards';

it('replaces rows from the top, and leaves the old ones below meanwhile', () => {
  expect(stepTowards([...'wxyz'], [...'abcde'], 2).join('')).toBe('wxcd');
});

it('narrows to rows that are shown already in one step', () => {
  expect(stepTowards([...'bcde'], [...'abcde'], 2).join('')).toBe('bcde');
});

it('reaches any rows from any others, and never shows one twice', () => {
  const rows = fc.uniqueArray(fc.nat(12), { maxLength: 8 });

  fc.assert(
    fc.property(rows, rows, (wanted, before) => {
      let shown = before;

      for (let step = 0; step < 4; step++) {
        shown = stepTowards(wanted, shown, 2);
        expect(new Set(shown).size).toBe(shown.length);
      }

      expect(shown).toEqual(wanted);
    }),
  );
});
