import { Command } from 'commander';

import { SHIPPED_CATALOGUE } from './catalogue';
import { measureCatalogue } from './measure';
import { progressOn } from './progress';
import { writeTracks } from './tracks/writeTracks';

interface Options {
  tracks?: string;
  catalogue?: string;
}

function survey(extract: string, terrain: string | undefined, options: Options): Promise<string> {
  const { tracks, catalogue = SHIPPED_CATALOGUE } = options;
  const progress = progressOn(process.stderr);

  if (tracks !== undefined) return writeTracks({ extract, catalogue, tracks }, progress);
  if (terrain !== undefined) return measureCatalogue({ extract, terrain, catalogue }, progress);

  throw new Error('Name a folder of terrain to measure the routes, or --tracks for their lines');
}

// npm runs scripts in the project's root, but the operator means paths from where they stand.
process.chdir(process.env.INIT_CWD ?? '.');

const program = new Command('npm run survey --')
  .description("Measures the catalogue's routes on a map, and rewrites their measured facts")
  .argument('<extract>', 'an OpenStreetMap extract, as .osm.pbf')
  .argument('[terrain]', 'a folder of elevation GeoTIFFs')
  .option('--tracks <folder>', 'only write a GPX file a route, which needs no terrain')
  .option('--catalogue <folder>', "work on a copy of the catalogue's data folder")
  .action(async (extract: string, terrain: string | undefined, options: Options) =>
    console.log(await survey(extract, terrain, options)),
  );

program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
