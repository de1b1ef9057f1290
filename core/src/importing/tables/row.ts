import { dayAt, readClockTime } from '../../daylight';
import type { Grade } from '../../routes';
import { readGrade } from '../../typed';
import { mapInSteps, type OnProgress } from '../inSteps';
import type { ColumnRole } from './headings';
import type { Layout } from './layout';
import { type Line, readLine } from './line';
import { datesInCell } from './settleDate';
import type { Table } from './table';
import { findDate, monthOf, type WrittenDate } from './writtenDate';

const DITTO =
  /^(?:["“”„〃]{1,2}|''|,,|-"-|idem|ditto|dito|dto\.?|same(?: day)?|come sopra|stesso giorno|(?:gleicher|selber) tag|s\. ?o\.)$/i;

const NO_REMARKS: (ColumnRole | null | undefined)[] = ['route', 'place', 'partners', 'activity'];

const TIME = /(\d\d?:\d\d)(?::\d\d)?\s*([ap]m)?/i;

/** All of the catalogue's countries keep this place's time. */
const THE_ALPS = { country: 'IT', lat: 46.5, lng: 11.4 };
const LATE_IN_UTC = 22 * 60;

function inTheAlps(date: WrittenDate, cell: string): WrittenDate {
  const { year, month, day } = date;
  const minutes = readClockTime(TIME.exec(cell)?.slice(1).join('') ?? '') ?? 0;
  if (!year || !month || !day || minutes < LATE_IN_UTC) return date;

  return findDate(dayAt(THE_ALPS, Date.UTC(year, month - 1, day, 0, minutes)))?.date ?? date;
}

/** One row that is not blank, by what its columns hold. */
export class Row {
  readonly isList: boolean;
  readonly isFromStrava: boolean;
  readonly line: Line;
  readonly grade?: Grade;
  /** As written, before the headings above have filled them in. */
  readonly dates: WrittenDate[];

  constructor(
    /** From 1. */
    readonly number: number,
    readonly cells: string[],
    private readonly layout: Layout,
    from1904?: boolean,
  ) {
    const [date, grade] = [this.cell('date'), this.cell('grade')];

    this.isList = layout.roles.length === 1;
    this.isFromStrava = layout.maker === 'strava';
    this.line = readLine(this.cell('route'), date === '');
    this.grade = grade ? readGrade(grade) : undefined;

    const dates = datesInCell(date, from1904);
    if (dates.length === 0) this.dates = this.datesInParts(from1904);
    else this.dates = this.isFromStrava ? dates.map((each) => inTheAlps(each, date)) : dates;
  }

  cell(role: ColumnRole): string {
    return this.cells[this.layout.roles.indexOf(role)] ?? '';
  }

  all(role: ColumnRole): string[] {
    return this.cells.filter((cell, at) => cell && this.layout.roles[at] === role);
  }

  /** Every cell that can say how it went, read or not. A program's own columns hold figures and gear. */
  remarks(): string[] {
    const { maker, roles } = this.layout;

    return maker
      ? this.all('note')
      : this.cells.filter((_cell, at) => !NO_REMARKS.includes(roles[at]));
  }

  /** From columns for year, month and day, or from beside the name. */
  private datesInParts(from1904?: boolean): WrittenDate[] {
    const [day, month] = [this.cell('date'), this.cell('month')];
    const inMonth = datesInCell(month, from1904)[0] ?? { month: monthOf(month) };

    if (inMonth.month && inMonth.month <= 12)
      return [{ day: Number(day) || undefined, ...inMonth }];

    return this.line.date ? [this.line.date] : datesInCell(this.cell('year'), from1904);
  }
}

/** A ditto mark is replaced by the cell above it. */
export async function rowsOf(
  { rows, from1904 }: Table,
  layout: Layout,
  onProgress: OnProgress,
): Promise<Row[]> {
  let above: string[] = [];

  function rowOf(written: string[], at: number): Row[] {
    if (!written.some(Boolean)) return [];
    above = written.map((cell, column) =>
      !layout.maker && DITTO.test(cell) ? (above[column] ?? '') : cell,
    );

    return [new Row(at + 1, above, layout, from1904)];
  }

  return (await mapInSteps(rows, rowOf, onProgress)).flat();
}
