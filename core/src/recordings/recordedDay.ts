import type { ClimbTimes } from '../checkins';
import { type FileFaultCode, type OnProgress, type PickedFile, readFiles } from '../importing';
import type { Route } from '../routes';
import { metresBetween } from '../search';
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
  /** Null unless it went along the whole cable, in the usual direction. */
  draft: LineDraft | null;
}

export type DayFault = FileFaultCode | 'elsewhere' | 'no_times';

/** A route's recorded position can be this rough. */
const ROUGHLY_M = 500;

/** The member's word is enough for the day's start and end, where the cable does not show. */
function roughSignOf(trace: Trace, route: Route): Sign | undefined {
  const at = trace.findIndex((step) => metresBetween(step, route) <= ROUGHLY_M);

  return at < 0 ? undefined : { route, strength: 'nearby', from: at, to: at, missM: ROUGHLY_M };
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

  const isWhole = sign.strength !== 'partly' && sign.strength !== 'backwards';

  return { date: dateOf(trace, sign), times, draft: isWhole ? draftOf(trace, sign) : null };
}
