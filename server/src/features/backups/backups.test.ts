import { existsSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@cengia/core/account';
import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { photoApi } from '@cengia/core/photos';
import { routeApi } from '@cengia/core/routes';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { DATABASE_FILE } from '../../db/open';
import { photoRecords } from '../photos/records';
import { sweepMedia } from '../photos/removal';
import { backUp } from './backUp';
import { replacedFolder } from './folderLock';
import { restore } from './restore';

let server: TestServer;
let dataDir: string;
let ada: TestMember;

beforeEach(async () => {
  server = await serverForTest();
  dataDir = server.ctx.dataDir;
  ada = server.member('Ada');
});

async function restartFrom(backup: string): Promise<TestServer> {
  await server.app.close();
  await restore(dataDir, backup);

  return serverForTest({ dataDir });
}

async function galleryOn({ guest }: TestServer): Promise<string[]> {
  const gallery = await guest(photoApi.gallery, { params: TRIDENTINA, query: {} });

  return gallery.items.map((photo) => photo.id);
}

describe('a backup', () => {
  it('leaves out a photo that is deleted between the copies of database and media', async () => {
    const [kept, deleted] = [await sharePhoto(ada), await sharePhoto(ada)];
    await photosProcessed(server);

    const backup = backUp(server.ctx);
    photoRecords.remove(server.ctx, deleted);
    await sweepMedia(server.ctx);

    expect(await galleryOn(await restartFrom((await backup).folder))).toEqual([kept.id]);
  });

  it('takes no more space for a photo that an earlier one holds', async () => {
    const { mediaId } = await sharePhoto(ada);
    await photosProcessed(server);

    await backUp(server.ctx);
    const { folder } = await backUp(server.ctx);

    expect(statSync(join(folder, 'media/full', mediaId)).nlink).toBe(2);
  });

  it.each([
    ['is kept for 29 days', '2026-03-30T12:00:00Z', true],
    ['is gone before 30 days are over, although no other was made', '2026-03-31T11:00:00Z', false],
  ])('%s', async (_what, later, isKept) => {
    server.setTime('2026-03-01T12:00:00Z');
    const { folder } = await backUp(server.ctx);

    await serverForTest({ dataDir, now: () => new Date(later) });

    expect(existsSync(folder)).toBe(isKept);
  });
});

describe('a restore', () => {
  it('has phones fetch their records and every route again', async () => {
    const { folder } = await backUp(server.ctx);
    await ada.call(checkInApi.create, { body: aCheckIn() });
    const { epoch } = await ada.call(syncApi.pull, { query: {} });
    const seen = (await server.guest(routeApi.changed, { query: {} })).items;

    const { call } = (await restartFrom(folder)).member('Ada');
    const changed = await call(routeApi.changed, { query: { since: seen.at(-1)?.updatedAt } });

    expect(await call(meApi.get, {})).toMatchObject({ id: ada.id, stats: { completedCount: 0 } });
    expect((await call(syncApi.pull, { query: {} })).epoch).toBeGreaterThan(epoch);
    expect(changed.items).toHaveLength(seen.length);
  });

  it('brings back no deleted account, even when the database that knew of it is ruined', async () => {
    await sharePhoto(ada);
    await photosProcessed(server);
    const ben = server.member('Ben');
    const { folder } = await backUp(server.ctx);

    await ada.call(accountApi.remove, {});
    await server.app.close();
    writeFileSync(join(dataDir, DATABASE_FILE), 'What a failing disk left of it');
    const restored = await restartFrom(folder);

    expect(restored.member('Ada').id).not.toBe(ada.id);
    expect(restored.member('Ben').id).toBe(ben.id);
    expect(await galleryOn(restored)).toEqual([]);
    expect(readdirSync(join(dataDir, 'media/full'))).toEqual([]);
  });

  it("learns of deleted accounts from a later release's database too", async () => {
    const { folder } = await backUp(server.ctx);
    await ada.call(accountApi.remove, {});
    rmSync(join(folder, 'deleted-since'));
    server.ctx.db.$client.exec('update __drizzle_migrations set created_at = created_at + 1');

    expect((await restartFrom(folder)).member('Ada').id).not.toBe(ada.id);
  });

  it.each<[string, (folder: string) => void]>([
    ['not a database', (folder) => writeFileSync(join(folder, DATABASE_FILE), 'Half a download')],
    ['damaged', (folder) => writeFileSync(join(folder, DATABASE_FILE), '')],
    ['photos lack', (folder) => rmSync(join(folder, 'media'), { recursive: true })],
  ])('changes nothing when the backup is bad: %s', async (reason, spoil) => {
    await sharePhoto(ada);
    await photosProcessed(server);
    const { folder } = await backUp(server.ctx);
    const ben = server.member('Ben');
    spoil(folder);

    await expect(restartFrom(folder)).rejects.toThrow(reason);
    expect((await serverForTest({ dataDir })).member('Ben').id).toBe(ben.id);
  });

  it('keeps the server from starting when it was cut short, until it is run again', async () => {
    const { folder } = await backUp(server.ctx);
    mkdirSync(replacedFolder(dataDir));

    await expect(serverForTest({ dataDir })).rejects.toThrow('A restore was cut short');
    expect((await restartFrom(folder)).member('Ada').id).toBe(ada.id);
  });
});
