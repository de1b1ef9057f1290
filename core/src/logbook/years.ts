import { append } from '../collections';
import { type Grade, GRADES } from '../routes';
import type { Entry } from './entries';

export interface LogbookYear {
  /** Null for the climbs whose date is not recorded. */
  year: number | null;
  entries: Entry[];
  /** Repeats count again. A gain that is not recorded adds nothing. */
  gainM: number;
  /** Easiest first, after the climbs of no known grade. */
  perGrade: { grade: Grade | null; count: number }[];
}

function sumUp(year: number | null, entries: Entry[]): LogbookYear {
  const grades = entries.map(({ route }) => route?.difficulty ?? null);

  return {
    year,
    entries,
    gainM: entries.reduce((total, { route }) => total + (route?.gainM ?? 0), 0),
    perGrade: [null, ...GRADES]
      .map((grade) => ({ grade, count: grades.filter((each) => each === grade).length }))
      .filter(({ count }) => count > 0),
  };
}

/** The years that have climbs, in the order of the entries. */
export function yearsOf(entries: readonly Entry[]): LogbookYear[] {
  const byYear = new Map<number | null, Entry[]>();

  for (const entry of entries) {
    const year = entry.when ? Number(entry.when.slice(0, 4)) : null;
    append(byYear, year, entry);
  }

  return [...byYear].map(([year, ofYear]) => sumUp(year, ofYear));
}

const FEWEST_BARS = 5;
const MOST_BARS = 40;

/** For a chart: every year up to the latest climb, oldest first, with those that had none. */
export function yearsInARow(years: readonly LogbookYear[]): LogbookYear[] {
  const dated = years.flatMap(({ year }) => year ?? []);
  if (dated.length === 0) return [];

  const last = Math.max(...dated);
  const length = Math.min(MOST_BARS, Math.max(FEWEST_BARS, last - Math.min(...dated) + 1));

  return Array.from({ length }, (_, index) => {
    const wanted = last - length + 1 + index;

    return years.find(({ year }) => year === wanted) ?? sumUp(wanted, []);
  });
}
