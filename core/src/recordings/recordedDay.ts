import type { ClimbTimes } from '../checkins';
import { metresBetween } from '../distance';
import { type FileFaultCode, type OnProgress, type PickedFile, readFiles } from '../importing';
import type { Route } from '../routes';
import { closestApproach } from '../tracks';
import { cableOf } from './climbs/cable';
import { dateOf } from './climbs/climbsIn';
import { byStrength, type Sign, signsOf } from './climbs/signs';
import { timesOf } from './climbs/times';
import { formatTaking } from './format';
import { draftOf, type LineDraft } from './lineDraft';
import { type Trace, traceOf } from './trace';

/** What a recording tells of a route that the member says they climbed. */
export interface RecordedDay {
  date: string;
  times: ClimbTimes;
  /** Null if it missed part of the cable, or took it backwards. */
  draft: LineDraft | null;
}

export type DayFault = FileFaultCode | 'elsewhere' | 'no_times';

/** How near a recording must come to a known start, and to a position that can be rough. */
const NEAR_START_M = 500;
const NEAR_POSITION_M = 2000;

/** The member's word is enough for the day's start and end, where the cable does not show. */
function roughSignOf(trace: Trace, route: Route): Sign | undefined {
  const missM = closestApproach([trace], route);
  if (missM > (route.startKnown ? NEAR_START_M : NEAR_POSITION_M)) return undefined;

  const at = trace.findIndex((step) => metresBetween(step, route) === missM);

  return { route, strength: 'nearby', from: at, to: Math.min(at + 1, trace.length - 1), missM };
}

/** Reads one picked file. Of several recordings in a zip, it takes the one that fits best. */
export async function readRecordedDay(
  file: PickedFile,
  route: Route,
  onProgress?: OnProgress,
): Promise<RecordedDay | DayFault> {
  let best: { trace: Trace; sign: Sign } | undefined;
  let holdsRecording = false;

  const format = formatTaking(({ fixes }) => {
    const trace = traceOf(fixes);
    const [sign = roughSignOf(trace, route)] = signsOf(trace, route);

    if (sign && (!best || byStrength(sign, best.sign) < 0)) best = { trace, sign };
    holdsRecording = true;

    return [];
  });

  const { faults } = await readFiles([file], { formats: [format], onProgress });
  if (!best) return holdsRecording ? 'elsewhere' : (faults[0]?.code ?? 'other_format');

  const { trace, sign } = best;
  const times = timesOf(trace, sign);
  if (!times) return 'no_times';

  const mayBeWhole = sign.strength === 'climbed' || sign.strength === 'likely' || !cableOf(route);

  return { date: dateOf(trace, sign), times, draft: mayBeWhole ? draftOf(trace, sign) : null };
}
