import type { Closure } from './schema';

/** Whether a recorded closure covers the day. False never means that the route is open. */
export function isClosedOn(closure: Closure | null, day: string): boolean {
  if (!closure) return false;

  const { from, until } = closure;
  if (!from || !until) return true;

  const dayOfYear = day.slice(5);
  const spansNewYear = from > until;

  return spansNewYear
    ? dayOfYear >= from || dayOfYear <= until
    : dayOfYear >= from && dayOfYear <= until;
}
