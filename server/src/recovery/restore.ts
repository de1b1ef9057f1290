import { copyFileSync, existsSync, lstatSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { isNotNull } from 'drizzle-orm';

import { backupName, backupsFolder, finishedBackups, UNFINISHED } from '../backupFolders';
import { type Context, openAndMigrate } from '../context';
import { DATABASE_FILE, DATABASE_FILES, openDatabase } from '../db/open';
import { flushFolder } from '../disk';
import { readDeletions } from '../features/backups/deletions';
import { claimDataFolder, replacedFolder, stagingFolder } from '../features/backups/folderLock';
import { loadCatalogue } from '../features/routes/facts';
import { nextUpdatedAt } from '../features/routes/queries';
import { lastSeqOf, readJournal } from '../journal';
import { latestRun } from '../records/sequence';
import { users } from '../tables/members';
import { routes } from '../tables/routes';
import { catchUp, type CatchUpReport } from './catchUp';
import {
  copyMedia,
  lacksFiles,
  listMedia,
  removeOtherMedia,
  type StoredPhoto,
  storedPhotos,
} from './media';

/** What the database that is being replaced knows of the time since the backup. */
interface LastKnown {
  deletedIds: Set<string>;
  /** Later than any route change that a phone has seen. */
  time: Date;
}

interface RestoreOptions {
  allowMissingPhotos?: boolean;
}

type Staged = CatchUpReport & { photos: StoredPhoto[] };

function readLastKnown(dataDir: string): LastKnown {
  const nothing = { deletedIds: new Set<string>(), time: new Date() };
  if (!existsSync(join(dataDir, DATABASE_FILE))) return nothing;

  let old: Context | undefined;

  try {
    // Not by `openContext`, since going back a release replaces the later one's database.
    old = { db: openDatabase(dataDir), dataDir, now: () => new Date() };
    const deleted = old.db.select().from(users).where(isNotNull(users.deletedAt)).all();

    return { deletedIds: new Set(deleted.map(({ id }) => id)), time: new Date(nextUpdatedAt(old)) };
  } catch {
    // A damaged database is the usual reason for a restore.
    return nothing;
  } finally {
    old?.db.$client.close();
  }
}

function checkIsBackup(folder: string): void {
  if (folder.endsWith(UNFINISHED)) throw new Error(`${folder} is a backup that was not finished`);

  if (!existsSync(join(folder, DATABASE_FILE))) {
    throw new Error(`${folder} is not a backup: a backup is a folder that holds ${DATABASE_FILE}`);
  }
}

function checkDatabase({ db }: Context): void {
  // An empty file opens as a sound database.
  const isSound =
    db.$client.pragma('integrity_check(1)', { simple: true }) === 'ok' &&
    db.select().from(routes).get() !== undefined;

  if (!isSound) throw new Error('its database is damaged');
}

/** Makes the restored database beside the present one, which it does not touch. */
function stage(dataDir: string, backup: string): Staged {
  const { deletedIds, time } = readLastKnown(dataDir);
  const isNotedAsDeleted = readDeletions([backup, ...finishedBackups(dataDir)]);

  const staging = stagingFolder(dataDir);
  mkdirSync(staging);
  copyFileSync(join(backup, DATABASE_FILE), join(staging, DATABASE_FILE));
  const ctx = openAndMigrate(staging, () => time);

  try {
    checkDatabase(ctx);
    // What was noted since the backup may name routes that only a later catalogue has.
    loadCatalogue(ctx);

    const lastSeq = lastSeqOf(backup) ?? latestRun(ctx).last;
    const report = catchUp(ctx, {
      withdrawals: readJournal([backupsFolder(dataDir), dirname(backup)], lastSeq),
      isDeleted: (id) => deletedIds.has(id) || isNotedAsDeleted(id),
    });

    return { ...report, photos: storedPhotos(ctx) };
  } finally {
    ctx.db.$client.close();
  }
}

/**
 * Adds the backup's photos to the present ones, all or none. No two photos have one name, so the
 * folder itself stays, wherever it is mounted or linked.
 */
async function addMedia(dataDir: string, backup: string, photos: StoredPhoto[]): Promise<void> {
  const before = new Set(listMedia({ dataDir }));

  try {
    await copyMedia(photos, { from: { dataDir: backup }, to: { dataDir } });
  } catch (error) {
    for (const path of listMedia({ dataDir })) if (!before.has(path)) rmSync(path);

    throw error;
  }
}

/** All that can fail, done while the present data is still whole. */
async function prepare(
  dataDir: string,
  backup: string,
  { allowMissingPhotos }: RestoreOptions,
): Promise<Staged> {
  const database = join(dataDir, DATABASE_FILE);
  if (lstatSync(database, { throwIfNoEntry: false })?.isSymbolicLink()) {
    throw new Error(`${database} is a link. Put the file itself there`);
  }

  const staged = stage(dataDir, backup);

  const lost = staged.photos.filter((photo) => lacksFiles({ dataDir: backup }, photo)).length;
  if (lost > 0 && !allowMissingPhotos) {
    throw new Error(`photos lack their files (${lost}). --allow-missing-photos accepts that`);
  }

  await addMedia(dataDir, backup, staged.photos);

  return staged;
}

function moveDatabase(from: string, to: string): void {
  mkdirSync(to, { recursive: true });

  for (const name of DATABASE_FILES) {
    if (existsSync(join(from, name))) renameSync(join(from, name), join(to, name));
  }
}

/** While the folder of replaced data exists, no server starts on what may be half of each. */
async function swap(dataDir: string, photos: StoredPhoto[]): Promise<void> {
  moveDatabase(dataDir, join(replacedFolder(dataDir), backupName(new Date())));
  moveDatabase(stagingFolder(dataDir), dataDir);
  await flushFolder(dataDir);

  removeOtherMedia({ dataDir }, photos);
  rmSync(replacedFolder(dataDir), { recursive: true });
}

/** Replaces the database and the media with a backup's. No server may be running. */
export async function restore(
  dataDir: string,
  backup: string,
  options: RestoreOptions = {},
): Promise<CatchUpReport> {
  checkIsBackup(backup);

  const release = claimDataFolder(dataDir);
  const clearStaging = (): void => rmSync(stagingFolder(dataDir), { recursive: true, force: true });

  try {
    clearStaging();
    const { photos, ...report } = await prepare(dataDir, backup, options).catch((error: Error) => {
      throw new Error(`Nothing was changed, since the backup cannot be restored: ${error.message}`);
    });
    await swap(dataDir, photos);

    return report;
  } finally {
    clearStaging();
    release();
  }
}
