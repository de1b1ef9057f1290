import { append } from '../../collections';
import type { Omission } from '../found';
import type { CatalogueIndex } from '../matching/catalogueIndex';
import type { Layout } from './layout';
import type { Row } from './row';
import { followsGap, Sections } from './sections';
import { isYes, saysDone, saysUndated, saysWish } from './signs';
import type { Table } from './table';
import { findDate, type WrittenDate } from './writtenDate';

/** A row under the headings above it. */
export interface PlacedRow {
  row: Row;
  /** One for each time that it was climbed, with the year of its heading. At least one. */
  dates: WrittenDate[];
  /** Why it is no climb, where its place in the table shows that. */
  omission?: Omission;
  /** Nothing says so, but it lacks the date or the tick that its owner gives to climbs. */
  mayBeWish: boolean;
  /** Its heading or its sheet is for walks, rock climbs or another sport. */
  isAmongOtherTours: boolean;
}

/** What a table's owner does for this share of its rows, they are taken to do for every climb. */
const MOSTLY = 0.7;

/** Fewer undated rows than this at a table's end are climbs whose dates were forgotten. */
const WISHES_MIN = 3;

const CLIMBS_A_DAY_MAX = 4;

function holdsMostly(placed: PlacedRow[], test: (each: PlacedRow) => boolean): boolean {
  const entries = placed.filter(({ omission }) => !omission);

  return entries.filter(test).length > entries.length * MOSTLY;
}

function hasOwnDate({ row }: PlacedRow): boolean {
  return row.dates.length > 0;
}

function hasYear({ dates }: PlacedRow): boolean {
  return dates.some(({ year }) => year);
}

function isTicked({ row }: PlacedRow): boolean {
  const done = row.cell('done');

  return row.line.isTicked || isYes(done) || saysDone(done);
}

/** Wishes are kept at the end of a dated table, under any heading or none. */
function undatedEnd(all: PlacedRow[]): PlacedRow[] {
  const placed = all.slice(0, all.map(({ omission }) => omission).lastIndexOf(undefined) + 1);
  const startsBlock = placed.map(({ row, omission }, at) => {
    const above = placed[at - 1];

    return omission ? omission !== 'wish' : followsGap(row, above?.row) && !above?.omission;
  });
  const start = Math.max(0, startsBlock.lastIndexOf(true));
  const undatedFrom = placed.map(hasOwnDate).lastIndexOf(true) + 1;

  if (undatedFrom > start) {
    const [above, end] = [placed.slice(0, undatedFrom), placed.slice(undatedFrom)];

    return end.length >= WISHES_MIN && holdsMostly(above, hasOwnDate) ? end : [];
  }

  const heading = placed[start]?.row.cells.find(Boolean) ?? '';
  const isExplained = findDate(heading) !== null || saysUndated(heading) || saysDone(heading);

  return !isExplained && holdsMostly(placed.slice(0, start), hasYear) ? placed.slice(start) : [];
}

/** A notes app puts its own day above the whole list, so a day heads only what a day can hold. */
function underOverlongDays(placed: PlacedRow[]): PlacedRow[] {
  const byDate = new Map<WrittenDate, PlacedRow[]>();

  for (const each of placed) {
    const [date] = each.dates;
    if (date?.day && !each.omission) append(byDate, date, each);
  }

  return [...byDate.values()].filter(({ length }) => length > CLIMBS_A_DAY_MAX).flat();
}

export function placeRows(
  table: Table,
  layout: Layout,
  rows: Row[],
  index: CatalogueIndex,
): PlacedRow[] {
  const sections = new Sections(table, layout, rows, index);

  const placed = rows.map((row, at) => ({
    row,
    omission: sections.pass(row, rows[at - 1], rows[at + 1]),
    dates: sections.datesOf(row),
    mayBeWish: false,
    isAmongOtherTours: sections.isForOtherTours,
  }));
  if (layout.maker) return placed;

  const wishes = new Set(
    saysWish(table.file) ? placed.filter((each) => !hasYear(each)) : undatedEnd(placed),
  );
  const undated = new Set([...wishes, ...underOverlongDays(placed)]);
  const ticksOff = holdsMostly(placed, isTicked);

  return placed.map((each) => ({
    ...each,
    dates: undated.has(each) ? [{}] : each.dates,
    mayBeWish: wishes.has(each) || (ticksOff && !isTicked(each)),
  }));
}
