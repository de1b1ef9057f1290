// Dates as people write them in English, Italian and German. Date libraries read whole days, and
// fill in what is missing. Here a missing day or year must stay missing.

/** What a text says of a date. Any part can be missing. */
export interface WrittenDate {
  year?: number;
  month?: number;
  day?: number;
  /** Day and month are digits, read with the day first. An American means the reverse. */
  inDigits?: boolean;
}

const MONTHS = [
  'jan|january|gen|genn|gennaio|januar|jän|jänner|jaenner',
  'feb|febr|february|febb|febbraio|februar|feber',
  'mar|march|marzo|mär|märz|maerz|mrz',
  'apr|april|aprile',
  'may|mag|magg|maggio|mai',
  'jun|june|giu|giugno|juni',
  'jul|july|lug|luglio|juli',
  'aug|august|ago|agosto',
  'sep|sept|september|set|sett|settembre',
  'oct|october|ott|ottobre|okt|oktober',
  'nov|november|novembre',
  'dec|december|dic|dicembre|dez|dezember',
];

const MONTH_NUMBERS = new Map(
  MONTHS.flatMap((names, at) => names.split('|').map((name) => [name, at + 1])),
);

const LETTER = 'a-zà-ÿ';
const NAME = `(?:${MONTHS.join('|')})(?![${LETTER}])`;
const IN_ENGLISH =
  'jan|january|feb|february|mar|march|apr|april|may|june?|july?|aug|august|sept?|september|oct|october|nov|november|dec|december';
const BLANK = '\\?{1,2}|xx|__';
const ORDINAL = '(?:st|nd|rd|th|°|º)?';
// With spaces around its dash, "Gamma 1 - 5 May" is no range.
const UNTIL = '(?:\\.?[-–/+&]|\\. [-–] |\\.? (?:al|to|bis) )';

/** The pieces of a form. Small letters stand for a part that must be known. */
const PIECES: Record<string, string> = {
  D: `(\\d\\d?|${BLANK})${ORDINAL}`,
  d: `(\\d\\d?)${ORDINAL}`,
  M: `(\\d\\d?|${NAME}|${BLANK})`,
  m: '(\\d\\d?)',
  N: `(${NAME})\\.?`,
  // Only English puts a day after its month, so "ago 16" is of 2016.
  n: `(?!(?:${IN_ENGLISH})\\b)(${NAME})\\.?`,
  Y: '(19[4-9]\\d|20\\d\\d)',
  y: "['’]?(\\d\\d)",
  '%': "(?:(?=['’])|(?:summer|estate|sommer|herbst|autunno) )",
  '@': '(?:early|mid|late|end of|inizio|metà|fine|anfang|mitte|ende)[ -]',
  '/': '(?:[-/]|\\. ?)',
  ':': '(?:/|\\. ?)',
  _: '(?: of |,? |[-/]|\\. ?)?',
  "'": "(?:[-/]| ?(?=['’]))",
  // Either of two months.
  '&': `${NAME}(?: ?[-–/] ?| (?:o|or|oder) )${NAME}`,
  // Either of two days.
  '|': '\\d\\d?\\.? (?:o|or|oder) \\d\\d?',
  // The end of a range, which is passed over: a climb takes the first day.
  '~': `(?:${UNTIL}\\d\\d?${ORDINAL})`,
  '>': '\\.? ?[-–] ?\\d\\d?[./]\\d\\d?',
  '<': ` ?[-–] ?${NAME}\\.? \\d\\d?`,
  '=': `(?: ?[-–] ?\\d\\d?\\.? ?${NAME}\\.?)`,
};

const PARTS: Record<string, 'year' | 'month' | 'day'> = {
  d: 'day',
  m: 'month',
  n: 'month',
  y: 'year',
};

/** A height, a length or a time is no date. */
const UNIT = ` ?(?:m|mt|hm|km|h|hrs?|hours|ore|std|stunden|min|stars?|stelle|sterne)(?![${LETTER}.])|:\\d`;

interface Form {
  pattern: RegExp;
  parts: ('year' | 'month' | 'day')[];
  marks: WrittenDate;
}

function form(shape: string, marks: WrittenDate = {}): Form {
  const body = [...shape].map((piece) => PIECES[piece] ?? piece).join('');

  return {
    pattern: new RegExp(`(^|[^\\d${LETTER}])${body}(?!\\d|${UNIT})`, 'i'),
    parts: [...shape.toLowerCase()].flatMap((piece) => PARTS[piece] ?? []),
    marks,
  };
}

const IN_DIGITS = { inDigits: true };

