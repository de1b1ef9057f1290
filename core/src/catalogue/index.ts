import type { Route, RouteFacts } from '../routes';
import austria from './data/at.json';
import switzerland from './data/ch.json';
import germany from './data/de.json';
import italy from './data/it.json';

type CatalogueRow = { id: string } & Omit<RouteFacts, 'access'>;

// A test checks every row against the schema, so that no launch has to.
const rows = [...italy, ...austria, ...switzerland, ...germany] as CatalogueRow[];

const beforeAnySync = {
  access: null,
  gpxUrl: null,
  checkinCount: 0,
  avgRating: null,
  ratingCount: 0,
  retired: false,
  updatedAt: new Date(0).toISOString(),
};

/** The routes that ship inside the app and the server. */
export const bundledRoutes: readonly Route[] = rows.map((row) => ({ ...row, ...beforeAnySync }));
