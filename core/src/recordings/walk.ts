import { LONGEST_GAP_M, NIGHT_S, stridesOf, type Trace } from './trace';

/** The first and last index of a part of a trace. */
export interface Span {
  from: number;
  to: number;
}

const STRIDE_M = 40;

/** Nobody on foot keeps up this speed for this far. */
const RIDE_M_PER_S = 3.5;
const RIDE_M = 250;

/** How many steps a way goes on foot before its first ride, night or jump. */
function stepsOnFoot(way: Trace): number {
  let [reached, riddenM] = [0, 0];

  for (const { to, metres, seconds } of stridesOf(way, STRIDE_M)) {
    riddenM = metres / seconds > RIDE_M_PER_S ? riddenM + metres : 0;
    if (riddenM > RIDE_M || metres > LONGEST_GAP_M || seconds > NIGHT_S) break;

    if (riddenM === 0) reached = to;
  }

  return reached;
}

/** The day's walk round a climb: from the car, lift or bed, and back to one. */
export function walkAround(trace: Trace, { from, to }: Span): Span {
  return {
    from: from - stepsOnFoot(trace.slice(0, from + 1).reverse()),
    to: to + stepsOnFoot(trace.slice(to)),
  };
}
