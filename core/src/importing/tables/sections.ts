import type { Omission } from '../found';
import { wordingOf } from '../matching/terms';
import { isHeader, namesFerratas } from './headings';
import type { Layout } from './layout';
import type { Row } from './row';
import { isHeadingWord, isNo, isYes, saysDone, saysTotal, saysUndated, saysWish } from './signs';
import type { Table } from './table';
import { findDate, type WrittenDate } from './writtenDate';

/** A row under the headings above it. */
export interface PlacedRow {
  row: Row;
  /** One for each time that it was climbed, with the year of its heading. At least one. */
  dates: WrittenDate[];
  /** Why it is no climb, where its place in the table shows that. */
  omission?: Omission;
  /** Nothing says so, but it stands where people keep their wishes. */
  mayBeWish: boolean;
}

const SINCE = /\b(?:since|from|until|before|dal|fino|prima|seit|ab|bis|vor|stand|al)\b/i;

/** With this share of its rows dated, a table's owner is taken to date every climb. */
const MOSTLY_DATED = 0.7;

const COUNT = /\b\d+\b/g;

const MARKED_AS_HEADING = /^#+ |^[=*_]{2}|:$/;

function saysNothingElse(text: string): boolean {
  return wordingOf(text).terms.every((term) => !term.weight || isHeadingWord(term.word));
}

/** The date of a heading such as "2019", "Sommer 2019 (12)" or "July". */
function dateOfHeading(text: string): WrittenDate | undefined {
  const { date, rest = '' } = findDate(text) ?? {};
  if (!date || !saysNothingElse(rest.replace(SINCE, '').replace(COUNT, ''))) return undefined;

  // "Ferrate 2019" heads a year, but a ferrata on one day is a climb, however it is named.
  if (date.day && namesFerratas(rest) && !SINCE.test(rest)) return undefined;

  return SINCE.test(rest) ? {} : date;
}

function followsGap(row: Row, above?: Row): boolean {
  return row.number > (above?.number ?? -1) + 1;
}

/** Follows a table's headings from top to bottom. */
class Sections {
  private period: WrittenDate;
  private isWishList: boolean;
  private readonly ticksOff: boolean;

  constructor(
    { sheet = '' }: Table,
    private readonly layout: Layout,
    rows: Row[],
  ) {
    this.period = dateOfHeading(sheet) ?? {};
    this.isWishList = saysWish(sheet);
    this.ticksOff = rows.some((row) => isYes(row.cell('done')));
  }

  /** Takes note of what a row says for those below, and tells if it is no climb. */
  pass(row: Row, above?: Row, below?: Row): Omission | undefined {
    const filled = row.cells.filter(Boolean);
    const [first = ''] = filled;
    const isAboveTable = row.number <= this.layout.header + 1;

    if (this.layout.maker) return isAboveTable ? 'heading' : undefined;

    if (filled.length === 1 && !row.line.isItem && this.takeHeading(first, isAboveTable))
      return 'heading';
    if (isAboveTable || (row.dates.length === 0 && isHeader(row.cells))) return 'heading';
    if (saysTotal(first) || saysTotal(row.line.text)) return 'total';

    if (filled.length === 1 && this.takeOtherHeading(row, first, above, below)) return 'heading';

    // A column of years is often filled in only where the year changes.
    const { year } = findDate(row.cell('year'))?.date ?? {};
    if (year) this.period = { year };

    return this.isWish(row) ? 'wish' : undefined;
  }

  datesOf(row: Row): WrittenDate[] {
    if (row.dates.length > 0) {
      return row.dates.map((date) =>
        date.month ? { ...date, year: date.year ?? this.period.year } : date,
      );
    }

    // An empty cell in a column of years may as well mean that the year is forgotten.
    return [this.layout.roles.includes('year') ? {} : this.period];
  }

  private takeHeading(text: string, isTitle: boolean): boolean {
    const date = dateOfHeading(text);
    const isShort = !/[,(]| [-–] |: *\S/.test(text) && text.split(' ').length <= 5;

    if (date) {
      this.period = date.month && !date.year ? { ...date, year: this.period.year } : date;
      this.isWishList &&= isTitle;
    } else if (isShort && saysWish(text)) {
      this.isWishList = !saysDone(text);
    } else if (isShort && (saysUndated(text) || (saysDone(text) && saysNothingElse(text)))) {
      this.period = {};
      this.isWishList = false;
    } else {
      return saysNothingElse(text);
    }

    return true;
  }

  /** "Dolomites trip, July 2018" is a heading by where it stands, and not by its words. */
  private takeOtherHeading(row: Row, text: string, above?: Row, below?: Row): boolean {
    const { date = {} } = findDate(text) ?? {};
    const isSetApart = followsGap(row, above);
    if (row.line.isItem || !below) return false;

    const isHeading = row.isList
      ? MARKED_AS_HEADING.test(text) || (below.line.isItem && (isSetApart || Boolean(date.year)))
      : row.cell('route') === '' || (Boolean(date.year) && this.layout.roles.includes('date'));
    const isOtherYear = date.year !== undefined && date.year !== this.period.year;

    if (isHeading && date.year) {
      this.period = { year: date.year, month: date.month };
      this.isWishList = saysWish(text);
    } else if (isSetApart && ((isHeading && above?.line.isItem) || isOtherYear)) {
      // It may be the next heading, and no date is better than the last one's.
      this.period = {};
    }

    return isHeading;
  }

  private isWish(row: Row): boolean {
    const done = row.cell('done');

    if (row.line.isUnticked || isNo(done)) return true;
    if ([done, row.cell('date'), row.cell('year'), row.line.text].some(saysWish))
      return !row.dates[0]?.day;
    if (this.isWishList) return !isYes(done);

    return row.dates.length === 0 && ((this.ticksOff && !done) || row.all('note').some(saysWish));
  }
}

/** The rows after the last gap in a dated table, if they have no dates and give no reason why. */
function undatedEnd(rows: Row[]): Row[] {
  const start = rows.map((row, at) => followsGap(row, rows[at - 1])).lastIndexOf(true);
  const [above, end] = [rows.slice(0, start), rows.slice(start)];
  const isDated = ({ dates }: Row): boolean => dates.length > 0;

  const heading = end[0]?.cells.find(Boolean) ?? '';
  if (end.some(isDated) || findDate(heading) || saysUndated(heading)) return [];

  return above.filter(isDated).length > above.length * MOSTLY_DATED ? end : [];
}

export function placeRows(table: Table, layout: Layout, rows: Row[]): PlacedRow[] {
  const sections = new Sections(table, layout, rows);
  const undated = new Set(layout.maker ? [] : undatedEnd(rows));

  return rows.map((row, at) => ({
    row,
    omission: sections.pass(row, rows[at - 1], rows[at + 1]),
    dates: sections.datesOf(row),
    mayBeWish: undated.has(row),
  }));
}
