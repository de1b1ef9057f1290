import { describe, expect, it } from 'vitest';

import { displayNameSchema } from '../members';
import { blankableText, nameText, text } from '.';

describe('typed text', () => {
  it('counts an emoji and a decomposed accent as one character each', () => {
    expect(text(1, 2).parse('  🧗u\u0300 ')).toBe('🧗ù');
    expect(text(1, 2).safeParse('🧗🧗🧗').error?.issues[0]?.code).toBe('too_big');
  });

  it('does not count spaces around the text', () => {
    expect(text(3, 10).safeParse('  ab   ').error?.issues[0]?.code).toBe('too_small');
  });

  it('stores a blank note as no note', () => {
    expect(blankableText(10).parse('   ')).toBeNull();
  });
});

describe('a name', () => {
  it('is kept on one line', () => {
    expect(nameText(1, 9).parse('Ada\r\n\n\tRossi')).toBe('Ada Rossi');
  });

  // After a restore, phones send their stored names through it again.
  it('can be anything that plain text of its length can', () => {
    expect(['a\n\nb', '\u3164'.repeat(3)].map((name) => nameText(3, 9).parse(name))).toEqual([
      'a b',
      '\u3164'.repeat(3),
    ]);
  });

  it('of a member can be seen, and keeps what joins an emoji', () => {
    expect(displayNameSchema.parse('\u200b \u3164')).toBe('Climber');
    expect(displayNameSchema.parse('🧗\u200d♀')).toBe('🧗\u200d♀');
    expect(displayNameSchema.safeParse(' ').success).toBe(false);
  });
});
