import type { Verdict } from '../found';
import type { TableClimb } from '../tables/readTable';

function nameOf(path = ''): string {
  return path.replace(/^.*\//, '');
}

/** A title settles a doubt, if it names one of the routes that the recording could be. */
function settled(verdict: Verdict, byTitle: Verdict): Verdict {
  const agree =
    verdict.is === 'doubtful' &&
    verdict.doubt !== 'if_finished' &&
    byTitle.is === 'route' &&
    verdict.routeIds.includes(byTitle.routeId);

  return agree ? byTitle : verdict;
}

/**
 * Strava's archive has a row and a recording for each outing, and they become one. A recording
 * knows better than the title that it was given, and takes that row's words.
 */
export function withRecordingsJoined(found: TableClimb[]): TableClimb[] {
  const rows = new Map(
    found.flatMap((row) => (row.recording ? [[nameOf(row.recording), row]] : [])),
  );
  const replaced = new Set<TableClimb>();

  const joined = found.flatMap((climb): TableClimb[] => {
    const row = climb.source.row ? undefined : rows.get(nameOf(climb.source.file));
    if (!row) return [climb];
    if (climb.verdict.is === 'leftOut') return [];

    const verdict = settled(climb.verdict, row.verdict);
    if (verdict.is === 'route' || row.verdict.is !== 'route') replaced.add(row);

    return [
      {
        source: { ...climb.source, text: row.source.text },
        verdict,
        date: climb.date || row.date,
        details: { ...row.details, ...climb.details },
      },
    ];
  });

  return joined.filter((climb) => !replaced.has(climb));
}
