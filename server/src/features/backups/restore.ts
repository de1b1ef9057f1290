import { copyFileSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { eq, isNotNull } from 'drizzle-orm';

import { type Context, openAndMigrate } from '../../context';
import { DATABASE_FILE, openDatabase } from '../../db/open';
import { inTransaction } from '../../db/transaction';
import { flushFolder } from '../../disk';
import { users } from '../../tables/members';
import { routes } from '../../tables/routes';
import { features } from '..';
import { deleteAccount } from '../account/deletion';
import { sweepMedia } from '../photos/removal';
import { nextUpdatedAt } from '../routes/queries';
import { startEpoch } from '../sync/changes';
import { readDeletions } from './deletions';
import { claimDataFolder, replacedFolder, stagingFolder } from './folderLock';
import { backupName, finishedBackups, UNFINISHED } from './folders';
import { copyMedia } from './media';

const DATA_NAMES = [DATABASE_FILE, `${DATABASE_FILE}-wal`, `${DATABASE_FILE}-shm`, 'media'];

/** What the database that is being replaced knows of the time since the backup. */
interface LastKnown {
  deletedIds: Set<string>;
  /** Later than any route change that a phone has seen. */
  time: Date;
}

interface RestoreOptions {
  allowMissingPhotos?: boolean;
}

interface RestoreReport {
  accountsKeptDeleted: number;
}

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

/** Phones hold routes and records from after the backup, and must fetch them all again. */
function outdatePhones(ctx: Context): void {
  startEpoch(ctx);

  for (const { id } of ctx.db.select({ id: routes.id }).from(routes).all()) {
    const updatedAt = nextUpdatedAt(ctx);

    ctx.db.update(routes).set({ updatedAt }).where(eq(routes.id, id)).run();
  }
}

function checkDatabase({ db }: Context): void {
  // An empty file opens as a sound database.
  const isSound =
    db.$client.pragma('integrity_check(1)', { simple: true }) === 'ok' &&
    db.select().from(routes).get() !== undefined;

  if (!isSound) throw new Error('its database is damaged');
}

/** Makes the restored data beside the present data, which it does not touch. */
async function stage(
  dataDir: string,
  backup: string,
  { allowMissingPhotos }: RestoreOptions,
): Promise<RestoreReport> {
  const { deletedIds, time } = readLastKnown(dataDir);
  const isNotedAsDeleted = readDeletions([backup, ...finishedBackups(dataDir)]);

  const staging = stagingFolder(dataDir);
  mkdirSync(staging);
  copyFileSync(join(backup, DATABASE_FILE), join(staging, DATABASE_FILE));
  const ctx = openAndMigrate(staging, () => time);

  try {
    checkDatabase(ctx);

    const missing = await copyMedia(ctx, { from: backup });
    const lost = missing.filter((photo) => photo.status !== 'pending').length;
    if (lost > 0 && !allowMissingPhotos) {
      throw new Error(`photos lack their files (${lost}). --allow-missing-photos accepts that`);
    }

    const members = ctx.db.select({ id: users.id }).from(users).all();
    const deleted = members.filter(({ id }) => deletedIds.has(id) || isNotedAsDeleted(id));
    for (const { id } of deleted) await deleteAccount(ctx, features, id);
    await sweepMedia(ctx);

    inTransaction(ctx.db, () => outdatePhones(ctx));

    return { accountsKeptDeleted: deleted.length };
  } finally {
    ctx.db.$client.close();
  }
}

function moveData(from: string, to: string): void {
  mkdirSync(to, { recursive: true });

  for (const name of DATA_NAMES) {
    if (existsSync(join(from, name))) renameSync(join(from, name), join(to, name));
  }
}

/** While the folder of replaced data exists, no server starts on what may be half of each. */
async function swap(dataDir: string): Promise<void> {
  moveData(dataDir, join(replacedFolder(dataDir), backupName(new Date())));
  moveData(stagingFolder(dataDir), dataDir);
  await flushFolder(dataDir);

  rmSync(replacedFolder(dataDir), { recursive: true });
}

/** Replaces the database and the media with a backup's. No server may be running. */
export async function restore(
  dataDir: string,
  backup: string,
  options: RestoreOptions = {},
): Promise<RestoreReport> {
  checkIsBackup(backup);

  const release = claimDataFolder(dataDir);
  const clearStaging = (): void => rmSync(stagingFolder(dataDir), { recursive: true, force: true });

  try {
    clearStaging();
    const report = await stage(dataDir, backup, options).catch((error: Error) => {
      throw new Error(`Nothing was changed, since the backup cannot be used: ${error.message}`);
    });
    await swap(dataDir);

    return report;
  } finally {
    clearStaging();
    release();
  }
}
