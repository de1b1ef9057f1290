import { type FactChanges, type Question, routeApi } from '@cengia/core/routes';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { aNewRoute } from '../../../../test/support/corrections';
import { startTestServer, type TestServer } from '../../../../test/support/testServer';
import { attachTrack } from '../tracks/queries';

// In the Sarntal, well away from real routes and from the border.
const SPOT = { lat: 46.64, lng: 11.36, region: 'Trentino-Alto Adige' };
const FIGURES = { gainM: 500, altMaxM: 2400, durationMin: 120 };
const ROUTE = { ...aNewRoute(), ...SPOT, ...FIGURES, name: 'Ferrata della Prova Lunga' };

let server: TestServer;

async function ask(changes: FactChanges, more: object = {}): Promise<Question[]> {
  const body = { id: ROUTE.id, changes, ...more };

  return (await server.member('Mara', 'moderator').call(routeApi.question, { body })).questions;
}

function askOfNew(changes: FactChanges): Promise<Question[]> {
  const { id, ...facts } = aNewRoute();

  return ask({ ...facts, ...SPOT, ...changes }, { id });
}

beforeAll(async () => {
  server = await startTestServer();
  await server.member('Mara', 'moderator').call(routeApi.create, { body: ROUTE });

  const segments = [[0, 0.005].map((step) => ({ ...SPOT, lat: SPOT.lat + step, heightM: null }))];
  const track = { segments, creditsOsm: false };
  attachTrack(server.ctx, { routeId: ROUTE.id, source: 'gpx', track });
});

afterAll(() => server.stop());

it.each<[FactChanges, Partial<Question>]>([
  [{ gainM: 1500 }, { kind: 'far_figure', fact: 'gainM', last: 500, given: 1500 }],
  [{ altMaxM: 240 }, { kind: 'far_figure', fact: 'altMaxM' }],
  [{ difficulty: 5 }, { kind: 'far_figure', fact: 'difficulty' }],
  [{ country: 'AT' }, { kind: 'wrong_country', given: 'AT', found: 'IT' }],
  [{ region: 'Südtirol' }, { kind: 'new_region', nearby: 'Trentino-Alto Adige' }],
  [{ lat: 46.62 }, { kind: 'off_track', distanceM: 2226 }],
])('questions %o', async (changes, question) => {
  expect(await ask(changes)).toMatchObject([question]);
});

it.each<FactChanges>([
  { gainM: 560, durationMin: 150, difficulty: 4 },
  { gainM: null, lengthM: 900 },
  { region: 'trentino alto adige' },
  { name: 'Prova Lunga' },
  { lat: 46.646 },
])('lets %o pass', async (changes) => {
  expect(await ask(changes)).toEqual([]);
});

it.each(['Via ferrata Prova Lunga', 'lunga prova', 'Provaklettersteig'])(
  'questions a second route called %s in that place, but not elsewhere',
  async (name) => {
    expect(await askOfNew({ name, lat: 46.65 })).toMatchObject([
      { kind: 'same_route', routeId: ROUTE.id },
    ]);
    expect(await askOfNew({ name, lat: 46.75 })).toEqual([]);
  },
);

it('lets a neighbour of another name pass, and either country on a border ridge', async () => {
  const zugspitze = { lat: 47.4211, lng: 10.9853 };

  expect(await askOfNew({ name: 'Ferrata della Prova Corta' })).toEqual([]);
  expect(await askOfNew({ ...zugspitze, country: 'AT', region: 'Tirol' })).toEqual([]);
  expect(await askOfNew({ ...zugspitze, country: 'DE', region: 'Bayern' })).toEqual([]);
});

it('shows what has changed since the form was opened', async () => {
  expect(
    await ask({ gainM: 520, hut: 'Test hut' }, { basedOn: { gainM: 480, hut: null } }),
  ).toEqual([{ kind: 'edit_conflict', current: { gainM: 500 } }]);
});
