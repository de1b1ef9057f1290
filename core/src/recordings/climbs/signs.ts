import { metresBetween } from '../../distance';
import type { Route } from '../../routes';
import type { Step, Trace } from '../trace';
import type { Span } from '../walk';
import { type Cable, cableOf, detourTo, reversed } from './cable';
import { leastOf, likenessOf, paceLikeness } from './likeness';
import { crossingsOf, passesOf, PASSING_M, SURE_MISS_M } from './passes';

/** The strongest first. Only `climbed` is taken without asking. */
const STRENGTHS = ['climbed', 'likely', 'backwards', 'partly', 'nearby'] as const;

/** A part of a trace that speaks for a route. */
export interface Sign extends Span {
  route: Route;
  strength: (typeof STRENGTHS)[number];
  /** By how much it missed the route's known points, in all. */
  missM: number;
}

/** How far off the cable a fix can seem to be. */
const STRAYING_M = 60;

/** A route's position can be any point of it, so this much of the way round it is looked at. */
const AROUND_M = 120;

export function byStrength(a: Sign, b: Sign): number {
  return STRENGTHS.indexOf(a.strength) - STRENGTHS.indexOf(b.strength) || a.missM - b.missM;
}

type Found = Omit<Sign, 'route'>;

function fromEndToEnd(trace: Trace, cable: Cable): Found[] {
  return crossingsOf(trace, cable).flatMap(([start, exit]): Found[] => {
    const likeness = leastOf([
      likenessOf(trace.slice(start.leaves, exit.arrives + 1), cable),
      Math.max(start.missM, exit.missM) <= SURE_MISS_M ? 'same' : 'similar',
    ]);
    if (likeness === 'other') return [];

    const strength = likeness === 'same' ? 'climbed' : 'likely';

    return [{ strength, from: start.arrives, to: exit.arrives, missM: start.missM + exit.missM }];
  });
}

/** The last index that is reached from this one, forwards or back, before a step fails the test. */
function reach(trace: Trace, from: number, by: 1 | -1, test: (step: Step) => boolean): number {
  let at = from;
  for (let next = trace[at + by]; next && test(next); next = trace[at + by]) at += by;

  return at;
}

/** Over half of the way from the start: an early exit, a retreat or a flat battery. */
function fromTheStart(trace: Trace, cable: Cable): Found[] {
  const { start, exit, spanM, isWalked } = cable;

  return passesOf(trace, start, exit).flatMap(({ arrives, leaves, missM }): Found[] => {
    const last = reach(trace, leaves, 1, (step) => detourTo(step, cable) <= STRAYING_M);
    const toExit = trace.slice(leaves, last + 1).map((step) => metresBetween(step, exit));
    const shortM = toExit.reduce((least, metres) => Math.min(least, metres));
    const to = leaves + toExit.indexOf(shortM);

    const gotFar = shortM > PASSING_M && shortM <= spanM / 2;

    return gotFar && paceLikeness(trace.slice(leaves, to + 1), isWalked) === 'same'
      ? [{ strength: 'partly', from: arrives, to, missM: missM + shortM }]
      : [];
  });
}

/** The same up to the exit, from a watch that was started late. */
function upToTheExit(trace: Trace, cable: Cable): Found[] {
  const last = trace.length - 1;

  return fromTheStart([...trace].reverse(), reversed(cable)).map((found) => ({
    ...found,
    from: last - found.to,
    to: last - found.from,
  }));
}

/** All that can show of a route with no known ends: slow going on one side of its position. */
function slowlyPast(trace: Trace, route: Route): Found[] {
  const isAround = (step: Step): boolean => metresBetween(step, route) <= AROUND_M;
  const isSlow = (from: number, to: number): boolean =>
    paceLikeness(trace.slice(from, to + 1), route.difficulty === 1) === 'same';

  return passesOf(trace, route).flatMap(({ arrives, leaves, missM }): Found[] => {
    const [from, to] = [reach(trace, arrives, -1, isAround), reach(trace, leaves, 1, isAround)];

    return isSlow(from, arrives) || isSlow(leaves, to)
      ? [{ strength: 'nearby', from, to, missM }]
      : [];
  });
}

function foundOn(trace: Trace, cable: Cable): Found[] {
  return [
    ...fromEndToEnd(trace, cable),
    // A traverse can be climbed from either end, and many an easy ferrata is a way down.
    ...fromEndToEnd(trace, reversed(cable)).map((found): Found => ({
      ...found,
      strength: 'backwards',
    })),
    ...fromTheStart(trace, cable),
    ...upToTheExit(trace, cable),
  ];
}

/** All that a trace shows of one route, the strongest first. */
export function signsOf(trace: Trace, route: Route): Sign[] {
  const cable = cableOf(route);
  const found = cable ? foundOn(trace, cable) : slowlyPast(trace, route);

  return found.map((each) => ({ ...each, route })).sort(byStrength);
}
