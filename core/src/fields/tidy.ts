const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

/** A tab, and the empty Braille cell, which is not counted among the spaces. */
const BLANK = /[\t\u2800]/g;

const NO_CHARACTER = /[\p{Cc}\p{Cs}\p{Noncharacter_Code_Point}\ufff9-\ufffc]/gu;

/** A run of marks with no ink, and the character that they follow. */
const UNSEEN = /([^\s\p{Default_Ignorable_Code_Point}]?)\p{Default_Ignorable_Code_Point}+/gu;

/** The unseen marks that have a job, with the character on which they do it. */
const SHAPED = [
  // The flags of Scotland, Wales and England.
  /^\u{1f3f4}[\u{e0061}-\u{e007a}]{5}\u{e007f}/u,
  // Joiners, word breaks and direction marks, as in emoji, Persian, Sinhala, Thai or Hebrew.
  /^[^\u0300-\u036f\p{ASCII}\p{Script=Latin}]\p{Variation_Selector}?[\u200b-\u200f\u061c\u180e]/u,
  // The form of a glyph, as in a red heart or a keycap.
  /^.\p{Variation_Selector}/u,
];

/** No script stacks over eight. More are drawn across other lines, and take seconds to compose. */
const PILED_ACCENTS = /(\p{Mark}{8})\p{Mark}+/gu;

const LINES_MAX = 50;

function withoutIdleMarks(run: string, character: string): string {
  return character && (SHAPED.map((shape) => shape.exec(run)?.[0]).find(Boolean) ?? character);
}

function tidyLine(line: string): string {
  return line
    .replace(BLANK, ' ')
    .replace(NO_CHARACTER, '')
    .replace(UNSEEN, withoutIdleMarks)
    .replace(PILED_ACCENTS, '$1')
    .normalize('NFC')
    .trimEnd();
}

/** The one rule for typed text: what can be seen stays, with no more than one empty line between. */
export function tidyText(typed: string): string {
  const lines = typed
    .split(LINE_BREAK)
    .map(tidyLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .split('\n');
  const runOn = lines.splice(LINES_MAX - 1).filter(Boolean);

  return [...lines, runOn.join(' ')].join('\n').trimEnd();
}

/** The same on one line, with single spaces. */
export function tidyName(typed: string): string {
  return tidyText(typed).replace(/\s+/g, ' ');
}
