import { type DateInText, findDate, WEEKDAY_OR_SEASON, type WrittenDate } from './writtenDate';

/** A line of a list, or a cell that holds more than a name, taken apart. */
export interface Line {
  /** Without its bullet, date and partners. */
  text: string;
  date?: WrittenDate;
  /** It has a second date, which may be that of a second route. */
  hasOtherDay: boolean;
  partners: string;
  /** What stands last, after a dash or a comma, and is written small. */
  remark: string;
  isItem: boolean;
  /** It has an empty box, or a cross in place of a tick. */
  isUnticked: boolean;
  isTicked: boolean;
}

const LONGEST_LINE = 600;

export const BETWEEN_CLAUSES = /[,(]| [-–] /;

const BULLET =
  /^(?![-–—*]{2})(?:[-–—*•·▪◦>✓✔✅☑☐⬜◻□❌✗✘✖]\ufe0f?|\[[ x]?\]|#?\d{1,3}[.)](?= +\D))\s*/i;
const UNTICKED = /^(?:[-*] )?(?:\[ ?\]|[☐⬜◻□❌✗✘✖]|~~)/;
const TICKED = /\[x\]|[✓✔✅☑]/i;
const PARTNERS =
  /(?:^|[\s(])(?:[Ww]ith |WITH |[Ww]\/ ?|con |CON |insieme a |mit |MIT )((?:(?! [-–—] | , |, [a-z])[^;:()])+)/;
const SHORT_WEEKDAY =
  /\b(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|gio|ven|sab|dom|mo|di|mi|do|fr|sa|so)\.?,? +(?= , )/i;
const YEAR_IN_A_REMARK = /(?:^|[ (])[a-zà-ÿ]+ (?:19|20)\d\d/;
const REMARK = /(?:, | [-–—] |; )([a-zà-ÿ].*)$/;

function withoutBullet(text: string): string {
  return text.replace(BULLET, '').replace(BULLET, '');
}

/** What is left around a date or partners that were taken out. */
function tidied(text: string): string {
  return text
    .replace(/\(\s*,?\s*\)/g, ' ')
    .replace(/(?:\s*,|\s+[-–—](?=\s)){2,}/g, ',')
    .replace(/^[\s,:.–—-]+|[\s,:–—-]+$/g, '')
    .replace(/\s+,/g, ',');
}

/** The year may stand apart, as in "2019: Tridentina, 14 July", but not in "14 July, as in 2015". */
function findWholeDate(text: string): DateInText | null {
  const first = findDate(text);
  const second =
    first && !first.date.year && !YEAR_IN_A_REMARK.test(first.rest) ? findDate(first.rest) : null;

  return first && second?.date.year && !second.date.month
    ? { date: { ...first.date, year: second.date.year }, rest: second.rest }
    : first;
}

export function readLine(given: string, holdsDate: boolean): Line {
  const whole = given.slice(0, LONGEST_LINE).replace(/\s+/g, ' ');

  // "12. Juli" begins like the twelfth item, so the date is looked for first.
  const { date, rest = whole } = (holdsDate && findWholeDate(whole)) || {};
  const other = date ? findDate(rest) : null;
  const hasOtherDay = Boolean(other?.date.day);
  const dateless = other && hasOtherDay ? other.rest : rest;
  const undated = date ? dateless.replace(SHORT_WEEKDAY, '').replace(WEEKDAY_OR_SEASON, '') : rest;

  const [clause = '', partners = ''] = PARTNERS.exec(undated) ?? [];
  const text = tidied(withoutBullet(partners ? undated.replace(clause, ' , ') : undated));
  // "With rain" names nobody.
  const arePeople = partners !== partners.toLowerCase();

  return {
    text,
    date,
    hasOtherDay,
    partners: arePeople ? partners : '',
    remark: [REMARK.exec(text)?.[1], !arePeople && tidied(clause)].filter(Boolean).join(', '),
    isItem: BULLET.test(undated),
    isUnticked: UNTICKED.test(whole),
    isTicked: TICKED.test(whole),
  };
}
