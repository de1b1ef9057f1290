import { type Route, type RouteFacts, routeFactsSchema } from '../routes';
import weights from './data/weights.json';
import { listedRows } from './listedRows';
import { measuredRows } from './measuredRows';
import { mergeRows } from './merge';
import { reportedRows } from './reportedRows';

const beforeAnySync = {
  gpxUrl: null,
  checkinCount: 0,
  avgRating: null,
  ratingCount: 0,
  retired: false,
  updatedAt: new Date(0).toISOString(),
};

const reported = new Map(reportedRows.map((row) => [row.id, row]));
const measured = new Map(measuredRows.map((row) => [row.id, row]));

/** The routes that ship inside the app and the server. */
export const bundledRoutes: readonly Route[] = listedRows.map((listed) => ({
  id: listed.id,
  ...mergeRows(
    { listed, reported: reported.get(listed.id), measured: measured.get(listed.id) },
    weights,
  ),
  ...beforeAnySync,
}));

/** What this release says of a route, before any moderator's edit. */
export function bundledFacts(id: string): RouteFacts | undefined {
  const route = bundledRoutes.find((each) => each.id === id);

  return route && routeFactsSchema.parse(route);
}