/** The fullest first. */
const FORMS = [
  form('Y/M/D'),
  form('d/m>/Y', IN_DIGITS),
  form('d~/m/Y', IN_DIGITS),
  form('D/M/Y', IN_DIGITS),
  form('d m Y', IN_DIGITS),
  form('d/m>/y', IN_DIGITS),
  form('d~/m/y', IN_DIGITS),
  form('D-M-y', IN_DIGITS),
  form('D:M:y', IN_DIGITS),
  form('|_N_Y'),
  form('N_d<_Y'),
  form('N_d~?_Y'),
  form('D~?_N=?_Y'),
  form('Y_N_d'),
  form('d~?_N_y'),
  form('&_Y'),
  form('N_Y'),
  form('d~?_N'),
  form("N'y"),
  form('n y'),
  form('N_d~?'),
  form('N y'),
  form('Y_N'),
  form('Y/m'),
  form('M/Y'),
  form('d~:m[.]?', IN_DIGITS),
  form('d/m[.]?', IN_DIGITS),
  form('Y'),
  form('%y'),
  form('@N'),
];

const ANY_DATE = new RegExp(`\\d|${NAME}`, 'i');
const LONE_MONTH = new RegExp(
  `(^|[,;(:•*\\]–-] ?|\\b(?:in|im) )(${NAME})\\.?(?= ?(?:$|[,;):–-]))`,
  'i',
);
/** Written out, a month is no other word, wherever it stands. */
const WHOLE_MONTH = new RegExp(`(^| )(?=[${LETTER}]{5})(${NAME})`, 'i');

/** "Before 2010", "1990s", "2018/19" and "2015 or 2016" name no year for certain. */
const VAGUE_BEFORE = /\b(?:before|after|pre|prima del|dopo il|ante|vor|nach|anni)$/i;
const OR_ANOTHER_YEAR = /^\??,? \(?(?:o|or|oder) (?:[a-zä]+ )?(?:19|20|['’])?\d\d(?![\d./])/i;
const VAGUE_AFTER = /^(?:s|er| ?[-–/] ?(?:19|20)\d\d|[-–/]\d\d)(?![\d./a-z])/i;

/** The years of two digits from this one on are of the last century. */
const CENTURY_TURN = 50;

function fullYear(year: number): number {
  if (year >= 100) return year;

  return year + (year < CENTURY_TURN ? 2000 : 1900);
}

export function monthOf(text: string): number | undefined {
  return MONTH_NUMBERS.get(text.toLowerCase().replace(/\.$/, '')) ?? (Number(text) || undefined);
}

function dateOf({ parts, marks }: Form, values: string[], written: string): WrittenDate | null {
  const date: WrittenDate = { ...marks };

  parts.forEach((part, at) => {
    const value = values[at] ?? '';

    if (part === 'year') date.year = fullYear(Number(value));
    else date[part] = monthOf(value);
  });

  const { day = 0, month = 0 } = date;
  const isTurnable = date.inDigits && day > 0 && month > 0 && /^[\d/ –-]+$/.test(written);
  const fits = isTurnable ? Math.min(day, month) <= 12 && month <= 31 : month <= 12;

  return fits && day <= 31 ? { ...date, inDigits: isTurnable } : null;
}

export interface DateInText {
  date: WrittenDate;
  /** The text without the date, and with a comma in its place. */
  rest: string;
}

/** The first date of the fullest form in a text. */
export function findDate(text: string): DateInText | null {
  if (!ANY_DATE.test(text)) return null;

  const found = (
    date: WrittenDate,
    { 0: whole, 1: before, index }: RegExpExecArray,
  ): DateInText => ({
    date,
    rest: `${text.slice(0, index)}${before} , ${text.slice(index + whole.length)}`,
  });

  for (const shape of FORMS) {
    const match = shape.pattern.exec(text);
    const date = match && dateOf(shape, match.slice(2), match[0].slice(match[1]?.length));
    if (!match || !date) continue;

    const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    const isUnsure =
      OR_ANOTHER_YEAR.test(after) ||
      (!date.day && VAGUE_BEFORE.test(before.trimEnd())) ||
      (!date.month && VAGUE_AFTER.test(after));

    return found(isUnsure ? {} : date, match);
  }

  const month = LONE_MONTH.exec(text) ?? WHOLE_MONTH.exec(text);

  return month && found({ month: monthOf(month[2] ?? '') }, month);
}

/** For telling a column of dates. A weekday or a time may stand beside it. */
export function isOnlyDate(cell = ''): boolean {
  const { date, rest = '' } = findDate(cell) ?? {};

  return date !== undefined && !/[a-z]{4}/i.test(rest.replace(WEEKDAY_OR_SEASON, ''));
}

export const WEEKDAY_OR_SEASON =
  /\b(?:[a-z]{3,6}day|(?:lune|marte|mercole|giove|vener)d[iì]|sabato|domenica|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|spring|summer|autumn|winter|primavera|estate|autunno|frühling|frühjahr|sommer|herbst)(?![a-z])/gi;
