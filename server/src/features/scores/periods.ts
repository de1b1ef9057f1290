import { shiftDay } from '@cengia/core/days';
import type { Period } from '@cengia/core/rankings';
import { tz } from '@date-fns/tz';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { LruMap } from 'toad-cache';

const ROME = 'Europe/Rome';

const CALENDAR = {
  week: { keyFormat: "RRRR-'W'II", start: startOfISOWeek, end: endOfISOWeek },
  month: { keyFormat: 'yyyy-MM', start: startOfMonth, end: endOfMonth },
};

/** Whole days in Rome, and the instants at which the first begins and the last is over. */
export type Span = Record<'firstDay' | 'lastDay' | 'startsAt' | 'endsAt', string>;

export const ALL_TIME: Span = { firstDay: '', lastDay: '9999', startsAt: '', endsAt: '9999' };

// Sweden writes a day as YYYY-MM-DD.
const dayInRome = new Intl.DateTimeFormat('sv-SE', { timeZone: ROME });

/** Calendar work is slow, and nearly every request asks about the same few days. */
const knownPeriods = new LruMap<Period & Span>(1000);

/** The calendar day in Rome, whose clock the rankings and daily limits follow. */
export function romeDay(moment: Date | string): string {
  const instant = typeof moment === 'string' ? moment : moment.toISOString();

  // Rome is at most two hours ahead, and a page asks this of each of its rows.
  return instant.slice(11, 13) < '22' ? instant.slice(0, 10) : dayInRome.format(new Date(instant));
}

function midnightBefore(day: string): string {
  return new Date(parseISO(day, { in: tz(ROME) }).getTime()).toISOString();
}

export function spanOf(firstDay: string, lastDay: string): Span {
  const [startsAt, endsAt] = [midnightBefore(firstDay), midnightBefore(shiftDay(lastDay, 1))];

  return { firstDay, lastDay, startsAt, endsAt };
}

/** How long a daily limit that is reached at this instant will last. */
export function secondsLeftInRomeDay(instant: string): number {
  const day = romeDay(instant);

  return Math.ceil((Date.parse(spanOf(day, day).endsAt) - Date.parse(instant)) / 1000);
}

function findPeriod(period: Period['period'], day: string): Period & Span {
  const { keyFormat, start, end } = CALENDAR[period];
  const date = parseISO(day);
  const firstDay = formatISO(start(date), { representation: 'date' });
  const lastDay = formatISO(end(date), { representation: 'date' });

  return { period, periodKey: format(date, keyFormat), ...spanOf(firstDay, lastDay) };
}

/** The ISO week or the month that holds a day. */
export function periodOf(period: Period['period'], day: string): Readonly<Period & Span> {
  const found = knownPeriods.get(period + day) ?? findPeriod(period, day);
  knownPeriods.set(period + day, found);

  return found;
}
