export const DATE_PRECISIONS = ['day', 'month', 'year', 'unknown'] as const;
export type DatePrecision = (typeof DATE_PRECISIONS)[number];

/** A month or a year is held as its first day. An unknown date holds the day it was logged on. */
export interface ClimbDate {
  date: string;
  datePrecision: DatePrecision;
}

const KNOWN_LENGTH = { day: 10, month: 7, year: 4, unknown: 0 };

/** The part of the date that is true: `2016-08-14`, `2016-08`, `2016`, or an empty string. */
export function knownDate({ date, datePrecision }: ClimbDate): string {
  return date.slice(0, KNOWN_LENGTH[datePrecision]);
}

export function climbDate(date: string, datePrecision: DatePrecision): ClimbDate {
  const known = knownDate({ date, datePrecision });

  return { date: known ? `${known}-01-01`.slice(0, 10) : date, datePrecision };
}

/** An edit sets a date and its precision together. A new date that comes alone is a day. */
export function withWholeDate<Changes extends Partial<ClimbDate>>(
  changes: Changes,
  before: ClimbDate,
): Changes {
  if (!changes.date && !changes.datePrecision) return changes;

  const { date = before.date } = changes;
  const { datePrecision = date === before.date ? before.datePrecision : 'day' } = changes;

  return { ...changes, ...climbDate(date, datePrecision) };
}
