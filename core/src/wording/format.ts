import type { ClimbDate } from '../checkins';
import { dayOf } from '../days';
import type { Spot } from '../distance';
import type { TimeOnRoute } from '../routes';

const NO_BREAK = '\u00A0';

const DAY_STYLES = {
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  spelledOut: { weekday: 'long', day: 'numeric', month: 'long' },
  weekday: { weekday: 'short' },
  dayAndMonth: { day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
  monthLong: { month: 'long' },
  monthShort: { month: 'short' },
  monthInitial: { month: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

/** Numbers and dates as one locale writes them. Formatters are slow to make, so they are kept. */
export class Format {
  private readonly numbers = new Map<number, Intl.NumberFormat>();
  private readonly days = new Map<DayStyle, Intl.DateTimeFormat>();

  constructor(readonly locale: string) {}

  number(value: number, decimals = 0): string {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const formatter = this.numbers.get(decimals) ?? new Intl.NumberFormat(this.locale, digits);
    this.numbers.set(decimals, formatter);

    return formatter.format(value);
  }

  metres(value: number): string {
    return `${this.number(value)}${NO_BREAK}m`;
  }

  distance(metres: number): string {
    if (metres < 1000) return this.metres(Math.round(metres / 10) * 10);

    return `${this.number(metres / 1000, metres < 10_000 ? 1 : 0)}${NO_BREAK}km`;
  }

  bytes(count: number): string {
    if (count < 1_000_000) return `${this.number(Math.ceil(count / 1000))}${NO_BREAK}kB`;

    return `${this.number(count / 1_000_000, count < 10_000_000 ? 1 : 0)}${NO_BREAK}MB`;
  }

  /** As on Alpine signposts: `45 min`, `2h 15`. */
  minutes(total: number): string {
    if (total < 60) return `${total}${NO_BREAK}min`;

    return `${Math.floor(total / 60)}h${NO_BREAK}${String(total % 60).padStart(2, '0')}`;
  }

  /** An estimate is always shown with "≈". */
  marked(value: string, estimated: boolean): string {
    return estimated ? `≈${value}` : value;
  }

  timeOnRoute({ minutes, estimated }: TimeOnRoute): string {
    return this.marked(this.minutes(minutes), estimated);
  }

  /** A `YYYY-MM-DD`, which is the same day in every time zone. */
  day(day: string, style: DayStyle = 'full'): string {
    const options = { ...DAY_STYLES[style], timeZone: 'UTC' };
    const formatter = this.days.get(style) ?? new Intl.DateTimeFormat(this.locale, options);
    this.days.set(style, formatter);

    return formatter.format(new Date(day));
  }

  /** As much of a climb's date as is known, which may be nothing. */
  climbDate({ date, datePrecision }: ClimbDate): string | null {
    if (datePrecision === 'unknown') return null;
    if (datePrecision === 'year') return date.slice(0, 4);

    return this.day(date, datePrecision === 'day' ? 'full' : 'month');
  }

  /** The short name of a month from 1 to 12. */
  month(month: number): string {
    return this.day(`2024-${String(month).padStart(2, '0')}-01`, 'monthShort');
  }

  /** The day on which an instant fell, by this phone's clock. */
  dayOf(instant: string, style?: DayStyle): string {
    return this.day(dayOf(instant), style);
  }

  /** With a decimal point in every language, as map apps and rescue services expect. */
  coordinates({ lat, lng }: Spot): string {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  }
}
