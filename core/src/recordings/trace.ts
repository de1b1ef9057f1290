import { metresBetween } from '../distance';
import type { Fix } from '../tracks';

/** A recording's way in small steps, whether it had a fix a second or one in five minutes. */
export type Trace = Step[];

export interface Step extends Fix {
  /** How far it is from a real fix. The further, the less is known of where the way went. */
  guessedM: number;
}

const STEP_MS = 10_000;
const STEP_M = 15;

/** Weeks on foot. Past it no gap is filled, so that no file can swell without end. */
const STEPS_MAX = 200_000;

/** Nothing is guessed across a longer gap, as when a watch was paused for a drive. */
export const LONGEST_GAP_M = 1000;

/** A rest of this length is a night, across which nothing is guessed either. */
export const NIGHT_S = 4 * 3600;

/** Before people had receivers. Planners and converters write 1901, 1970 or 1989 for "no time". */
const EARLIEST_MS = Date.UTC(1995, 0);

/** While a long recording is read. Searching all its fixes for glitches would hold the screen. */
export function withoutCloseFixes(segments: Fix[][]): Fix[][] {
  return segments.map((fixes) => {
    let keptMs = NaN;

    return fixes.filter(({ timeMs }) => {
      if (timeMs > keptMs && timeMs - keptMs < STEP_MS) return false;
      keptMs = timeMs;

      return true;
    });
  });
}

/** Fixes that have a time, in its order and `STEP_MS` apart. Without times, all of them. */
function spaced(fixes: readonly Fix[]): Fix[] {
  const timed = fixes.filter(({ timeMs }) => timeMs > EARLIEST_MS);
  const kept: Fix[] = [];

  for (const fix of timed.sort((a, b) => a.timeMs - b.timeMs)) {
    if (fix.timeMs - (kept.at(-1)?.timeMs ?? 0) >= STEP_MS) kept.push(fix);
  }

  const hasTimes = kept.length > 1 && timed.length > fixes.length / 2;

  return hasTimes ? kept : fixes.map((fix) => ({ ...fix, timeMs: NaN }));
}

function stepsBetween(from: Fix, to: Fix): Step[] {
  const gapM = metresBetween(from, to);
  const isBreak = gapM > LONGEST_GAP_M || to.timeMs - from.timeMs > NIGHT_S * 1000;
  const count = isBreak ? 0 : Math.floor(gapM / STEP_M);

  return Array.from({ length: count }, (_step, index) => {
    const share = (index + 1) / (count + 1);
    const between = (a: number, b: number): number => a + (b - a) * share;

    return {
      lat: between(from.lat, to.lat),
      lng: between(from.lng, to.lng),
      heightM:
        from.heightM === null || to.heightM === null ? null : between(from.heightM, to.heightM),
      timeMs: between(from.timeMs, to.timeMs),
      guessedM: gapM * Math.min(share, 1 - share),
    };
  });
}

export function traceOf(fixes: readonly Fix[]): Trace {
  const trace: Trace = [];

  for (const fix of spaced(fixes)) {
    const last = trace.at(-1);

    if (last && trace.length < STEPS_MAX) trace.push(...stepsBetween(last, fix));
    trace.push({ ...fix, guessedM: 0 });
  }

  return trace;
}

/** A piece of a trace, by the indexes of its ends. */
export interface Stride {
  from: number;
  to: number;
  metres: number;
  seconds: number;
}

/** Paces a way out in strides of at least this length, in which a receiver's jitter is lost. */
export function stridesOf(way: readonly Fix[], strideM: number): Stride[] {
  const strides: Stride[] = [];
  let from = 0;

  way.forEach((fix, to) => {
    const start = way[from] ?? fix;
    const metres = metresBetween(start, fix);
    if (to === from || (metres < strideM && to < way.length - 1)) return;

    strides.push({ from, to, metres, seconds: Math.abs(fix.timeMs - start.timeMs) / 1000 });
    from = to;
  });

  return strides;
}
