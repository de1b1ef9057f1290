import { metresBetween, type Spot } from '../../distance';
import type { Trace } from '../trace';
import type { Cable } from './cable';

/** One time that a trace comes by an end of a cable. */
interface Pass {
  /** How near it came. */
  missM: number;
  /** The indexes at which it had come about that near, and at which it left again. */
  arrives: number;
  leaves: number;
}

/** A receiver under a wall is often the first of these out, and can be the second. */
export const SURE_MISS_M = 40;
export const PASSING_M = 80;

/** A pass goes on until this far, so that a fix which jitters at its edge does not make many. */
const LEAVING_M = 130;

const THERE_M = 10;
const EXITS_TRIED = 5;

/** More than any day has. It keeps the work on a line that circles for ever in proportion. */
const PASSES_MAX = 50;

/** A place that is nearer to the cable's other end is no pass of this one. */
export function passesOf(trace: Trace, end: Spot, otherEnd?: Spot): Pass[] {
  const passes: Pass[] = [];
  let near: number[] = [];

  function endPass(after: number): void {
    const missM = near.reduce((least, metres) => Math.min(least, metres));
    const there = near.map((metres) => metres <= missM + THERE_M);
    const first = after - near.length;

    passes.push({
      missM,
      arrives: first + there.indexOf(true),
      leaves: first + there.lastIndexOf(true),
    });
    near = [];
  }

  trace.forEach((step, index) => {
    const metres = metresBetween(step, end);
    const reachM = near.length > 0 ? LEAVING_M : PASSING_M;
    const isNear = metres <= reachM && (!otherEnd || metres < metresBetween(step, otherEnd));

    if (isNear) near.push(metres);
    else if (near.length > 0) endPass(index);
  });
  if (near.length > 0) endPass(trace.length);

  return passes.slice(0, PASSES_MAX);
}

/** Each way from a pass of the start to a pass of the exit that could be one climb. */
export function crossingsOf(trace: Trace, { start, exit }: Cable): [Pass, Pass][] {
  const [starts, exits] = [passesOf(trace, start, exit), passesOf(trace, exit, start)];

  // A winding cable, or a wandering fix, comes near the exit more than once before it gets there.
  return starts.flatMap((from) => {
    const later = exits.filter(({ arrives }) => arrives > from.leaves);
    const close = later.filter(({ missM }) => missM <= SURE_MISS_M);
    const tried = new Set([...later.slice(0, 1), ...close.slice(0, EXITS_TRIED)]);

    return [...tried].map((to): [Pass, Pass] => [from, to]);
  });
}
