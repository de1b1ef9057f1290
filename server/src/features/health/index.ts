import { existsSync } from 'node:fs';
import { statfs } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { backupsFolder } from '../../backupFolders';
import { Refusal } from '../../http/refusal';
import type { Feature } from '../feature';
import { mediaFolder, requireMedia } from '../photos/storage';

/** With less, the next photo or large write may not fit. */
const FREE_MIN_BYTES = 20_000_000;

const check = {
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server can read its data and has room for more',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
} as const;

async function requireRoom(what: string, folder: string): Promise<void> {
  const { bavail, bsize } = await statfs(folder);

  if (bavail * bsize < FREE_MIN_BYTES) {
    throw new Refusal(503, 'disk_full', `The disk of the ${what} is full`);
  }
}

export const healthFeature: Feature = {
  serve(api) {
    const { ctx } = api;
    const backups = backupsFolder(ctx.dataDir);

    api.handle(check, async () => {
      ctx.db.get(sql`select 1 from sqlite_schema`);
      requireMedia(ctx);

      await requireRoom('database', ctx.dataDir);
      await requireRoom('photos', mediaFolder(ctx, 'received'));
      if (existsSync(backups)) await requireRoom('backups', backups);

      return { status: 'ok' as const };
    });
  },
};
