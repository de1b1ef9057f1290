import { describe, expect, it } from 'vitest';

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

  it('needs something that can be seen, and keeps what joins an emoji', () => {
    expect(nameText(1, 9).safeParse('\u200b \u3164').error?.issues[0]?.code).toBe('too_small');
    expect(nameText(1, 9).parse('🧗\u200d♀')).toBe('🧗\u200d♀');
  });
});
