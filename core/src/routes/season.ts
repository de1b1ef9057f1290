import type { RouteFacts } from './schema';

/** Whether a day is in the usual months, which says nothing of this year's snow. */
export function isInSeason(
  { from, until }: NonNullable<RouteFacts['season']>,
  day: string,
): boolean {
  const month = Number(day.slice(5, 7));

  return from > until ? month >= from || month <= until : month >= from && month <= until;
}
