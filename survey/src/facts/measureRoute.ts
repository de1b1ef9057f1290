import { type MeasuredRow, measuredRowSchema, type RouteRows } from '@cengia/core/catalogue';

import { dayOf } from '../day/day';
import { siteOf } from '../day/site';
import { type Cable, cableOf } from '../lines/cable';
import type { Line } from '../lines/findLines';
import type { District } from '../paths/districts';
import { cableFacts } from './cableFacts';
import { dayFacts } from './dayFacts';
import { doubtsOf, isStartDisputed } from './doubts';
import { wallFacts } from './wallFacts';

export interface Measurement {
  row: MeasuredRow;
  doubts: string[];
}

async function measureWith(
  district: District,
  rows: RouteRows,
  cable: Cable | null,
): Promise<Measurement & { startIsDisputed: boolean }> {
  const site = siteOf(district, rows, cable);
  const day = await dayOf(site);

  const ofCable = cableFacts(rows, cable, day.summit?.place);
  const ofWall = await wallFacts(district.terrain, rows.listed, cable);
  const ofDay = await dayFacts(site, day);
  const rough = { ...ofCable.rough, ...ofDay.rough };
  const hasRough = Object.values(rough).some((figure) => figure !== undefined);

  // Parsing also puts the fields in the schema's order.
  const row = measuredRowSchema.parse({
    id: rows.listed.id,
    ...ofCable,
    ...ofWall,
    ...ofDay,
    rough: hasRough ? rough : undefined,
  });

  return {
    row,
    doubts: await doubtsOf(site, cable, day, row),
    startIsDisputed: isStartDisputed(site, day, row),
  };
}

export async function measureRoute(
  district: District,
  rows: RouteRows,
  line: Line | undefined,
): Promise<Measurement> {
  const cable = await cableOf(district, rows, line);
  const { row, doubts, startIsDisputed } = await measureWith(district, rows, cable);
  if (!cable || !startIsDisputed) return { row, doubts };

  // Climbers are pointed to a known start, so one that reports contradict does not count as known.
  const withoutEnds = await measureWith(district, rows, { ...cable, endsKnown: false });

  return { row: withoutEnds.row, doubts };
}
