import type { ClimbTimes } from '../../checkins';
import { dayAt } from '../../daylight';
import type { KnownDate, Verdict } from '../../importing';
import type { Route } from '../../routes';
import type { Trace } from '../trace';
import type { Span } from '../walk';
import { routesNear } from './routesNear';
import { byStrength, type Sign, signsOf } from './signs';
import { timesOf } from './times';

interface RecordedClimb {
  verdict: Verdict;
  /** On the mountain. Empty for a line with no times. */
  date: KnownDate;
  times: ClimbTimes | null;
}

/** A route that fits worse than another by this many metres is not its rival. */
const CLEARLY_WORSE_M = 50;

export function dateOf(trace: Trace, { route, from }: Pick<Sign, 'route' | 'from'>): KnownDate {
  const instant = trace[from]?.timeMs ?? NaN;

  return Number.isNaN(instant) ? '' : dayAt(route, instant);
}

/** Whether most of the shorter lies within the longer. */
function overlap(a: Span, b: Span): boolean {
  const shared = Math.min(a.to, b.to) - Math.max(a.from, b.from);

  return shared > Math.min(a.to - a.from, b.to - b.from) / 2;
}

/** A route counts once a day, so the way back down its cable is no second climb. */
function bestOfEachDay(trace: Trace, route: Route): Sign[] {
  const signs = signsOf(trace, route).reverse();

  return [...new Map(signs.map((sign) => [dateOf(trace, sign), sign])).values()];
}

/** Nobody is on two ferratas at once, so signs of one time are one climb. The strongest leads. */
function contestsOf(signs: Sign[]): { lead: Sign; rivals: Sign[] }[] {
  const contests: { lead: Sign; rivals: Sign[] }[] = [];

  for (const sign of signs.sort(byStrength)) {
    const contest = contests.find(({ lead }) => overlap(lead, sign));

    if (contest) contest.rivals.push(sign);
    else contests.push({ lead: sign, rivals: [] });
  }

  return contests.sort((a, b) => a.lead.from - b.lead.from);
}

function couldBeInstead({ strength, missM }: Sign, lead: Sign): boolean {
  if (strength === 'partly' || strength === 'backwards') return false;

  // A route with no known ends has one point to miss, where the others have two.
  return (strength === 'nearby' ? 2 * missM : missM) < lead.missM + CLEARLY_WORSE_M;
}

function verdictOf(lead: Sign, rivals: Sign[]): Verdict {
  const isClimbed = lead.strength === 'climbed';
  const others = isClimbed ? rivals.filter((rival) => couldBeInstead(rival, lead)) : rivals;
  const routeIds = [lead, ...others].map(({ route }) => route.id);

  if (others.length > 0) return { is: 'doubtful', doubt: 'which', routeIds };
  if (isClimbed) return { is: 'route', routeId: lead.route.id };

  return {
    is: 'doubtful',
    doubt: lead.strength === 'partly' ? 'if_finished' : 'if_ferrata',
    routeIds,
  };
}

/** The ferratas that a recording climbed or may have climbed, in their order. */
export function climbsIn(trace: Trace, routes: readonly Route[]): RecordedClimb[] {
  const signs = routesNear(trace, routes).flatMap((route) => bestOfEachDay(trace, route));
  const contests = contestsOf(signs);
  const climbed = contests.map(({ lead }) => lead).filter(({ strength }) => strength === 'climbed');

  return contests.map(({ lead, rivals }) => ({
    verdict: verdictOf(lead, rivals),
    date: dateOf(trace, lead),
    times: timesOf(trace, lead, climbed),
  }));
}
