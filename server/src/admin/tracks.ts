import { GPX_MAX_MEGABYTES, GpxReader } from '@cengia/core/tracks';
import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { importOsmTracks } from '../features/tracks/osm/importTracks';
import { overpassQuery } from '../features/tracks/osm/overpass';
import { readOsmExport } from '../features/tracks/osm/readExport';
import { attachTrack } from '../features/tracks/queries';
import { thin } from '../features/tracks/thin';
import { routes } from '../tables/routes';
import { readInput } from './readInput';
import { withCatalogue } from './storage';
import { describeImport, describeRoute } from './tracksReport';

const OSM_MAX_MEGABYTES = 200;

interface ImportOptions {
  route?: string;
  allowFar?: boolean;
  verbose?: boolean;
}

function importGpx(ctx: Context, files: string[], routeId: string, allowFar?: boolean): string {
  const [file] = files;
  if (!file || files.length > 1) throw new Error('--route takes one GPX file');

  const route = ctx.db.select().from(routes).where(eq(routes.id, routeId)).get();
  if (!route) throw new Error(`No route has the id "${routeId}". A route's link ends in its id`);

  const track = readInput(file, GPX_MAX_MEGABYTES, (text) =>
    new GpxReader(thin).write(text).finish(),
  );
  const attachment = inTransaction(ctx.db, () =>
    attachTrack(ctx, { routeId, source: 'gpx', track }, { allowFar }),
  );

  return describeRoute({ routeId, missing: [], ...attachment });
}

function importFiles(ctx: Context, files: string[], options: ImportOptions): string {
  if (options.route !== undefined) return importGpx(ctx, files, options.route, options.allowFar);

  // All files are read first: a bad one changes nothing, and a route's ways can lie in several.
  const shapes = files.flatMap((file) => readInput(file, OSM_MAX_MEGABYTES, readOsmExport));

  return describeImport(importOsmTracks(ctx, shapes), options.verbose);
}

function queryForAllRoutes(ctx: Context): string {
  const rows = ctx.db.select({ facts: routes.facts }).from(routes).all();

  return overpassQuery(rows.flatMap((row) => row.facts.osm));
}

export function addTrackCommands(program: Command): void {
  const tracks = program.command('tracks').description('give routes their GPS tracks');

  tracks
    .command('query')
    .description('print the Overpass query for the lines of all routes')
    .action(() => withCatalogue((ctx) => console.log(queryForAllRoutes(ctx))));

  tracks
    .command('import')
    .description('attach lines to routes by their OpenStreetMap ids, or a GPX file to one route')
    .argument('<files...>', 'Overpass JSON, overpass-turbo GeoJSON, or one GPX file')
    .option('--route <id>', 'the route that the GPX file belongs to')
    .option('--allow-far', 'attach the GPX file even if it lies far from the route')
    .option('--verbose', 'also name the routes and the lines that found no match')
    .action((files: string[], options: ImportOptions) =>
      withCatalogue((ctx) => console.log(importFiles(ctx, files, options))),
    );
}
