import { type PartOfDay, sunShareOn } from '../daylight';
import { topOf } from '../guide';
import { type Massif, massifsOf } from '../massifs';
import { oncePer } from '../memo';
import { type Grade, isInSeason, type Route } from '../routes';
import type { Circumstances } from '../search';

export type IdeaName = 'first' | 'halfDay' | 'winterSun' | 'summerShade' | 'bigDay' | 'stepUp';

/** The rules' limits, which the screen's explanations give too. */
export const IDEA_LIMITS = {
  halfDayHours: 4,
  bigDayHours: 7,
  /** Thin air and old snow make an easy cable no place to begin. */
  firstTopM: 2800,
  winterTopM: 1200,
};

const EASY_GRADE = 2;

const PLAIN_WAYS_DOWN = ['path', 'cabled', 'lift'];

/** Any year will do for the sun. */
const MIDWINTER = '2025-01-15';
const MIDSUMMER = '2025-07-15';

const COLD_MONTHS = { from: 11, until: 3 };

/** A massif needs this many routes in sight to be worth a card. */
const LEAST_MASSIF_ROUTES = 2;

/** Whom the ideas are for, and when. */
export interface Climber extends Circumstances {
  /** Null for someone who has climbed nothing. */
  hardestGrade: Grade | null;
}

interface Idea {
  name: IdeaName;
  routes: Route[];
}

/** `cables` are the route itself, and the other ferratas that its day takes. */
type Rule = (route: Route, cables: Route[], climber: Climber) => boolean;

/** A route's share of the sun. Null out of its season, or where its skyline is not known. */
function sunOn(day: string, part: PartOfDay): (route: Route) => number | null {
  const shareOf = sunShareOn(day, part);
  const sunOf = oncePer((route: Route) => ({ share: shareOf(route) }));

  return (route) => (route.season && !isInSeason(route.season, day) ? null : sunOf(route).share);
}

const winterSunOf = sunOn(MIDWINTER, 'midday');
const summerSunOf = sunOn(MIDSUMMER, 'morning');

/** A day that counts from a hut leaves out the walk up to it. */
function isHalfDay({ dayMin, dayFrom }: Route): boolean {
  return dayMin !== null && dayMin <= IDEA_LIMITS.halfDayHours * 60 && dayFrom?.kind !== 'hut';
}

function isEasy({ difficulty, cautions, hazards = [] }: Route): boolean {
  const isAlpine = cautions.includes('glacier') || cautions.includes('unprotected');

  return difficulty <= EASY_GRADE && !isAlpine && hazards.length === 0;
}

/**
 * A cable is harder to climb down than up, so the way down is walked. It may take another ferrata
 * on the way, if it is known which one, and so how hard.
 */
function hasPlainWayDown({ wayDown, dayTakes }: Route): boolean {
  const ways = (wayDown?.how ?? []).filter((way) => way !== 'ferrata' || dayTakes.length === 0);

  return ways.length > 0 && ways.every((way) => PLAIN_WAYS_DOWN.includes(way));
}

function staysBelow(route: Route, metres: number): boolean {
  return (topOf(route)?.altM ?? Infinity) <= metres;
}

const RULES: Record<IdeaName, Rule> = {
  first: (route, cables) =>
    isHalfDay(route) &&
    cables.every(isEasy) &&
    hasPlainWayDown(route) &&
    staysBelow(route, IDEA_LIMITS.firstTopM),

  halfDay: isHalfDay,

  winterSun: (route) => staysBelow(route, IDEA_LIMITS.winterTopM) && winterSunOf(route) === 1,

  summerShade: (route) => (summerSunOf(route) ?? 1) < 0.5,

  bigDay: ({ dayMin }) => dayMin !== null && dayMin >= IDEA_LIMITS.bigDayHours * 60,

  stepUp: ({ difficulty }, cables, { hardestGrade }) =>
    difficulty - 1 === hardestGrade &&
    cables.every((cable) => cable.difficulty <= difficulty && !cable.cautions.includes('glacier')),
};

interface Day {
  route: Route;
  cables: Route[];
}

/** Leaves out each day with a ferrata that is retired, or has a closure at any time of the year. */
function daysOnOffer(routes: readonly Route[], { byId }: Climber): Day[] {
  return routes
    .map((route) => ({
      route,
      cables: [route].concat(route.dayTakes.flatMap((id) => byId.get(id) ?? [])),
    }))
    .filter(({ cables }) => cables.every((cable) => !cable.retired && !cable.closure));
}

function following(name: IdeaName, days: Day[], climber: Climber): Route[] {
  const rule = RULES[name];

  return days.filter((day) => rule(day.route, day.cables, climber)).map((day) => day.route);
}

export function routesForIdea(name: IdeaName, routes: readonly Route[], climber: Climber): Route[] {
  return following(name, daysOnOffer(routes, climber), climber);
}

/** The ideas that hold any of these routes. Those that suit the climber and the season come first. */
export function ideasAmong(routes: readonly Route[], climber: Climber): Idea[] {
  const isNew = climber.hardestGrade === null;
  const isCold = isInSeason(COLD_MONTHS, climber.day);
  const days = daysOnOffer(routes, climber);

  const names = new Set<IdeaName>([
    isNew ? 'first' : 'stepUp',
    isCold ? 'winterSun' : 'summerShade',
    'halfDay',
    'bigDay',
    'first',
    'summerShade',
    'winterSun',
  ]);

  return [...names]
    .map((name) => ({ name, routes: following(name, days, climber) }))
    .filter((idea) => idea.routes.length > 0);
}

/** The massifs of the catalogue that hold several of these routes, from the one with most. */
export function massifsAmong(routes: readonly Route[], catalogue: readonly Route[]): Massif[] {
  const { byRouteId } = massifsOf(catalogue);
  const counts = new Map<Massif, number>();

  for (const { id } of routes) {
    const massif = byRouteId.get(id);
    if (massif) counts.set(massif, (counts.get(massif) ?? 0) + 1);
  }

  return [...counts]
    .filter(([, count]) => count >= LEAST_MASSIF_ROUTES)
    .sort(([, one], [, other]) => other - one)
    .map(([massif]) => massif);
}
