import { wordsOf } from '../../search';
import type { Omission } from '../found';
import type { CatalogueIndex } from '../matching/catalogueIndex';
import { namesOneRoute } from '../matching/certainty';
import { matchName } from '../matching/matchName';
import { wordingOf } from '../matching/terms';
import { isHeader, namesFerratas } from './headings';
import type { Layout } from './layout';
import type { Row } from './row';
import {
  isHeadingWord,
  isNo,
  isYes,
  saysDone,
  saysOtherSport,
  saysTotal,
  saysUndated,
  saysWalkOrClimb,
  saysWish,
} from './signs';
import type { Table } from './table';
import { findDate, type WrittenDate } from './writtenDate';

/** With one of these, a date is not that of the climbs below it. */
const SINCE =
  /\b(?:since|from|until|before|updated|as of|dal|fino|prima|aggiornat[oa]|seit|ab|bis|vor|stand|aktualisiert)\b|\bal(?= \d)/i;

const A_YEAR = /^\D*\d{4}\D*$/;
const COUNT = /\b\d+\b/g;

const MARKED_AS_HEADING = /^#+ |^[=*_]{2}|:$/;
const ONE_FERRATA = /^(?:via )?ferrata /i;

function saysNothingElse(text: string): boolean {
  return wordingOf(text).terms.every((term) => !term.weight || isHeadingWord(term.word));
}

/** The date of a heading such as "2019", "Sommer 2019 (12)" or "July". */
function dateOfHeading(text: string): WrittenDate | undefined {
  const { date, rest = '' } = findDate(text) ?? {};
  if (!date || !saysNothingElse(rest.replace(SINCE, '').replace(COUNT, ''))) return undefined;

  // "Ferrate 2019" heads a year, but a ferrata on one day is a climb, however it is named.
  if (date.day && namesFerratas(rest) && !SINCE.test(rest)) return undefined;

  return SINCE.test(text) ? {} : date;
}

function headsWishes(text: string): boolean {
  return saysWish(text) && !saysDone(text);
}

function headsOtherTours(text: string): boolean {
  return (saysWalkOrClimb(text) || saysOtherSport(text)) && !namesFerratas(text);
}

export function followsGap(row: Row, above?: Row): boolean {
  return row.number > (above?.number ?? -1) + 1;
}

/** Follows a table's headings from top to bottom. */
export class Sections {
  private period: WrittenDate;
  private isWishList = false;
  private isUnderOtherTours = false;
  private readonly isWishSheet: boolean;
  private readonly isSheetOfOtherTours: boolean;
  private readonly ticksOff: boolean;
  private readonly hasYearsInLines: boolean;

  constructor(
    { sheet = '' }: Table,
    private readonly layout: Layout,
    rows: Row[],
    private readonly index: CatalogueIndex,
  ) {
    this.period = dateOfHeading(sheet) ?? {};
    this.isWishSheet = headsWishes(sheet);
    this.isSheetOfOtherTours = headsOtherTours(sheet);
    this.hasYearsInLines = rows.some(
      (row, at) => row.dates[0]?.year && row.line.text && !followsGap(row, rows[at - 1]),
    );
    this.ticksOff = rows.some((row) => isYes(row.cell('done')));
  }

  get isForOtherTours(): boolean {
    return this.isSheetOfOtherTours || this.isUnderOtherTours;
  }

  /** Takes note of what a row says for those below, and tells if it is no climb. */
  pass(row: Row, above?: Row, below?: Row): Omission | undefined {
    const filled = row.cells.filter(Boolean);
    const [first = ''] = filled;
    const isAboveTable = row.number <= this.layout.header + 1;

    if (this.layout.maker) return isAboveTable ? 'heading' : undefined;

    // "— 2020 —" only looks like an item.
    const mayHead = filled.length === 1 && !(row.line.isItem && row.line.text);
    if (mayHead && this.takeHeading(first, isAboveTable || !above, followsGap(row, above)))
      return 'heading';
    if (isAboveTable || (row.dates.length === 0 && isHeader(row.cells))) return 'heading';
    if (saysTotal(first) || saysTotal(row.line.text)) return 'total';

    // A year's heading may have its count or a remark beside it.
    const isYearWanted = this.period.year ?? below?.dates.some(({ year }) => !year);
    const isAlone =
      filled.length === 1 || (isYearWanted && !row.cell('route') && A_YEAR.test(first));
    if (isAlone && this.takeOtherHeading(row, first, above, below)) return 'heading';

    // A column of years is often filled in only where the year changes.
    const { year } = findDate(row.cell('year'))?.date ?? {};
    if (year) this.period = { year };

    return this.isWish(row) ? 'wish' : undefined;
  }

