import { dayAt } from '../daylight';
import { type Format, type FoundClimb, type KnownDate, MEGABYTE, type Source } from '../importing';
import type { Route } from '../routes';
import type { Recording } from '../tracks';
import { climbsIn } from './climbs/climbsIn';
import { readRecording } from './files/readRecording';
import { type Trace, traceOf } from './trace';

/** Of one import. A recording on every day for ten years is 3,653. */
export const RECORDINGS_MAX = 5000;

/** Unpacked. A fix a second for 24 hours is 45 MB of TCX, and far less in the other formats. */
const RECORDING_MAX_BYTES = 50 * MEGABYTE;

const TITLE_MAX = 120;

/** Hands each recording among some files to `take`, which gives any climbs that it makes of it. */
export function formatTaking(take: (recording: Recording, file: string) => FoundClimb[]): Format {
  return {
    // Browsers and mail apps add an ending of their own.
    names: /\.(?:gpx|fit|tcx)(?:\.(?:xml|txt|bin))?$|\.xml$/i,
    // Strava keeps the routes that were only planned in a folder of that name.
    inArchives: /^(?!(?:.*\/)?routes\/).*\.(?:gpx|fit|tcx)$/i,
    maxBytes: RECORDING_MAX_BYTES,
    limit: { files: RECORDINGS_MAX, fault: 'too_many_recordings' },
    async read(bytes, file, breathe) {
      const recording = await readRecording(bytes, breathe);
      await breathe();

      return { climbs: take(recording, file) };
    },
  };
}

/** For the member who finds a ferrata in it after all. With no route, it is by the phone's clock. */
function middleDayOf(trace: Trace): KnownDate {
  const middle = trace[Math.floor(trace.length / 2)];

  return middle?.timeMs ? dayAt({ ...middle, country: '' }, middle.timeMs) : '';
}

/** For an import: GPX, FIT and TCX files, as climbs of these routes. */
export function recordingFormat(routes: readonly Route[]): Format {
  return formatTaking(({ title, fixes }, file) => {
    const trace = traceOf(fixes);
    const climbs = climbsIn(trace, routes);
    const sourceOn = (day: KnownDate): Source => ({ file, day, text: title.slice(0, TITLE_MAX) });

    if (climbs.length === 0) {
      const date = middleDayOf(trace);

      return [{ source: sourceOn(date), verdict: { is: 'leftOut', reason: 'no_ferrata' }, date }];
    }

    return climbs.map(({ verdict, date, times }) => ({
      source: sourceOn(date),
      verdict,
      date,
      details: times ? { times } : {},
    }));
  });
}
