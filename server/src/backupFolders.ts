import { existsSync, readdirSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { BACKUP_MAX_DAYS } from '@cengia/core/sync';
import { parseISO } from 'date-fns/parseISO';
import { subHours } from 'date-fns/subHours';

import type { Context } from './context';
import { removeGently } from './disk';

/** Housekeeping comes round hourly, and must not be late. */
const KEPT_HOURS = BACKUP_MAX_DAYS * 24 - 2;

export const UNFINISHED = '.partial';

const BACKUP_NAME = /^(\d{8}T\d{6}\.\d{3}Z)/;
const JOURNAL_NAME = /^withdrawn-after-(\d{8}T\d{6}\.\d{3}Z)$/;

export function backupsFolder(dataDir: string): string {
  return join(dataDir, 'backups');
}

/** The name carries the time, which a copy to another disk would lose from the files. */
export function backupName(madeAt: Date): string {
  return madeAt.toISOString().replace(/[-:]/g, '');
}

interface Dated {
  path: string;
  madeAt: Date;
}

function listDated(parent: string, pattern: RegExp): Dated[] {
  const names = existsSync(parent) ? readdirSync(parent).sort().reverse() : [];

  return names.flatMap((name) => {
    const time = pattern.exec(name)?.[1];

    return time ? { path: join(parent, name), madeAt: parseISO(time) } : [];
  });
}

/** Newest first, unfinished ones included. */
export function listBackups(dataDir: string): Dated[] {
  return listDated(backupsFolder(dataDir), BACKUP_NAME);
}

export function finishedBackups(dataDir: string): string[] {
  return listBackups(dataDir)
    .map(({ path }) => path)
    .filter((path) => !path.endsWith(UNFINISHED));
}

/** In a folder of backups, or its mirror. Newest first. */
export function listJournals(backups: string): Dated[] {
  return listDated(backups, JOURNAL_NAME);
}

/** Not inside the backup, since earlier ones still need it if this one is thrown away. */
export function journalAfter({ path, madeAt }: Dated): string {
  return join(dirname(path), `withdrawn-after-${backupName(madeAt)}`);
}

export async function removeExpiredBackups({ dataDir, now }: Context): Promise<void> {
  const cutOff = subHours(now(), KEPT_HOURS);

  for (const { path, madeAt } of [
    ...listBackups(dataDir),
    ...listJournals(backupsFolder(dataDir)),
  ]) {
    if (madeAt <= cutOff) await removeGently(path);
  }
}