  datesOf(row: Row): WrittenDate[] {
    const { year } = this.period;

    // An empty cell in a column of years may as well mean that the year is forgotten.
    if (row.dates.length === 0) return [this.layout.roles.includes('year') ? {} : this.period];

    return row.dates.map((date) => {
      if (date.month) return { ...date, year: date.year ?? year };

      // Under one year, another in a line may be a remark, or the heading may have run out.
      return row.isList && year && date.year !== year ? {} : date;
    });
  }

  private takeHeading(text: string, isTitle: boolean, isSetApart: boolean): boolean {
    const date = dateOfHeading(text);
    const words = wordsOf(text);
    const isShort = !/[,(]| [-–] |: *\S/.test(text) && text.split(' ').length <= 5;

    if (date) {
      this.period = date.month && !date.year ? { ...date, year: this.period.year } : date;
      this.isWishList &&= isTitle;
      this.isUnderOtherTours = false;
    } else if (isShort && saysWish(text)) {
      this.isWishList = !saysDone(text);
    } else if (isShort && (saysUndated(text) || (saysDone(text) && saysNothingElse(text)))) {
      this.period = {};
      this.isWishList = false;
    } else if (!isTitle && isSetApart && words.length > 0 && words.every(headsOtherTours)) {
      this.isUnderOtherTours = true;
    } else if (saysNothingElse(text)) {
      this.isUnderOtherTours &&= !namesFerratas(text);
    } else {
      return false;
    }

    return true;
  }

  /** "Dolomites trip, July 2018" is a heading by where it stands, and not by its words. */
  private takeOtherHeading(row: Row, text: string, above?: Row, below?: Row): boolean {
    const { year, month } = findDate(text)?.date ?? {};
    const isSetApart = followsGap(row, above);
    if (row.line.isItem || !below) return false;

    const isHeading = row.isList
      ? MARKED_AS_HEADING.test(text) ||
        (below.line.isItem && (isSetApart || Boolean(year))) ||
        (isSetApart && this.headsBareLines(row, above, below))
      : row.cell('route') === '' || (Boolean(year) && this.layout.roles.includes('date'));

    if (isHeading) {
      this.isUnderOtherTours = Boolean(above) && headsOtherTours(text);
      this.isWishList = headsWishes(text) || (this.isWishList && !year);
    }

    // It may be the next heading, and no date is better than the last one's.
    const mayEndPeriod =
      year && year !== this.period.year
        ? isSetApart || text.startsWith(String(year))
        : isSetApart && isHeading && above?.line.isItem;

    if (isHeading && year && !SINCE.test(text)) this.period = { year, month };
    else if (mayEndPeriod) this.period = {};

    return isHeading;
  }

  /** With no bullets to go by: a title, or "Garda 2018" right above lines that have no year. */
  private headsBareLines(row: Row, above: Row | undefined, below: Row): boolean {
    const [{ year, day } = {}] = row.dates;
    const { text } = row.line;
    const wantsYear = below.dates.length > 0 ? !below.dates[0]?.year : !this.hasYearsInLines;
    const standsSo = followsGap(below, row) ? !above : year && wantsYear;
    if (!standsSo || day || ONE_FERRATA.test(text)) return false;

    const matches = matchName(this.index, { name: wordingOf(text), place: wordingOf('') });

    return !matches.some(({ certainty }) => namesOneRoute(certainty));
  }

  private isWish(row: Row): boolean {
    const done = row.cell('done');

    if (row.line.isUnticked || isNo(done)) return true;
    if ([done, row.cell('date'), row.cell('year'), row.line.text].some(saysWish))
      return !row.dates[0]?.day;
    if (this.isWishList || this.isWishSheet) return !isYes(done);

    return row.dates.length === 0 && ((this.ticksOff && !done) || row.all('note').some(saysWish));
  }
}
