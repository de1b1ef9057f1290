import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@cengia/core/account';
import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { photoApi } from '@cengia/core/photos';
import { routeApi } from '@cengia/core/routes';
import Sqlite from 'better-sqlite3';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import { doEverything } from '../../../../test/support/busyMember';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { features } from '..';

const NAME = 'Zenobia';

let server: TestServer;
let member: TestMember;
let traces: string[];

function betrays(content: string | Buffer): boolean {
  return traces.some((trace) => content.includes(trace));
}

function tablesWithTraces(): string[] {
  const client = server.ctx.db.$client;
  const names = client.prepare<[], string>(
    "select name from sqlite_schema where type = 'table' order by name",
  );

  return names
    .pluck()
    .all()
    .filter((table) => betrays(JSON.stringify(client.prepare(`select * from "${table}"`).all())));
}

function filesWithTraces(): string[] {
  return readdirSync(server.ctx.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => betrays(path) || betrays(readFileSync(path)));
}

async function keepHouseOn(day: string, time = '12:00'): Promise<void> {
  server.setTime(`${day}T${time}:00Z`);
  for (const feature of features) await feature.tidy?.(server.ctx, features);
}

beforeEach(async () => {
  // The test's own clock too, by which the member dates their climbs.
  vi.setSystemTime('2027-07-01T10:00:00Z');
  onTestFinished(() => void vi.useRealTimers());

  server = await serverForTest();

  traces = await doEverything(server, NAME);
  member = server.member(NAME);
});

it('at once revokes every sign-in, and removes all that the member made', async () => {
  const otherPhone = server.member(NAME);
  const params = { id: TRIDENTINA.id };

  await member.call(accountApi.remove, {});

  await expect(otherPhone.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
  expect(await server.guest(routeApi.get, { params })).toMatchObject({
    checkinCount: 0,
    avgRating: null,
  });
  expect((await server.guest(photoApi.gallery, { params, query: {} })).items).toMatchObject([
    { likeCount: 0 },
  ]);
  expect(tablesWithTraces()).toEqual(['changes', 'discarded_media', 'receipts', 'users']);
});

it('makes a new account for someone who signs in again', async () => {
  await member.call(accountApi.remove, {});
  const me = await server.member(NAME).call(meApi.get, {});

  expect(me.id).not.toBe(member.id);
  expect(me).toMatchObject({ reputation: 0, badges: [] });
});

it('leaves nothing of the member in any table or file after the purge', async () => {
  expect(filesWithTraces().length).toBeGreaterThan(2);

  await member.call(accountApi.remove, {});

  await keepHouseOn('2027-07-15');

  expect(tablesWithTraces()).toEqual([]);
  expect(filesWithTraces()).toEqual([]);
  expect(server.ctx.db.$client.pragma('foreign_key_check')).toEqual([]);
});

it("keeps a block's tombstone for a week, even through another member's purge", async () => {
  await server.member('Earlier').call(accountApi.remove, {});
  await keepHouseOn('2027-07-10');
  await member.call(accountApi.remove, {});

  await keepHouseOn('2027-07-15');
  expect(tablesWithTraces()).toContain('changes');

  await keepHouseOn('2027-07-24');
  expect(tablesWithTraces()).toEqual([]);
});

it('purges by night where it can, since writes wait for it', async () => {
  await member.call(accountApi.remove, {});

  await keepHouseOn('2027-07-14', '19:30');
  expect(tablesWithTraces()).toContain('users');

  await keepHouseOn('2027-07-15', '02:30');
  expect(tablesWithTraces()).toEqual([]);
});

/** As a backup does. The purge cannot end until it is closed, and gives up after five seconds. */
function startLongRead(): Sqlite.Database {
  return new Sqlite(server.ctx.db.$client.name).exec('BEGIN; SELECT * FROM users');
}

it('answers reads while the purge rewrites the database, and tells writes when to come back', async () => {
  const ada = server.member('Ada');
  await member.call(accountApi.remove, {});

  const longRead = startLongRead();
  const purge = keepHouseOn('2027-07-15');
  await expect.poll(() => server.ctx.db.$client.pragma('query_only', { simple: true })).toBe(1);

  const checkIn = (): Promise<unknown> => ada.call(checkInApi.create, { body: aCheckIn() });
  await expect(checkIn()).rejects.toMatchObject({ status: 503, retryAfterMs: 30_000 });
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 0 });

  longRead.close();
  await purge;
  await checkIn();
  expect(await ada.call(meApi.get, {})).toMatchObject({ reputation: 10 });
});

it('finishes at the next round a purge that was cut short', async () => {
  await member.call(accountApi.remove, {});

  const longRead = startLongRead();
  await expect(keepHouseOn('2027-07-15')).rejects.toThrow('A long read');
  longRead.close();

  await keepHouseOn('2027-07-16');
  expect(filesWithTraces()).toEqual([]);
});
