import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { BACKUP_MAX_DAYS } from '@cengia/core/sync';
import { addDays } from 'date-fns/addDays';

import { type Context, openContext } from '../../context';
import { DATABASE_FILE } from '../../db/open';
import { inTransaction } from '../../db/transaction';
import { flushFolder } from '../../disk';
import { features } from '..';
import { purgeDeleted } from '../account/purge';
import { photoByMedia } from '../photos/queries';
import { photoRecords } from '../photos/records';
import { sweepMedia } from '../photos/removal';
import {
  backupName,
  backupsFolder,
  finishedBackups,
  removeExpiredBackups,
  UNFINISHED,
} from './folders';
import { copyMedia } from './media';

interface BackupReport {
  folder: string;
  /** Photos that the server shows although their files are lost. */
  photosWithoutFiles: number;
}

/** Returns the number of photos without files. */
async function fillBackup(live: Context, folder: string): Promise<number> {
  // One read transaction: the copy is of one instant, and no writer waits for it.
  live.db.$client.prepare('VACUUM INTO ?').run(join(folder, DATABASE_FILE));

  const copy = openContext(folder, live.now);

  try {
    const [sharingWith] = finishedBackups(live.dataDir);
    const missing = await copyMedia(copy, { from: live.dataDir, sharingWith });
    let photosWithoutFiles = 0;

    for (const photo of missing) {
      const deletedMeanwhile = !photoByMedia(live, photo.mediaId);

      if (deletedMeanwhile) inTransaction(copy.db, () => photoRecords.remove(copy, photo));
      else if (photo.status !== 'pending') photosWithoutFiles++;
    }

    // No purge will visit the copy later, so it gets the one that is due by its last day.
    await purgeDeleted({ ...copy, now: () => addDays(live.now(), BACKUP_MAX_DAYS) }, features);
    await sweepMedia(copy);

    return photosWithoutFiles;
  } finally {
    copy.db.$client.close();
  }
}

/** Copies the database and the media, while the server goes on changing both. */
export async function backUp(ctx: Context): Promise<BackupReport> {
  removeExpiredBackups(ctx);

  const folder = join(backupsFolder(ctx.dataDir), backupName(ctx.now()));
  const unfinished = folder + UNFINISHED;
  mkdirSync(unfinished, { recursive: true, mode: 0o700 });

  try {
    const photosWithoutFiles = await fillBackup(ctx, unfinished);

    // Under the write lock, so that no deletion is being noted in the folder as it moves.
    inTransaction(ctx.db, () => renameSync(unfinished, folder));
    await flushFolder(backupsFolder(ctx.dataDir));

    return { folder, photosWithoutFiles };
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
}
