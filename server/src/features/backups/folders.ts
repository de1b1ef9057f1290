import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { BACKUP_MAX_DAYS } from '@cengia/core/sync';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';

import type { Context } from '../../context';

/** Housekeeping comes round hourly, and must not be late. */
const KEPT_HOURS = BACKUP_MAX_DAYS * 24 - 2;

export const UNFINISHED = '.partial';

const BACKUP_NAME = /^\d{8}T\d{6}\.\d{3}Z/;

export function backupsFolder(dataDir: string): string {
  return join(dataDir, 'backups');
}

/** The name carries the time, which a copy to another disk would lose from the files. */
export function backupName(madeAt: Date): string {
  return madeAt.toISOString().replace(/[-:]/g, '');
}

interface Backup {
  folder: string;
  madeAt: Date;
}

/** Newest first, unfinished ones included. */
export function listBackups(dataDir: string): Backup[] {
  const parent = backupsFolder(dataDir);
  const names = existsSync(parent) ? readdirSync(parent).sort().reverse() : [];

  return names.flatMap((name) => {
    const time = BACKUP_NAME.exec(name)?.[0];

    return time ? { folder: join(parent, name), madeAt: parseISO(time) } : [];
  });
}

export function finishedBackups(dataDir: string): string[] {
  return listBackups(dataDir)
    .map((backup) => backup.folder)
    .filter((folder) => !folder.endsWith(UNFINISHED));
}

export function removeExpiredBackups(ctx: Context): void {
  const cutOff = subHours(ctx.now(), KEPT_HOURS);

  for (const { folder, madeAt } of listBackups(ctx.dataDir)) {
    if (madeAt <= cutOff) rmSync(folder, { recursive: true, force: true });
  }
}
