import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Context } from '@cengia/server/context';
import { DATABASE_FILE } from '@cengia/server/db/open';
import { backUp } from '@cengia/server/recovery/backUp';
import { restore } from '@cengia/server/recovery/restore';
import { onTestFinished } from 'vitest';

import { serverForTest } from './serverForTest';
import type { TestServer } from './testServer';

/** Stops a server, and gives one on the data as it was. */
export type WayBack = (server: TestServer) => Promise<TestServer>;

export async function restartAfter(server: TestServer, work: () => unknown): Promise<TestServer> {
  await server.app.close();
  await work();

  return serverForTest({ dataDir: server.ctx.dataDir });
}

/** The database is ruined first, so that only what lies beside the backups can tell of it. */
export async function byBackup(ctx: Context): Promise<WayBack> {
  const { folder } = await backUp(ctx);

  return (server) =>
    restartAfter(server, () => {
      writeFileSync(join(ctx.dataDir, DATABASE_FILE), 'What a failing disk left of it');

      return restore(ctx.dataDir, folder);
    });
}

export async function byCopyOfFolder({ dataDir }: Context): Promise<WayBack> {
  const copy = `${dataDir}-copy`;
  cpSync(dataDir, copy, { recursive: true });
  onTestFinished(() => rmSync(copy, { recursive: true }));

  return (server) =>
    restartAfter(server, () => {
      rmSync(dataDir, { recursive: true });
      cpSync(copy, dataDir, { recursive: true });
    });
}
