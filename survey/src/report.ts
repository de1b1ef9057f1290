import type { MeasuredRow, RouteRows } from '@cengia/core/catalogue';

import type { Measurement } from './facts/measureRoute';

const COUNTED = {
  'a known start': 'startKnown',
  'a length': 'lengthM',
  'a gain': 'gainM',
  'an aspect': 'aspect',
  'a horizon': 'horizon',
  'an approach': 'approachMin',
} as const;

/** Such as `gainM 510 → 498, -hut, +aspect`. */
function describeChange(before: Partial<MeasuredRow>, after: MeasuredRow): string {
  const fields = Object.keys({ ...after, ...before }) as (keyof MeasuredRow)[];

  const changes = fields.flatMap((field) => {
    const [was, is] = [JSON.stringify(before[field]), JSON.stringify(after[field])];
    if (field === 'id' || was === is) return [];
    if (was === undefined) return `+${field}`;
    if (is === undefined) return `-${field}`;

    return typeof after[field] === 'object' ? field : `${field} ${was} → ${is}`;
  });

  return changes.join(', ');
}

/** What changed, what looks doubtful, and the totals. */
export function describeSurvey(routes: RouteRows[], results: Map<string, Measurement>): string {
  const surveyed = routes.flatMap(({ listed, measured = {} }) => {
    const result = results.get(listed.id);

    return result ? { ...result, change: describeChange(measured, result.row) } : [];
  });

  const changed = surveyed.filter(({ change }) => change !== '');
  const doubted = surveyed.filter(({ doubts }) => doubts.length > 0);

  return [
    ...changed.map(({ row, change }) => `changed  ${row.id}: ${change}`),
    ...doubted.flatMap(({ row, doubts }) => doubts.map((doubt) => `doubtful ${row.id}: ${doubt}`)),
    `Routes surveyed: ${surveyed.length} (${changed.length} changed, ${doubted.length} doubtful)`,
    ...Object.entries(COUNTED).map(
      ([what, field]) =>
        `  with ${what}: ${surveyed.filter(({ row }) => row[field] !== undefined).length}`,
    ),
    `Routes that the extract does not cover, left alone: ${routes.length - surveyed.length}`,
  ].join('\n');
}
