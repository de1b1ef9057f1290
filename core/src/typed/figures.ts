// Figures as people type and paste them. Each reader gives undefined where it would have to guess.
import { dayOfYear } from '../routes';
import { decimal, plainly, tidy } from './text';

const LENGTH = /^([\d.,' ]*\d) ?(km|hm|mt?|met(?:res?|ers?|ri))?\.?$/;
const IN_THOUSANDS = /^[1-9]\d?[.,' ]\d{3}$/;
const PLAIN_NUMBER = /^\d+([.,]\d+)?$/;

/** Whole metres from `2800`, `2.800`, `2 800 m`, `450,5` or `1,2 km`. */
export function readMetres(text: string): number | undefined {
  const [, digits = '', unit] = LENGTH.exec(tidy(text)) ?? [];

  if (unit !== 'km' && IN_THOUSANDS.test(digits)) return Number(digits.replace(/\D/g, ''));
  if (!PLAIN_NUMBER.test(digits)) return undefined;

  const value = decimal(digits);
  const mayBeKilometres = !unit && !Number.isInteger(value) && value < 100;
  if (mayBeKilometres) return undefined;

  return Math.round(unit === 'km' ? value * 1000 : value);
}

const HOURS = '(?:h|hrs?|hours?|or[ae]|std|stunden?)\\.?';
const MINUTES = "(?:'|m|mins?|minut(?:es?|[io]|en))\\.?";

const HOURS_AND_MINUTES = new RegExp(`^(\\d+) ?${HOURS}(?: ?([0-5]?\\d) ?(?:${MINUTES})?)?$`);
const CLOCK_TIME = new RegExp(`^(\\d+):([0-5]\\d) ?(?:${HOURS})?$`);
// Other pairs of decimals are refused: on Italian signposts, 2.30 is two and a half hours.
const DECIMAL_HOURS = new RegExp(`^(\\d+[.,](?:\\d|75)) ?${HOURS}$`);
const ONLY_MINUTES = new RegExp(`^(\\d+) ?(${MINUTES})?$`);

/** Ways of saying a time, each with the plain way that it stands for. */
const SAYINGS: [RegExp, string][] = [
  [/^(?:ca\.?|circa|about|etwa|[~≈]) ?| circa$/g, ''],
  [/^(?:mezz'ora|half an hour|(?:eine )?halbe stunde)$/, '30 min'],
  [/^(?:eineinhalb|anderthalb) /, '1½ '],
  [/^(?=[½¼¾]|[13]\/[24] )/, '0 '],
  [/^(?:un'|una |an |one |eine )/, '1 '],
  [/^(?:ore|h) ?(\S+)$/, '$1 h'],
  [/ (?:e mezz[ao]|and a half)$/, ' 30'],
  [/ and a half /, '½ '],
  [/ e un quarto$/, ' 15'],
  [/ e tre quarti$/, ' 45'],
  [/,? (?:e|and|und) |, /, ' '],
  [/(\d)(?: ?½| 1\/2)/, '$1:30'],
  [/(\d)(?: ?¼| 1\/4)/, '$1:15'],
  [/(\d)(?: ?¾| 3\/4)/, '$1:45'],
];

/** A smaller number with no unit could be hours. */
const SURELY_MINUTES = 15;

/** Minutes from `2h 15`, `2:15`, `2,5 ore`, `2 ore e 30`, `135 min` or `135`. */
export function readMinutes(text: string): number | undefined {
  const typed = plainly(tidy(text), SAYINGS);

  const [, hours, minutes] =
    HOURS_AND_MINUTES.exec(typed) ?? CLOCK_TIME.exec(typed) ?? DECIMAL_HOURS.exec(typed) ?? [];
  if (hours) return Math.round(decimal(hours) * 60 + decimal(minutes));

  const [, count, unit] = ONLY_MINUTES.exec(typed) ?? [];
  const isClear = unit !== undefined || count === '0' || Number(count) >= SURELY_MINUTES;

  return isClear ? Number(count) : undefined;
}

/** How each month's name begins in English, Italian and German. */
const MONTHS = [
  ['jan', 'gen', 'jän'],
  ['feb'],
  ['mar', 'mär'],
  ['apr'],
  ['may', 'mag', 'mai'],
  ['jun', 'giu'],
  ['jul', 'lug'],
  ['aug', 'ago'],
  ['sep', 'set'],
  ['oct', 'ott', 'okt'],
  ['nov'],
  ['dec', 'dic', 'dez'],
];

const DAY_FIRST = /^(\d\d?)(?:st|nd|rd|th|°)?[ ./-]+(\d\d?|[a-zä]{3,})\.?$/;
const NAME_FIRST = /^([a-zä]{3,})\.? (\d\S*)$/;

/** `MM-DD` from `1/11`, `1.11.`, `1 November`, `Nov 1` or `15 maggio`. In digits the day is first. */
export function readDayOfYear(text: string): string | undefined {
  const [, day = '', month = ''] = DAY_FIRST.exec(tidy(text).replace(NAME_FIRST, '$2 $1')) ?? [];
  const named = MONTHS.findIndex((names) => names.includes(month.slice(0, 3))) + 1;

  return dayOfYear.safeParse(`${String(named || month).padStart(2, '0')}-${day.padStart(2, '0')}`)
    .data;
}
