import { climbDate } from './dates';
import { DETAILS, type Details, tells } from './details';
import type { CheckIn, NewCheckIn } from './schema';

/** A route that was ticked as done. It says nothing more, so a logged route takes none. */
export function isTick(climb: Pick<CheckIn, 'imported' | 'datePrecision'>): boolean {
  return climb.imported && climb.datePrecision === 'unknown';
}

/** A tick to which the member has added nothing. */
export function isBareTick(
  climb: Pick<CheckIn, 'imported' | 'datePrecision'> & Partial<Details>,
): boolean {
  return isTick(climb) && !DETAILS.some((detail) => tells(climb, detail));
}

/** Only these are shown to others, with their conditions, and earn points. */
export function isPublic(
  climb: Pick<CheckIn, 'imported' | 'datePrecision' | 'keptPrivate'>,
): boolean {
  return !climb.imported && !climb.keptPrivate && climb.datePrecision === 'day';
}

type Optional = 'datePrecision' | 'times' | 'partners' | 'importId';

/** Fills in what a new climb may leave out. */
export function completeClimb<Given extends Pick<NewCheckIn, Optional | 'date' | 'imported'>>(
  given: Given,
): Given & Pick<CheckIn, Optional> {
  const { date, imported, times = null, partners = [], importId = null } = given;
  const { datePrecision = imported ? 'unknown' : 'day' } = given;

  return { ...given, ...climbDate(date, datePrecision), times, partners, importId };
}

export function completeCheckIn(given: NewCheckIn): Omit<CheckIn, 'userId' | 'createdAt'> {
  return { ...completeClimb(given), keptPrivate: given.keptPrivate ?? false };
}
