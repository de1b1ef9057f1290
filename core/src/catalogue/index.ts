import type { Route, RouteFacts } from '../routes';
import austria from './data/at.json';
import switzerland from './data/ch.json';
import germany from './data/de.json';
import italy from './data/it.json';

/** Each is one text in the files, since Hermes would add code to the app for every array. */
type ListFact = 'altNames' | 'features' | 'trails' | 'osm' | 'modelLabelled';

type CatalogueRow = Record<'id' | ListFact, string> & Omit<RouteFacts, 'access' | ListFact>;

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

function listOf<Item extends string>(text: string): Item[] {
  return text === '' ? [] : (text.split('; ') as Item[]);
}

/** The routes that ship inside the app and the server. */
export const bundledRoutes: readonly Route[] = rows.map((row) => ({
  ...row,
  altNames: listOf(row.altNames),
  features: listOf(row.features),
  trails: listOf(row.trails),
  osm: listOf(row.osm),
  modelLabelled: listOf(row.modelLabelled),
  ...beforeAnySync,
}));
