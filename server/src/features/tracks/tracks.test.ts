import { routeApi } from '@cengia/core/routes';
import { RouteIndex } from '@cengia/core/search';
import { GPX_MAX_BYTES, heightProfileOf, readGpx, trackApi } from '@cengia/core/tracks';
import { beforeEach, describe, expect, it } from 'vitest';

import { addDemoRoutes, DEMO_ROUTES } from '../../../../dev/demo/routes';
import { TRIDENTINA } from '../../../../test/support/factories';
import { aGpx, aGpxTrack, attachGpx, pointsAt } from '../../../../test/support/gpx';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { TRACK_MAX_POINTS } from './thin';

const { id } = TRIDENTINA;
const params = { id };
const FILE = aGpxTrack(pointsAt([46.545, 46.54]));

let server: TestServer;
let mara: TestMember;

const download = (): Promise<string> => server.guest(trackApi.download, { params });

beforeEach(async () => {
  server = await serverForTest();
  mara = server.member('Mara', 'moderator');
});

describe("a moderator's track", () => {
  it("is served at the route's address, as a file with its name", async () => {
    const { gpxUrl } = await attachGpx(mara, id, FILE);
    const response = await fetch(String(gpxUrl));

    expect(response.headers.get('content-type')).toContain('application/gpx+xml');
    expect(response.headers.get('content-disposition')).toContain('ferrata-brigata-tridentina.gpx');
    expect(readGpx(await response.text())).toEqual(readGpx(FILE));
  });

  it('reaches phones whenever it changes or goes, and only then', async () => {
    const first = await attachGpx(mara, id, FILE);
    expect(await attachGpx(mara, id, FILE)).toEqual(first);

    const second = await attachGpx(mara, id, aGpxTrack(pointsAt([46.545, 46.55])));
    expect(second.gpxUrl).not.toBe(first.gpxUrl);
    expect(second.updatedAt > first.updatedAt).toBe(true);

    await mara.call(trackApi.remove, { params });
    const changes = await server.guest(routeApi.changed, { query: { since: second.updatedAt } });
    expect(changes.items).toMatchObject([{ id, gpxUrl: null }]);
    await expect(download()).rejects.toMatchObject({ status: 404 });
  });

  it('is exported with no author, times or heart rate', async () => {
    const extras = '<time>2025-08-01T07:00:00Z</time><extensions><x:hr>171</x:hr></extensions>';
    const points = pointsAt([46.545, 46.54]).replaceAll('/>', `>${extras}</trkpt>`);
    const author = '<metadata><author><name>Jörg Huber</name></author></metadata>';
    const recording = aGpx(`${author}<trk><trkseg>${points}</trkseg></trk>`);

    await attachGpx(mara, id, Buffer.from(recording, 'latin1'));

    expect(await download()).not.toMatch(/Huber|author|time|171|A watch/);
  });

  it('is refused if it begins at a home a hundred kilometres away', async () => {
    const fromHome = aGpxTrack(pointsAt([47.5, 47.2, 46.9, 46.545, 46.54]));

    await expect(attachGpx(mara, id, fromHome)).rejects.toMatchObject({ code: 'track_strays' });
  });

  it('loses a stale first fix, and the moderator is told', async () => {
    const file = aGpxTrack(pointsAt([47.5, 46.545, 46.544, 46.543, 46.542]));

    expect(await attachGpx(mara, id, file)).toMatchObject({ leftOut: { points: 1 } });
  });

  it('is thinned when it is long, and keeps its ends and its summit', async () => {
    const points = Array.from({ length: 10_000 }, (_, step) => {
      const height = 3000 - Math.abs(step - 7001) / 10;

      return `<trkpt lat="${46.545 + step / 1e6}" lon="11.825"><ele>${height}</ele></trkpt>`;
    });

    await attachGpx(mara, id, aGpxTrack(points.join('')));
    const { segments } = readGpx(await download());

    expect(segments.flat().length).toBeLessThanOrEqual(TRACK_MAX_POINTS);
    expect(segments[0]?.at(-1)?.lat).toBe(46.554999);
    expect(heightProfileOf(segments)).toMatchObject({ lowestM: 2299.9, highestM: 3000 });
  });

  it('stays when the next file is refused', async () => {
    const { leftOut, ...before } = await attachGpx(mara, id, FILE);
    const crumbs = Array.from({ length: 501 }, (_, at) => pointsAt([46.545, 46.54 - at / 1e5]));

    const refusals = [
      ['<html><body>Log in</body></html>', { status: 422, code: 'gpx_web_page' }],
      [aGpxTrack(pointsAt([47, 47.1])), { message: expect.stringContaining('50.6 km') }],
      [aGpxTrack(...crumbs), { code: 'track_in_pieces' }],
    ] as const;

    for (const [file, refusal] of refusals) {
      await expect(attachGpx(mara, id, file)).rejects.toMatchObject(refusal);
    }
    await expect(attachGpx(server.member('Ada'), id, FILE)).rejects.toMatchObject({ status: 403 });

    expect(await server.guest(routeApi.get, { params })).toEqual(before);
    expect(readGpx(await download())).toEqual(readGpx(FILE));
  });

  it.each([
    [GPX_MAX_BYTES, 200],
    [GPX_MAX_BYTES + 1, 413],
  ])('of %i bytes is answered with %i', async (size, status) => {
    const response = await server.app.inject({
      method: 'PUT',
      url: `/routes/${id}/gpx`,
      headers: { authorization: `Bearer ${mara.token}`, 'content-type': 'text/xml' },
      payload: FILE.padEnd(size),
    });

    expect(response.statusCode).toBe(status);
  });
});

describe('the demo routes', () => {
  it('have tracks, and adding them again changes nothing', async () => {
    await addDemoRoutes(server);
    const before = await server.guest(routeApi.changed, { query: {} });
    await addDemoRoutes(server);

    expect(await server.guest(routeApi.changed, { query: {} })).toEqual(before);
    expect(before.items.filter((route) => route.gpxUrl).map((route) => route.id)).toEqual(
      Object.values(DEMO_ROUTES).map((route) => route.id),
    );
  });

  it('stay out of a search for real mountains', async () => {
    await addDemoRoutes(server);
    const index = new RouteIndex((await server.guest(routeApi.changed, { query: {} })).items);

    const demoRoutesFor = (words: string): unknown[] =>
      index.search(words).filter((route) => route.id.startsWith('demo-'));

    expect(demoRoutesFor('Brenta')).toEqual([]);
    expect(demoRoutesFor('Demo ferrata')).toHaveLength(3);
  });
});
