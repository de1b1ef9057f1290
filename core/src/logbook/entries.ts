import { type CheckIn, knownDate } from '../checkins';
import { latestFirst } from '../days';
import type { OwnClimb, OwnRoute } from '../ownRoutes';
import type { Route } from '../routes';

type Logged =
  | { type: 'checkIn'; climb: CheckIn; route: Route | undefined }
  | { type: 'ownClimb'; climb: OwnClimb; route: OwnRoute | undefined };

/** One line of a member's logbook. Its route is missing while the phone has not got it yet. */
export type Entry = Logged & {
  /** As much of its date as is known. */
  when: string;
  /** 1 for the first climb of its route, 2 for the second, and so on. */
  nth: number;
};

interface Records {
  checkIns: readonly CheckIn[];
  ownClimbs: readonly OwnClimb[];
  ownRoutes: readonly OwnRoute[];
}

const byDate = latestFirst<Entry>(({ when }) => when);
const byTimeLogged = latestFirst<Entry>(({ climb }) => climb.createdAt);

/** Every climb, latest first. A month comes below its days, a year below its months, and no date last. */
export function entriesOf(records: Records, routes: ReadonlyMap<string, Route>): Entry[] {
  const ownRoutes = new Map(records.ownRoutes.map((route) => [route.id, route]));
  // A pull can bring the check-in that a climb has become a page before it takes the climb away.
  const checkInIds = new Set(records.checkIns.map(({ id }) => id));

  const entries: Entry[] = [];

  for (const climb of records.checkIns) {
    const route = routes.get(climb.routeId);
    entries.push({ type: 'checkIn', climb, route, when: knownDate(climb), nth: 1 });
  }

  for (const climb of records.ownClimbs.filter(({ id }) => !checkInIds.has(id))) {
    const route = ownRoutes.get(climb.ownRouteId);
    entries.push({ type: 'ownClimb', climb, route, when: knownDate(climb), nth: 1 });
  }

  entries.sort((a, b) => byDate(a, b) || byTimeLogged(a, b));

  const soFar = new Map<object, number>();

  for (const entry of entries.slice().reverse()) {
    if (!entry.route) continue;

    entry.nth = (soFar.get(entry.route) ?? 0) + 1;
    soFar.set(entry.route, entry.nth);
  }

  return entries;
}
