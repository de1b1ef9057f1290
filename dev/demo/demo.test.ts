import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { conditionApi } from '@cengia/core/conditions';
import { correctionApi } from '@cengia/core/corrections';
import { groupApi } from '@cengia/core/groups';
import { moderationApi } from '@cengia/core/moderation';
import { photoApi } from '@cengia/core/photos';
import { PERIODS, rankingApi, SUBJECT_TYPES } from '@cengia/core/rankings';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { checkIns } from '@cengia/server/tables/checkins';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { recordsOf } from '../../test/support/records';
import { startTestServer, type TestServer } from '../../test/support/testServer';
import { DEMO_ACCOUNTS } from '../server/accounts';
import { addDemoData, DONE_FILE } from '.';
import { DEMO_ROUTES } from './routes';

/** The emptiest moment there is: in Rome, a week and a month are ten minutes old. */
const MONDAY_THE_FIRST = new Date('2027-01-31T23:10:00Z');

const { seasoned, moderator, newcomer } = DEMO_ACCOUNTS;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ demoData: true, now: () => MONDAY_THE_FIRST });
}, 120_000);

afterAll(() => server.stop());

function countRows(): Record<string, unknown> {
  const sqlite = server.ctx.db.$client;
  const tables = sqlite
    .prepare<[], string>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'sessions'",
    )
    .pluck()
    .all();

  return Object.fromEntries(
    tables.map((name) => [name, sqlite.prepare(`SELECT count(*) FROM "${name}"`).pluck().get()]),
  );
}

it('fills the rankings of this and the last week and month', async () => {
  for (const day of ['2027-02-01', '2027-01-31']) {
    for (const period of PERIODS) {
      for (const type of SUBJECT_TYPES) {
        const { items } = await server.guest(rankingApi.list, { query: { period, type, day } });

        expect(items.length).toBeGreaterThanOrEqual(6);
      }
    }
  }
});

it('gives the seasoned member five seasons, and the newcomer nothing', async () => {
  const [me] = await recordsOf(server.member(seasoned.name), 'me');
  const years = (await recordsOf(server.member(seasoned.name), 'checkIn')).map(({ date }) =>
    date.slice(0, 4),
  );
  const notices = await recordsOf(server.member(seasoned.name), 'notice');

  expect(new Set(years).size).toBeGreaterThanOrEqual(5);
  expect(me?.badges).toHaveLength(4);
  expect(new Set(notices.map(({ read }) => read))).toEqual(new Set([true, false]));

  for (const type of ['checkIn', 'list', 'favourite', 'photo', 'review', 'tip', 'group'] as const) {
    expect(await recordsOf(server.member(seasoned.name), type)).not.toEqual([]);
    expect(await recordsOf(server.member(newcomer.name), type)).toEqual([]);
  }
});

it("fills the feed of the seasoned member's own group", async () => {
  const owner = server.member(seasoned.name);
  const group = (await recordsOf(server.member(seasoned.name), 'group')).find(
    ({ ownerId }) => ownerId === owner.id,
  );
  const { items } = await owner.call(groupApi.feed, {
    params: { id: String(group?.id) },
    query: {},
  });

  expect(new Set(items.map(({ userId }) => userId)).size).toBe(6);
});

it('gives a route photos of both shapes, reviews, tips and conditions', async () => {
  const tower = { params: { id: DEMO_ROUTES.tower.id }, query: {} };
  const { items: photos } = await server.guest(photoApi.gallery, tower);

  expect(photos.filter(({ featured }) => featured)).toHaveLength(3);
  expect(new Set(photos.map(({ width, height }) => width > height)).size).toBe(2);

  for (const endpoint of [reviewApi.ofRoute, tipApi.ofRoute, conditionApi.ofRoute]) {
    expect((await server.guest(endpoint, tower)).items.length).toBeGreaterThanOrEqual(3);
  }
});

it('reports conditions on no real route', () => {
  const all = server.ctx.db.select().from(checkIns).all();
  const reported = all.filter(({ conditions }) => conditions.length > 0);

  expect(new Set(reported.map(({ routeId }) => routeId))).toEqual(
    new Set([DEMO_ROUTES.tower.id, DEMO_ROUTES.ledges.id]),
  );
});

it('leaves work for the moderator', async () => {
  const { call } = server.member(moderator.name);

  expect((await call(moderationApi.queue, { query: {} })).items).toHaveLength(3);
  expect((await call(correctionApi.waiting, { query: {} })).items).toHaveLength(2);
});

it('adds nothing twice, whether or not the first start got to its end', async () => {
  const before = countRows();

  await addDemoData(server, true);
  rmSync(join(server.ctx.dataDir, DONE_FILE));
  await addDemoData(server, true);

  expect(countRows()).toEqual(before);
  expect(server.ctx.now()).toEqual(MONDAY_THE_FIRST);
}, 120_000);
