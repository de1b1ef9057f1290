import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { BACKUP_MAX_DAYS } from '@cengia/core/sync';
import { addDays } from 'date-fns/addDays';

import {
  backupName,
  backupsFolder,
  finishedBackups,
  listBackups,
  removeExpiredBackups,
  UNFINISHED,
} from '../backupFolders';
import { SteadyClock } from '../clock';
import { type Context, openAsItIs } from '../context';
import { releaseOf } from '../db/migrations';
import { DATABASE_FILE } from '../db/open';
import { inTransaction } from '../db/transaction';
import { flushFolder } from '../disk';
import { features } from '../features';
import { purgeDeleted } from '../features/account/purge';
import { photoRecords } from '../features/photos/records';
import { sweepMedia } from '../features/photos/removal';
import { noteLastSeq } from '../journal';
import { latestRun } from '../records/sequence';
import { copyMedia, lacksFiles, storedPhotos } from './media';

interface BackupReport {
  folder: string;
  /** Photos that the server shows although their files are lost. */
  photosWithoutFiles: number;
}

/** Returns the number of photos without files. */
async function fillBackup(live: Context, folder: string): Promise<number> {
  // One read transaction: the copy is of one instant, and no writer waits for it.
  live.db.$client.prepare('VACUUM INTO ?').run(join(folder, DATABASE_FILE));

  const copy = openAsItIs(folder, live.now);

  try {
    const [latest] = finishedBackups(live.dataDir).map((dataDir) => ({ dataDir }));
    const wanted = storedPhotos(copy);
    await copyMedia(wanted, { from: live, to: copy, sharingWith: latest });

    const stillThere = new Set(storedPhotos(live).map(({ id }) => id));
    const deletedMeanwhile = wanted.filter(({ id }) => !stillThere.has(id));

    // The copy of an earlier release's database stays as it is, for that release to restore.
    if (releaseOf(copy.db) === 'this') {
      noteLastSeq(folder, latestRun(copy).last);

      for (const photo of deletedMeanwhile) {
        inTransaction(copy.db, () => photoRecords.remove(copy, photo));
      }

      // No purge will visit the copy later, so it gets the one that is due by its last day.
      await purgeDeleted({ ...copy, now: () => addDays(live.now(), BACKUP_MAX_DAYS) }, features);
      await sweepMedia(copy);
    }

    return wanted.filter((photo) => stillThere.has(photo.id) && lacksFiles(copy, photo)).length;
  } finally {
    copy.db.$client.close();
  }
}

/** Copies the database and the media, while the server goes on changing both. */
export async function backUp(ctx: Context): Promise<BackupReport> {
  const time = new SteadyClock(ctx.dataDir, ctx.now).read();
  await removeExpiredBackups({ ...ctx, now: () => time });

  // After the last one, whatever the clock says, so that `latest` finds it.
  const [last] = listBackups(ctx.dataDir);
  const madeAt = new Date(Math.max(time.getTime(), (last?.madeAt.getTime() ?? 0) + 1));
  const folder = join(backupsFolder(ctx.dataDir), backupName(madeAt));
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
