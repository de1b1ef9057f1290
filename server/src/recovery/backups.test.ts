import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@cengia/core/account';
import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { photoApi } from '@cengia/core/photos';
import { routeApi } from '@cengia/core/routes';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn, TRIDENTINA } from '../../../test/support/factories';
import { photosProcessed, sharePhoto } from '../../../test/support/photos';
import { runAdmin } from '../../../test/support/runAdmin';
import { serverForTest } from '../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../test/support/testServer';
import { finishedBackups } from '../backupFolders';
import { openContext } from '../context';
import { DATABASE_FILE } from '../db/open';
import { closeAllSessions } from '../features/auth/sessions';
import { replacedFolder } from '../features/backups/folderLock';
import { photoRecords } from '../features/photos/records';
import { sweepMedia } from '../features/photos/removal';
import { sessions } from '../tables/auth';
import { backUp } from './backUp';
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
  it('leaves out what is taken away between the copies of database and media', async () => {
    const [kept, deleted] = [await sharePhoto(ada), await sharePhoto(ada)];
    await photosProcessed(server);

    const backup = backUp(server.ctx);
    closeAllSessions(server.ctx, ada.id);
    photoRecords.remove(server.ctx, deleted);
    await sweepMedia(server.ctx);

    const restored = await restartFrom((await backup).folder);

    expect(await galleryOn(restored)).toEqual([kept.id]);
    expect(restored.ctx.db.select().from(sessions).all()).toEqual([]);
  });

  it('takes no more space for a photo that an earlier one holds', async () => {
    const { mediaId } = await sharePhoto(ada);
    await photosProcessed(server);

    await backUp(server.ctx);
    const { folder } = await backUp(server.ctx);

    expect(statSync(join(folder, 'media/full', mediaId)).nlink).toBe(2);
  });

  it("migrates neither an earlier release's database nor its copy", async () => {
    const { $client } = server.ctx.db;
    $client.exec('delete from __drizzle_migrations order by created_at desc limit 1');

    const folder = runAdmin(dataDir, 'backup').stdout.trim();

    expect(finishedBackups(dataDir)).toEqual([folder]);
    expect(() => openContext(dataDir)).toThrow('from an earlier release');
    expect(() => openContext(folder)).toThrow('from an earlier release');
  });

  it.each([
    ['is kept for 29 days', '2026-03-30T12:00:00Z', true],
    ['is gone before 30 days are over, although no other was made', '2026-03-31T11:00:00Z', false],
  ])('%s', async (_what, later, isKept) => {
    server.setTime('2026-03-01T12:00:00Z');
    const { folder } = await backUp(server.ctx);

    // It has run all the while.
    writeFileSync(join(dataDir, 'clock.json'), `{ "time": ${Date.parse(later)}, "doubtedMs": 0 }`);
    const { app } = await serverForTest({ dataDir, now: () => new Date(later) });
    await app.close();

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

  it('puts the photos right in the folder that media links to', async () => {
    const { mediaId } = await sharePhoto(ada);
    await photosProcessed(server);
    const { folder } = await backUp(server.ctx);
    await sharePhoto(ada);
    await photosProcessed(server);

    const elsewhere = join(dataDir, 'elsewhere');
    renameSync(join(dataDir, 'media'), elsewhere);
    symlinkSync(elsewhere, join(dataDir, 'media'));
    const sound = readFileSync(join(elsewhere, 'full', mediaId));
    writeFileSync(join(elsewhere, 'full', mediaId), 'What a failing disk left of it');

    await restartFrom(folder);

    expect(readdirSync(join(elsewhere, 'full'))).toEqual([mediaId]);
    expect(readFileSync(join(elsewhere, 'full', mediaId))).toEqual(sound);
  });

  it('keeps the server from starting when it was cut short, until it is run again', async () => {
    const { folder } = await backUp(server.ctx);
    mkdirSync(replacedFolder(dataDir));

    await expect(serverForTest({ dataDir })).rejects.toThrow('A restore was cut short');
    expect((await restartFrom(folder)).member('Ada').id).toBe(ada.id);
  });
});
