import { NOTHING_RECORDED, type RouteFacts } from '../routes';
import type { ListedRow, MeasuredRow, ReportedRow } from './schema';

export interface RouteRows {
  listed: ListedRow;
  reported?: ReportedRow;
  measured?: MeasuredRow;
}

/** A register's fact beats a reported one, and that beats a measured one. */
export function mergeRows(rows: RouteRows): RouteFacts {
  const { id, ...listed } = rows.listed;
  const { id: _reported, cable, direction, ...reported } = rows.reported ?? { id };
  const {
    id: _measured,
    rough,
    lat = listed.lat,
    lng = listed.lng,
    ...measured
  } = rows.measured ?? { id };

  // A listed position is only some point of the route, so a measured start replaces it.
  return { ...NOTHING_RECORDED, ...measured, ...reported, ...listed, lat, lng };
}
