import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { firstDisplayName } from '../members';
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
    expect(blankableText(10).parse('\u200b\u0000')).toBeNull();
  });

  it.each(['\u0000', '\u202e', '\u115f', '\u3164', '\u2800', '\ufe0f', '\u200b\u200d'.repeat(9)])(
    'is too short if it is only %j, which cannot be seen',
    (unseen) => {
      for (const schema of [text(1, 40), nameText(1, 40)]) {
        expect(schema.safeParse(unseen).error?.issues[0]?.code).toBe('too_small');
      }
    },
  );

  it.each([
    ['codes that steer a terminal', 'a\u0000b\u001b\u009bc', 'abc'],
    ['marks that turn it around', 'Ada\u202egpj.exe\u2067', 'Adagpj.exe'],
    ['marks of no width among Latin letters', '\ufeffKlet\u00adter\u200bsteig', 'Klettersteig'],
    ['all but one joiner in a row', `🧗${'\u200d'.repeat(30)}♀`, '🧗\u200d♀'],
    ['half an emoji', 'Top \ud83e', 'Top'],
    ['a pile of accents', `x${'\u0301'.repeat(99)}`, `x${'\u0301'.repeat(8)}`],
    ['all but one empty line in a row', `Steep${' \r\n'.repeat(900)}dry`, 'Steep\n\ndry'],
    ['line breaks after the 50th line', 'a\n'.repeat(52), `${'a\n'.repeat(49)}a a a`],
  ])('loses %s', (_what, typed, stored) => {
    expect(text(1, 1000).parse(typed)).toBe(stored);
  });

  it.each([
    ['joined emoji', '🧗🏽\u200d♀\ufe0f 👨\u200d👩\u200d👧 🏳\ufe0f\u200d🌈 ❤\ufe0f 1\ufe0f\u20e3'],
    ['flags', '🇮🇹 🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}'],
    ['Persian and Hebrew', 'می\u200cخواهم שָׁלוֹם\u200f'],
    ['Sinhala, Hindi and Malayalam', 'ශ්\u200dරී क्\u200cष അവന്\u200d'],
    ['Thai, Tibetan and Mongolian', 'ปีน\u200bเขา ཧྐྵྨླྺྼྻྂ ᠬᠠᠷ\u180eᠠ ᠭ\u180b'],
    ['Japanese and Vietnamese', '葛\u{e0100}城\u3000山 Việt'],
    ['paragraphs and lists', 'Take:\n  - gloves\n\n10\u00a0km, K3–K4'],
  ])('keeps %s', (_what, typed) => {
    expect(text(1, 100).parse(typed)).toBe(typed.normalize('NFC'));
  });

  it('is tidied by the server just as the form tidied it', () => {
    const awkward = Array.from('ae \n\r\t\u0000\u0301\u200b\u200d\u202e\u3164\ufe0f🧗ی');
    const typed = fc.string({ unit: fc.constantFrom(...awkward), maxLength: 400, size: 'max' });
    const schema = text(0, 400);

    fc.assert(
      fc.property(typed, (value) => {
        expect(schema.parse(schema.parse(value))).toBe(schema.parse(value));
      }),
      { seed: 1 },
    );
  });
});

describe('a name', () => {
  it('is kept on one line', () => {
    expect(nameText(1, 9).parse('Ada\r\n\n\tRossi')).toBe('Ada Rossi');
  });

  it('of a new member fits, and can be seen', () => {
    expect(firstDisplayName(`${'a'.repeat(39)} b`)).toBe('a'.repeat(39));
    expect(firstDisplayName('\u200b \u3164')).toBe('Climber');
  });
});
