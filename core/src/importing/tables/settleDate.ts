import type { KnownDate } from '../found';
import { dayOfSerial } from './table';
import { findDate, type WrittenDate } from './writtenDate';

export type DayOrder = 'dayFirst' | 'monthFirst';

const SERIAL = /^[2-6]\d{4}(?:[.,]\d+)?$/;
const UNBROKEN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const SPACED_RANGE = /^(\D*\d\d?\.?) ?(?:[-–+&]|e|and|und) ?(?=\d)/;
const BETWEEN_DATES = /[,;+&\n]| (?:e|and|und|\/) /;

const LONGEST_CELL = 200;

/** The dates in a cell of a date column. Several, each with its year, are repeats. */
export function datesInCell(given: string, from1904?: boolean): WrittenDate[] {
  const cell = SERIAL.test(given)
    ? dayOfSerial(parseInt(given, 10), from1904)
    : given.slice(0, LONGEST_CELL).replace(UNBROKEN, '$1-$2-$3').replace(SPACED_RANGE, '$1-');

  const parts = cell.split(BETWEEN_DATES);
  const repeats = parts.length > 1 ? parts.map((part) => findDate(part.trim())?.date ?? {}) : [];
  if (repeats.length > 0 && repeats.every(({ year }) => year)) return repeats;

  const date = findDate(cell)?.date;

  return date ? [date] : [];
}

/** The order that a date proves, by a day past the twelfth. */
export function provenOrder({ inDigits, day = 0, month = 0 }: WrittenDate): DayOrder | null {
  if (!inDigits || Math.max(day, month) <= 12) return null;

  return day > 12 ? 'dayFirst' : 'monthFirst';
}

export function readsEitherWay(date: WrittenDate): boolean {
  return Boolean(date.inDigits) && date.day !== date.month && !provenOrder(date);
}

function twoDigits(part: number): string {
  return String(part).padStart(2, '0');
}

/** As much of the date as is certain. With no order, one that reads either way keeps its year. */
export function settleDate(written: WrittenDate, given?: DayOrder): KnownDate {
  const order = provenOrder(written) ?? given;
  const { year, inDigits } = written;
  const [day, month] =
    inDigits && order === 'monthFirst'
      ? [written.month, written.day]
      : [written.day, written.month];

  if (!year) return '';
  if (!month || (readsEitherWay(written) && !order)) return String(year);

  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const parts = day && day <= daysInMonth ? [month, day] : [month];

  return [year, ...parts.map(twoDigits)].join('-');
}
