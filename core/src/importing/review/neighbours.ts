import { append } from '../../collections';
import { isWithin } from '../../distance';
import type { Route } from '../../routes';
import type { FoundClimb, KnownDate } from '../found';

/** Routes this close are climbed on one trip. */
const ONE_TRIP_M = 20_000;

const [YEAR, MONTH] = [4, 7];

/** Tells which of a doubtful climb's routes lie near others of its month, or of its year if it has none. */
export function neighbourFinder(
  climbs: readonly { date: KnownDate; routeId?: string }[],
  byId: ReadonlyMap<string, Route>,
): (climb: Pick<FoundClimb, 'date' | 'verdict'>) => string[] {
  const byPeriod = new Map<string, Route[]>();

  for (const { date, routeId = '' } of climbs) {
    const route = byId.get(routeId);

    for (const length of [YEAR, MONTH]) {
      if (route && date.length >= length) append(byPeriod, date.slice(0, length), route);
    }
  }

  return ({ date, verdict }) =>
    (verdict.is === 'doubtful' ? verdict.routeIds : []).filter((id) => {
      const route = byId.get(id);

      return (
        route &&
        byPeriod.get(date.slice(0, MONTH))?.some((other) => isWithin(ONE_TRIP_M, route, other))
      );
    });
}
