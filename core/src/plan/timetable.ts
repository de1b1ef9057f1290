import { type Daylight, daylightAt } from '../daylight';
import type { Route } from '../routes';
import { type DayEnd, endsOf } from './ends';
import { type Leg, legsOf, minutesOver } from './legs';
import { type Limit, limitsOf, type Standing, standingTo } from './limits';
import type { Plan, PlannedDay } from './schema';

/** However short the day, no later start than this is proposed. */
const LATEST_PROPOSAL = 9 * 60;
const PROPOSAL_STEP_MIN = 15;

/** No lift's hours are known, but hardly any brings people up at sunrise. */
export const EARLIEST_BY_LIFT = 8 * 60 + 30;

/** The day's beginning, each cable's start and exit, and the day's end. */
export interface Stop {
  name: 'from' | 'start' | 'exit' | 'to';
  route: Route;
  /** Null while the start, or a stage before it, is unknown. */
  time: number | null;
  /** Whether an estimate has gone into the time. */
  estimated: boolean;
}

/** All its times are minutes after the midnight that begins `date`, on the mountain's clocks. */
export interface Timetable extends PlannedDay {
  routes: [Route, ...Route[]];
  /** Other ferratas that lie within the guide's walks, and have no stops of their own. */
  alsoTakes: Route[];
  from: DayEnd;
  to: DayEnd;
  /** Each leads from the stop of its index to the next. */
  legs: Leg[];
  stops: Stop[];
  daylight: Daylight | null;
  limits: (Limit & { standing: Standing | null })[];
  proposedStart: number | null;
  start: number | null;
  end: number | null;
}

function comesDownOnCable({ wayDown }: Route): boolean {
  return !!wayDown?.how.some((way) => way !== 'path' && way !== 'lift');
}

function onTheQuarter(time: number): number {
  return Math.floor(time / PROPOSAL_STEP_MIN) * PROPOSAL_STEP_MIN;
}

/** The start that meets every limit. A day that cannot meet them begins as early as it can. */
function proposeStart(legs: Leg[], limits: Limit[], earliest: number | null): number | null {
  if (earliest === null || minutesOver(legs) === null) return null;

  const latest = limits.map(
    ({ at, marginMin, stop }) => at - marginMin - Number(minutesOver(legs.slice(0, stop))),
  );

  return onTheQuarter(Math.max(earliest, Math.min(LATEST_PROPOSAL, ...latest)));
}

function stopsOf(routes: Route[], legs: Leg[], start: number | null): Stop[] {
  const places = routes.flatMap((route, index) => {
    const names: Stop['name'][] = ['start', 'exit'];
    if (index === 0) names.unshift('from');
    if (index === routes.length - 1) names.push('to');

    return names.map((name) => ({ name, route }));
  });

  return places.map((place, index) => {
    const before = legs.slice(0, index);
    const minutes = minutesOver(before);

    return {
      ...place,
      time: start === null || minutes === null ? null : start + minutes,
      estimated: before.some(({ time }) => time?.estimated),
    };
  });
}

/**
 * The day as the guide and the plan make it. Its `routeIds` and `plan` name the routes that any
 * duplicates have been merged into. Null while this catalogue lacks one of the routes.
 */
export function timetableOf(day: PlannedDay, byId: ReadonlyMap<string, Route>): Timetable | null {
  const currentId = (id: string): string => byId.get(id)?.mergedInto ?? id;
  const routesOf = (ids: string[]): Route[] =>
    [...new Set(ids.map(currentId))].flatMap((id) => byId.get(id) ?? []);

  const [first, ...others] = routesOf(day.routeIds);
  if (!first || day.routeIds.some((id) => !byId.has(currentId(id)))) return null;

  const routes: Timetable['routes'] = [first, ...others];
  const last = others.at(-1) ?? first;
  const taken = routesOf(routes.flatMap(({ dayTakes }) => dayTakes));
  const alsoTakes = taken.filter((route) => !routes.includes(route));

  const { date } = day;
  const plan: Plan = {
    ...day.plan,
    stages: day.plan.stages.map((stage) => ({
      ...stage,
      routeId: currentId(stage.routeId),
      after: stage.after && currentId(stage.after),
    })),
  };

  const ends = endsOf(first, last, plan);
  const legs = legsOf(routes, ends, plan);
  const daylight = daylightAt(first, date);
  const cableBelow = ends.to.isGuides && (alsoTakes.length > 0 || comesDownOnCable(last));
  const limits = limitsOf({ date, plan, cableBelow, daylight, lastStop: legs.length });

  const firstLift = ends.from.kind === 'lift' ? EARLIEST_BY_LIFT : 0;
  const proposedStart = proposeStart(
    legs,
    limits,
    daylight && Math.max(daylight.sunrise, firstLift),
  );
  const start = plan.start ?? proposedStart;
  const stops = stopsOf(routes, legs, start);

  return {
    routeIds: routes.map(({ id }) => id),
    date,
    plan,
    routes,
    alsoTakes,
    ...ends,
    legs,
    stops,
    daylight,
    limits: limits.map((limit) => {
      const { time = null, estimated } = stops[limit.stop] ?? {};

      return { ...limit, standing: time === null ? null : standingTo(limit, time, estimated) };
    }),
    proposedStart,
    start,
    end: stops.at(-1)?.time ?? null,
  };
}

export function breaksALimit({ limits }: Timetable): boolean {
  return limits.some(({ standing }) => standing && standing.verdict !== 'met');
}

export function takesLift({ from, to, routes }: Timetable): boolean {
  const isFromHutToHut = from.kind === 'hut' && to.kind === 'hut';
  const isReported = !isFromHutToHut && routes.some(({ usesLift }) => usesLift);

  return from.kind === 'lift' || to.kind === 'lift' || isReported;
}
