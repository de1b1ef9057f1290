import { spawnSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { checkInApi } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { syncApi } from '@cengia/core/sync';
import { sessions } from '@cengia/server/tables/auth';
import { beforeEach, describe, expect, it } from 'vitest';

import { aCheckIn } from '../support/factories';
import { sharePhoto } from '../support/photos';
import { Host, withOwnMounts } from './host';

const canMount = spawnSync(...withOwnMounts('mount -t tmpfs none /tmp')).status === 0;

// Some containers, and systems other than Linux, give a process no mounts of its own.
describe.runIf(canMount)('on its disks, the server', () => {
  let host: Host;
  let token: string;
  let mediaId: string;

  beforeEach(async () => {
    host = await Host.install();
    const server = await host.start();
    token = host.signIn('Ada');
    ({ mediaId } = await sharePhoto({ call: server.clientFor(token) }));
    await expect
      .poll(() => readdirSync(join(host.dataDir, 'media/received')), { timeout: 30_000 })
      .toEqual([]);

    server.process.kill();
    await server.ended;
  });

  it('goes on reading when data and log fill one, says so, and recovers by itself', async () => {
    // The first request of a member who returns writes a new expiry.
    const expiresAt = new Date(Date.now() + 3_600_000).toISOString();
    host.inDatabase(({ db }) => db.update(sessions).set({ expiresAt }).run());

    host.mounts = `mkdir small && mount -t tmpfs -o size=40m none small && cp -a data/. small &&
      mount --bind small data && touch data/log && (tail -f --pid=$$ data/log &) &&
      exec >> data/log 2>&1`;

    const server = await host.start();
    const call = server.clientFor(token);
    const health = async (): Promise<unknown> => (await fetch(`${server.url}/health`)).json();
    const filler = `/proc/${server.process.pid}/root${host.dataDir}/filler`;

    expect(() => writeFileSync(filler, Buffer.alloc(50_000_000))).toThrow('ENOSPC');

    // More lines than the log's last block has room for.
    for (let read = 0; read < 30; read++) await call(meApi.get, {});
    expect((await call(syncApi.pull, { query: {} })).items).not.toEqual([]);
    await expect(call(checkInApi.create, { body: aCheckIn() })).rejects.toMatchObject({
      status: 500,
    });
    expect(await health()).toMatchObject({ code: 'disk_full' });

    rmSync(filler);

    await call(meApi.edit, { body: { displayName: 'Ada Rossi' } });
    expect(await health()).toEqual({ status: 'ok' });
    await expect.poll(server.log).toContain('"method":"PUT"');
  });

  it('does not start on one that it cannot write', async () => {
    host.mounts = 'mount --bind -o ro data/media data/media';

    await expect(host.start()).rejects.toThrow(`Cannot write to ${host.dataDir}/media`);
  });

  it('has its photos restored to one that is mounted at media', async () => {
    await host.admin('backup');
    host.mounts = 'mkdir photos && mount --bind photos data/media';

    await host.admin('restore', 'latest');

    expect(readdirSync(join(host.folder, 'photos/full'))).toEqual([mediaId]);
  });
});
