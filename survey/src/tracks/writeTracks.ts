import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { writeGpx } from '@cengia/core/tracks';

import { readCatalogue } from '../catalogue';
import { coverageOf } from '../coverage';
import { inDistricts } from '../paths/districts';
import type { Progress } from '../progress';
import { Terrain } from '../terrain/terrain';
import { trackOf } from './trackOf';

/** Writes `ID.gpx` for each route whose line the extract has, and tells how many that is. */
export async function writeTracks(
  paths: { extract: string; catalogue: string; tracks: string },
  progress: Progress,
): Promise<string> {
  const routes = readCatalogue(paths.catalogue);
  const coverage = await coverageOf(paths.extract, routes, progress);
  const { lines, covered } = coverage;
  let [done, written] = [0, 0];

  mkdirSync(paths.tracks, { recursive: true });

  for await (const [route, district] of inDistricts(coverage, new Terrain([]))) {
    const { id, name } = route.listed;
    const line = lines.get(id);
    const segments = line ? await trackOf(district, route, line) : [];

    if (segments.length > 0) {
      writeFileSync(
        join(paths.tracks, `${id}.gpx`),
        writeGpx(name, { segments, creditsOsm: true }),
      );
      written++;
    }

    progress('Tracing routes', ++done / covered.length);
  }

  return [
    `Tracks written to ${paths.tracks}: ${written}`,
    `Routes with no line in this extract: ${routes.length - written}`,
  ].join('\n');
}
