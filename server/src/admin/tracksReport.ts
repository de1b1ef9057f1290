import { type LeftOut, lengthOf, type Segment } from '@cengia/core/tracks';

import type { RouteImport } from '../features/tracks/osm/offerLine';
import { forTerminal } from './terminal';

const OUTCOMES: RouteImport['outcome'][] = ['added', 'replaced', 'unchanged', 'kept', 'refused'];

const IDS_NAMED = 4;

function describeLine(segments: Segment[]): string {
  const length = `${Math.round(lengthOf(segments))} m`;

  return segments.length > 1 ? `${length} in ${segments.length} pieces` : length;
}

function describeMissing(ids: string[] = []): string {
  if (ids.length === 0) return '';

  const others = ids.length > IDS_NAMED ? ` and ${ids.length - IDS_NAMED} more` : '';

  return ` (no line for ${ids.slice(0, IDS_NAMED).join(', ')}${others})`;
}

export function describeRoute(route: RouteImport): string {
  const detail = 'reason' in route ? route.reason : describeLine(route.segments);

  return `${route.outcome.padEnd(9)} ${route.routeId}: ${detail}${describeMissing(route.missing)}`;
}

const LEFT_OUT: [keyof LeftOut, string][] = [
  ['points', 'Stray or empty points'],
  ['heights', 'False heights'],
  ['copies', 'Pieces written twice'],
];

export function describeLeftOut(leftOut: LeftOut): string {
  return LEFT_OUT.filter(([kind]) => leftOut[kind] > 0)
    .map(([kind, heading]) => `\n${heading}, left out: ${leftOut[kind]}`)
    .join('');
}

function needsALook({ outcome, missing = [] }: RouteImport): boolean {
  return outcome === 'kept' || outcome === 'refused' || missing.length > 0;
}

/** The routes that need a look, then the totals. `verbose` names all, and what did not match. */
export function describeImport(
  matched: RouteImport[],
  unmatched: Record<string, string[]>,
  verbose = false,
): string {
  const totals = OUTCOMES.map(
    (outcome) => `${matched.filter((route) => route.outcome === outcome).length} ${outcome}`,
  );

  return [
    ...matched.filter((route) => verbose || needsALook(route)).map(describeRoute),
    `Routes matched: ${matched.length} (${totals.join(', ')})`,
    ...Object.entries(unmatched).map(([heading, ids]) =>
      [`${heading}: ${ids.length}`, ...(verbose ? ids.map(forTerminal) : [])].join('\n  '),
    ),
  ].join('\n');
}
