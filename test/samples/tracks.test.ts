import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundledRoutes } from '@cengia/core/catalogue';
import { routeGpx } from '@cengia/core/guide';
import { readGpx, trackApi } from '@cengia/core/tracks';
import { importOsmTracks } from '@cengia/server/features/tracks/osm/importTracks';
import { readOsmExport } from '@cengia/server/features/tracks/osm/readExport';
import { attachTrack } from '@cengia/server/features/tracks/queries';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { validateXML } from 'xmllint-wasm';

import { TRIDENTINA } from '../support/factories';
import { attachGpx } from '../support/gpx';
import { startTestServer, type TestServer } from '../support/testServer';

// Other people's files, which the repository does not hold: gpx/ with the GPX 1.1 schema, and osm/.
const SAMPLES_DIR = process.env.SAMPLES_DIR ?? '';

const WITHOUT_A_LINE = new Map([
  ['gpxpy-unicode_with_bom.gpx', 'waypoints, but no track'],
  ['togeojson-empty_ele.gpx', 'two different points'],
  ['togeojson-empty_trk.gpx', 'no track or route'],
]);

const samplesIn = (folder: string): string[] =>
  SAMPLES_DIR ? readdirSync(join(SAMPLES_DIR, folder)) : [];

const readSample = (...path: string[]): string => readFileSync(join(SAMPLES_DIR, ...path), 'utf8');

describe.runIf(SAMPLES_DIR)('files from real devices and services', () => {
  const withALine = samplesIn('gpx').filter(
    (name) => name.endsWith('.gpx') && !WITHOUT_A_LINE.has(name),
  );
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer();
  });

  afterAll(() => server.stop());

  async function expectCleanExports(routeIds: string[]): Promise<void> {
    const xml = [];

    for (const id of routeIds) {
      const contents = await server.guest(trackApi.download, { params: { id } });

      expect(contents).not.toMatch(/<(author|time|extensions)|NaN/);
      xml.push({ fileName: `${id}.gpx`, contents });
    }

    const verdict = await validateXML({ xml, schema: readSample('gpx', 'gpx-1.1.xsd') });
    expect(verdict).toMatchObject({ valid: true, errors: [] });
  }

  it.each(withALine)('%s imports, and its export passes the schema', async (name) => {
    const track = readGpx(readSample('gpx', name));
    attachTrack(server.ctx, { routeId: TRIDENTINA.id, source: 'gpx', track }, { allowFar: true });

    await expectCleanExports([TRIDENTINA.id]);
  });

  it("every route's waypoints pass the schema, alone and with a line", async () => {
    const track = readGpx(readSample('gpx', String(withALine[0])));

    const xml = bundledRoutes.map((route, index) => ({
      fileName: `${route.id}.gpx`,
      contents: routeGpx(route, (kind) => kind, index % 100 === 0 ? track : undefined),
    }));

    const verdict = await validateXML({ xml, schema: readSample('gpx', 'gpx-1.1.xsd') });
    expect(verdict).toMatchObject({ valid: true, errors: [] });
  });

  it.each([...WITHOUT_A_LINE])('%s is refused: %s', (name, reason) => {
    expect(() => readGpx(readSample('gpx', name))).toThrow(reason);
  });

  it.each(samplesIn('osm'))('%s imports, and its exports pass the schema', async (name) => {
    const { matched } = importOsmTracks(server.ctx, readOsmExport(readSample('osm', name)));

    expect(matched).not.toEqual([]);
    expect(matched.filter((route) => route.outcome === 'refused')).toEqual([]);
    await expectCleanExports(matched.map((route) => route.routeId));
  });

  it.each([
    ['amicizia-cima-sat-o404b.gpx', 'it-amicizia'],
    ['bocchette-centrali-o305c.gpx', 'it-bocchette-centrali'],
    ['rino-pisetta-dain-piccolo-f02.gpx', 'it-rino-pisetta'],
  ])('%s fits %s, and no far route', async (name, id) => {
    const mara = server.member('Mara', 'moderator');
    const file = readSample('gpx', name);

    expect((await attachGpx(mara, id, file)).gpxUrl).toContain(id);
    await expect(attachGpx(mara, TRIDENTINA.id, file)).rejects.toMatchObject({
      code: 'track_too_far',
    });
  });
});
