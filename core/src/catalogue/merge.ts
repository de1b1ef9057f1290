import { NOTHING_RECORDED, type RouteFacts } from '../routes';
import { estimateDay, type Weights } from './estimate';
import type { ListedRow, MeasuredRow, ReportedRow } from './schema';

export interface RouteRows {
  listed: ListedRow;
  reported?: ReportedRow;
  measured?: MeasuredRow;
}

type Facts = Partial<RouteFacts>;

/** What pages say of the cable's size and heights. */
function reportedCable({ cable = {}, direction }: Partial<ReportedRow>, known: Facts): Facts {
  const { startAltM, exitAltM, ...size } = cable;
  const { altMinM = null, altMaxM = null } = known;

  // Heights from two sources could put a route's start above its top.
  if (altMinM !== null || altMaxM !== null) return size;
  if (!startAltM || !exitAltM || direction) return cable;

  return { gainM: exitAltM - startAltM, ...cable, altMinM: startAltM, altMaxM: exitAltM };
}

function featuresOf(listed: Facts, reported: Facts): RouteFacts['features'] {
  const byLift = reported.usesLift ? (['cable_car'] as const) : [];

  return [...new Set([...(listed.features ?? []), ...(reported.features ?? []), ...byLift])];
}

/** The facts of a layer that none of those above it replaces. */
function namesLeft(layer: Facts, ...above: Facts[]): string[] {
  return Object.keys(layer).filter((name) => !above.some((other) => name in other));
}

/** A register's fact beats a reported one, that a measured one, and any of them an estimate. */
export function mergeRows(rows: RouteRows, weights: Weights): RouteFacts {
  // A listed position is only some point of the route, so a measured start replaces it.
  const { id, lat, lng, modelLabelled = [], ...listed } = rows.listed;
  const { id: _r, cable: _c, direction: _d, reading = [], ...read } = rows.reported ?? { id };
  const { id: _m, rough, approachMin, ...measured } = rows.measured ?? { id };

  const trailhead = rows.reported?.dayFrom?.name;
  const reported: Facts = { ...read, ...(trailhead && { trailhead }) };
  const cable = reportedCable(rows.reported ?? {}, { ...measured, ...listed });
  const features = featuresOf(listed, reported);

  const facts = { ...NOTHING_RECORDED, lat, lng, ...cable, ...measured, ...reported, ...listed };
  const estimates = estimateDay(
    facts,
    { approachMin: approachMin ?? undefined, ...rough },
    weights,
  );

  const measuredNames = namesLeft(measured, reported, listed);
  const reportedNames = new Set([
    ...namesLeft(reported, listed),
    ...namesLeft(cable, measured, listed),
    ...(features.length > (listed.features?.length ?? 0) ? ['features'] : []),
  ]);

  return {
    ...facts,
    ...estimates,
    features,
    reading,
    reported: [...reportedNames],
    measured: measuredNames,
    estimated: [...Object.keys(estimates), ...measuredNames.filter((name) => name === 'aspect')],
    modelLabelled: [...new Set([...modelLabelled, ...reportedNames])],
  };
}
