import { readCatalogue, readPlaces, writeMeasured, writePlaces } from './catalogue';
import { coverageOf } from './coverage';
import { type Measurement, measureRoute } from './facts/measureRoute';
import { gazetteerOf } from './gazetteer';
import { inDistricts } from './paths/districts';
import type { Progress } from './progress';
import { describeSurvey } from './report';
import { openTerrain } from './terrain/terrain';

/** Rewrites the catalogue's measured facts, once all is worked out, and tells what came of it. */
export async function measureCatalogue(
  paths: { extract: string; terrain: string; catalogue: string },
  progress: Progress,
): Promise<string> {
  const routes = readCatalogue(paths.catalogue);
  const places = readPlaces(paths.catalogue);
  const terrain = await openTerrain(paths.terrain);
  const coverage = await coverageOf(paths.extract, routes, progress);
  const { lines, covered } = coverage;
  const measurements = new Map<string, Measurement>();

  for await (const [route, district] of inDistricts(coverage, terrain)) {
    const { id } = route.listed;

    measurements.set(id, await measureRoute(district, route, lines.get(id)));
    progress('Measuring routes', measurements.size / covered.length);
  }

  writePlaces(paths.catalogue, gazetteerOf(coverage, routes, places));
  writeMeasured(
    paths.catalogue,
    routes.map((route) => ({
      ...route,
      measured: measurements.get(route.listed.id)?.row ?? route.measured,
    })),
  );

  return describeSurvey(routes, measurements);
}
