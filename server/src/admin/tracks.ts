import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { inTransaction } from '../db/transaction';
import { importSurveyTracks } from '../features/tracks/osm/importSurvey';
import { importOsmTracks } from '../features/tracks/osm/importTracks';
import { overpassQuery } from '../features/tracks/osm/overpass';
import { readOsmExport } from '../features/tracks/osm/readExport';
import { attachTrack } from '../features/tracks/queries';
import { routes } from '../tables/routes';
import { readInput } from './readInput';
import { withCatalogue } from './storage';
import { isFolder, readGpxFile, readSurveyFolder } from './tracksFolder';
import { describeImport, describeLeftOut, describeRoute } from './tracksReport';

const OSM_MAX_MEGABYTES = 200;

const SURVEY_FIRST =
  'This is a map extract. Run "npm run survey -- EXTRACT --tracks FOLDER", and import that folder';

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

  const track = readGpxFile(file);
  const attachment = inTransaction(ctx.db, () =>
    attachTrack(ctx, { routeId, source: 'gpx', track }, { allowFar }),
  );

  return describeRoute({ routeId, ...attachment }) + describeLeftOut(track.leftOut);
}

function importFolders(ctx: Context, folders: string[], verbose?: boolean): string {
  const result = importSurveyTracks(ctx, new Map(folders.flatMap(readSurveyFolder)));

  const unmatched = {
    'Routes with no file': result.withoutLine,
    'Files that belong to no route': result.unclaimed,
  };

  return describeImport(result.matched, unmatched, verbose);
}

function importExports(ctx: Context, files: string[], verbose?: boolean): string {
  const shapes = files.flatMap((file) => readInput(file, OSM_MAX_MEGABYTES, readOsmExport));
  const result = importOsmTracks(ctx, shapes);

  const unmatched = {
    'Routes whose lines are not in these files': result.notInExport,
    'Routes with no OpenStreetMap way or relation': result.withoutIds,
    'Lines that belong to no route': result.unclaimed,
  };

  return describeImport(result.matched, unmatched, verbose);
}

/** All files are read first: a bad one changes nothing, and a route's ways can lie in several. */
function importFiles(ctx: Context, paths: string[], options: ImportOptions): string {
  const extract = paths.find((path) => /\.pbf$/i.test(path));
  if (extract) throw new Error(`${extract}: ${SURVEY_FIRST}`);

  if (options.route !== undefined) return importGpx(ctx, paths, options.route, options.allowFar);

  return paths.every(isFolder)
    ? importFolders(ctx, paths, options.verbose)
    : importExports(ctx, paths, options.verbose);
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
    .description("attach OpenStreetMap's lines to routes, or a GPX file to one route")
    .argument(
      '<paths...>',
      "the survey's folder of tracks, Overpass JSON, overpass-turbo GeoJSON, or one GPX file",
    )
    .option('--route <id>', 'the route that the GPX file belongs to')
    .option('--allow-far', 'attach the GPX file even if it lies far from the route')
    .option('--verbose', 'name every route, and the lines that found no match')
    .action((paths: string[], options: ImportOptions) =>
      withCatalogue((ctx) => console.log(importFiles(ctx, paths, options))),
    );
}
