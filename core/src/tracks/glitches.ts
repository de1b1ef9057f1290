// What receivers get wrong. Each rule leaves something out, and none moves or adds a point.
import { metresBetween } from '../distance';
import { lengthOf } from './measure';
import type { Fix } from './track';

/** A glitch lasts a few points. A longer run is a piece of the way. */
const LONGEST_GLITCH = 10;

/** A leap is far longer than the line's usual step, since a planned line's steps are all long. */
const USUAL_STEPS_IN_A_LEAP = 10;

/** Nobody goes this far between two fixes; and beyond the shorter one, nobody goes this fast. */
const LEAP_M = 1000;
const SUDDEN_LEAP_M = 100;
const SUDDEN_M_PER_MS = 0.01;

const HEIGHT_LEAP_M = 200;

/** Where a line never comes down to this height, its zeros cannot be the sea. */
const CLEAR_OF_THE_SEA_M = 50;

interface Measure {
  between: (from: Fix, to: Fix) => number;
  leastLeap: (from: Fix, to: Fix) => number;
}

const OVER_THE_GROUND: Measure = {
  between: metresBetween,
  leastLeap(from, to) {
    const speed = metresBetween(from, to) / Math.abs(to.timeMs - from.timeMs);

    return speed > SUDDEN_M_PER_MS ? SUDDEN_LEAP_M : LEAP_M;
  },
};

const IN_HEIGHT: Measure = {
  between: (from, to) => Math.abs(Number(from.heightM) - Number(to.heightM)),
  leastLeap: (from, to) => HEIGHT_LEAP_M + metresBetween(from, to),
};

function splitAtLeaps(fixes: Fix[], { between, leastLeap }: Measure): Fix[][] {
  const steps = fixes.slice(1).map((fix, index) => between(fixes[index] ?? fix, fix));
  const usualStep = [...steps].sort((a, b) => a - b)[Math.floor(steps.length / 2)] ?? 0;
  const runs: Fix[][] = [[]];

  fixes.forEach((fix, index) => {
    const step = steps[index - 1] ?? 0;
    const isUnusual = step > USUAL_STEPS_IN_A_LEAP * usualStep;

    if (isUnusual && step > leastLeap(fixes[index - 1] ?? fix, fix)) runs.push([]);
    runs.at(-1)?.push(fix);
  });

  return runs;
}

/** A stale fix counts once, however long the receiver repeats it. */
function placesIn(run: Fix[]): number {
  return run.filter(({ lat, lng }, at) => lat !== run[at - 1]?.lat || lng !== run[at - 1]?.lng)
    .length;
}

function isStray(run: Fix[], { between, leastLeap }: Measure, before?: Fix, after?: Fix): boolean {
  const [first, last] = [run[0], run.at(-1)];
  if (!first || !last) return false;

  const joins = (from?: Fix, to?: Fix): boolean =>
    from !== undefined && to !== undefined && between(from, to) <= leastLeap(from, to);
  if (joins(before, first) || joins(last, after)) return false;

  const leap = Math.max(between(before ?? first, first), between(last, after ?? last));
  const wayRound = before && after ? between(before, after) : 0;

  return Math.max(between(first, last), wayRound) < leap / 2;
}

/**
 * The few points that a line leaps from at its start, to at its end, or out to and back. They are
 * measured from the long runs around them, since the run next to a glitch can be another.
 */
function straysOf(fixes: Fix[], measure: Measure): Set<Fix> {
  const runs = splitAtLeaps(fixes, measure);
  const longest = runs.reduce((most, run) => Math.max(most, placesIn(run)), 0);
  const strays: Fix[][][] = [];
  let short: Fix[][] = [];
  let before: Fix | undefined;

  for (const run of runs) {
    if (placesIn(run) <= Math.min(LONGEST_GLITCH, longest / 2)) {
      short.push(run);
      continue;
    }

    strays.push(short.filter((each) => isStray(each, measure, before, run[0])));
    short = [];
    before = run.at(-1);
  }

  strays.push(short.filter((each) => isStray(each, measure, before)));

  return new Set(strays.flat(2));
}

/** A recording is one walk, however often it paused. A drawn line's pieces can lie far apart. */
export function withoutStrayFixes(pieces: Fix[][]): Fix[][] {
  const isRecording = pieces.flat().every(({ timeMs }) => !Number.isNaN(timeMs));
  const walks = isRecording ? [pieces.flat()] : pieces;
  const strays = new Set(walks.flatMap((walk) => [...straysOf(walk, OVER_THE_GROUND)]));

  return pieces.map((piece) => piece.filter((fix) => !strays.has(fix)));
}

/** Spikes, and the zeros that devices and planners write for "no height". */
export function falseHeightsOf(fixes: Fix[]): Set<Fix> {
  const measured = fixes.filter(({ heightM }) => heightM);
  const spikes = straysOf(measured, IN_HEIGHT);
  const nearsTheSea = measured.some(
    (fix) => !spikes.has(fix) && Number(fix.heightM) < CLEAR_OF_THE_SEA_M,
  );
  const zeros = nearsTheSea ? [] : fixes.filter(({ heightM }) => heightM === 0);

  return new Set([...zeros, ...spikes]);
}

function keyOf(fix: Fix | undefined): string {
  return [fix?.lat, fix?.lng, fix?.timeMs].join();
}

/** Whether a recording begins all over again at this point. */
export function repeatsStart(fixes: Fix[], fix: Fix): boolean {
  const goesBackInTime = fix.timeMs < Number(fixes.at(-1)?.timeMs);

  return goesBackInTime && keyOf(fix) === keyOf(fixes[0]);
}

/** With no times, a piece that was written twice shows only in its two halves being the same. */
export function splitIfDoubled(fixes: Fix[]): Fix[][] {
  const half = fixes.length / 2;
  const [first, second] = [fixes.slice(0, half), fixes.slice(half)];
  const isDoubled = second.every((fix, index) => keyOf(fix) === keyOf(first[index]));

  return isDoubled ? [first, second] : [fixes];
}

/** A copy has the same ends, at the same times. A way back has them the other way round. */
export function withoutCopies(pieces: Fix[][]): Fix[][] {
  const lengths = new Map<string, number>();

  return pieces.filter((piece) => {
    const ends = `${keyOf(piece[0])} ${keyOf(piece.at(-1))}`;
    const [length, earlier = NaN] = [lengthOf([piece]), lengths.get(ends)];
    lengths.set(ends, length);

    // Thinning can have left the two with different points.
    return !(Math.abs(length - earlier) <= length / 10);
  });
}

/** After a restart, a recorder can write some steps once more, with the times that they had. */
export function withoutOverlaps(pieces: Fix[][]): Fix[][] {
  const steps = new Set<string>();

  return pieces.map((piece) =>
    piece.filter((fix, index) => {
      const next = piece[index + 1];
      const step = `${keyOf(fix)} ${keyOf(next)}`;
      if (steps.has(step)) return false;

      if (next && next.timeMs > fix.timeMs) steps.add(step);

      return true;
    }),
  );
}
