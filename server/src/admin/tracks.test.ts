import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundledRoutes } from '@cengia/core/catalogue';
import type { Route } from '@cengia/core/routes';
import { readGpx, trackApi, writeGpx } from '@cengia/core/tracks';
import { beforeEach, describe, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../test/support/factories';
import { aGpxTrack, pointsAt } from '../../../test/support/gpx';
import { runAdmin } from '../../../test/support/runAdmin';
import { serverForTest } from '../../../test/support/serverForTest';
import type { TestServer } from '../../../test/support/testServer';

let server: TestServer;

beforeEach(async () => {
  server = await serverForTest();
});

function importFile(name: string, text: string, ...options: string[]): ReturnType<typeof runAdmin> {
  const { dataDir } = server.ctx;
  writeFileSync(join(dataDir, name), text);

  return runAdmin(dataDir, 'tracks', 'import', name, ...options);
}

describe('an operator, while the server runs', () => {
  it('attaches a GPX file, which stays when the next is refused in one line', async () => {
    const { id } = TRIDENTINA;
    const file = aGpxTrack(pointsAt([46.545, 46.546]));

    expect(importFile('climb.gpx', file, '--route', id)).toMatchObject({
      status: 0,
      stdout: `added     ${id}: 111 m\n`,
    });
    expect(importFile('page.gpx', '<html></html>', '--route', id)).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^error: page\.gpx: This is a web page.*\n$/),
    });

    expect(readGpx(await server.guest(trackApi.download, { params: { id } }))).toEqual(
      readGpx(file),
    );
  });

  it("loads the survey's folder, all or nothing, and never over a chosen file", async () => {
    const { dataDir } = server.ctx;
    const other = bundledRoutes[0] as Route;
    mkdirSync(join(dataDir, 'lines'));

    for (const id of [TRIDENTINA.id, other.id, 'it-nowhere']) {
      const { lat, lng } = other;
      const segments = [[lat, lat + 0.002].map((north) => ({ lat: north, lng, heightM: null }))];
      writeFileSync(join(dataDir, `lines/${id}.gpx`), writeGpx(id, { segments, creditsOsm: true }));
    }

    importFile('lines/watch.gpx', aGpxTrack(pointsAt([46.545, 46.546])), '--route', TRIDENTINA.id);

    expect(runAdmin(dataDir, 'tracks', 'import', 'lines')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining("watch.gpx: This line is not OpenStreetMap's"),
    });

    rmSync(join(dataDir, 'lines/watch.gpx'));
    const report = runAdmin(dataDir, 'tracks', 'import', 'lines', '--verbose').stdout;

    expect(report).toContain(`added     ${other.id}: 223 m`);
    expect(report).toContain(`kept      ${TRIDENTINA.id}: it has a track from a GPX file`);
    expect(report).toContain('Files that belong to no route: 1\n  it-nowhere\n');

    expect(runAdmin(dataDir, 'tracks', 'import', 'lines').stdout).toMatch(
      /^kept .*\nRoutes matched: 2 \(0 added, 0 replaced, 1 unchanged, 1 kept/,
    );

    const served = await server.guest(trackApi.download, { params: { id: other.id } });
    expect(readGpx(served).creditsOsm).toBe(true);
  });

  it('is sent to the survey with a map extract', () => {
    expect(importFile('alps.osm.pbf', 'OSMHeader')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('npm run survey -- EXTRACT --tracks FOLDER'),
    });
  });

  it('gets the Overpass query, imports its answer and reads what matched', () => {
    const query = runAdmin(server.ctx.dataDir, 'tracks', 'query').stdout;
    expect(query).toMatch(/^\[out:json\].*way\(id:[\d,]*38424728.*out geom;\n$/s);

    const geometry = [46.545, 46.546].map((lat) => ({ lat, lon: 11.825 }));
    const elements = [38424728, 7].map((id) => ({ type: 'way', id, geometry }));
    const report = importFile('answer.json', JSON.stringify({ elements }), '--verbose').stdout;

    expect(report).toContain('Routes matched: 1 (1 added, 0 replaced');
    expect(report).toContain('Lines that belong to no route: 1\n  w7\n');
  });
});
