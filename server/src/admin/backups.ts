import { basename, resolve } from 'node:path';

import { BACKUP_MAX_DAYS } from '@cengia/core/sync';
import type { Command } from 'commander';

import { backupsFolder, finishedBackups } from '../backupFolders';
import { type Context, openAsItIs } from '../context';
import { backUp } from '../recovery/backUp';
import { restore } from '../recovery/restore';
import { readDataDir, withStorage } from './storage';

async function makeBackup(ctx: Context): Promise<void> {
  const { folder, photosWithoutFiles } = await backUp(ctx);

  if (photosWithoutFiles > 0) {
    console.warn(`warning: photos whose files the server has lost: ${photosWithoutFiles}`);
  }
  console.log(folder);
}

function findBackup(dataDir: string, written: string): string {
  const backups = finishedBackups(dataDir);
  if (written !== 'latest') {
    return backups.find((folder) => basename(folder) === written) ?? resolve(written);
  }

  const [latest] = backups;
  if (!latest) throw new Error(`There is no backup in ${backupsFolder(dataDir)}`);

  return latest;
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description(`copy the database and media to DATA_DIR/backups, for ${BACKUP_MAX_DAYS} days`)
    .action(() => withStorage(makeBackup, openAsItIs));

  program
    .command('restore')
    .description("replace the database and media with a backup's. Stop the server first")
    .argument('<backup>', 'its folder, its name in DATA_DIR/backups, or "latest"')
    .option('--allow-missing-photos', 'restore it even if it lacks the files of some photos')
    .action(async (written: string, options: { allowMissingPhotos?: boolean }) => {
      const dataDir = readDataDir();
      const backup = findBackup(dataDir, written);
      const { accountsKeptDeleted } = await restore(dataDir, backup, options);

      console.log(`Restored ${backup} into ${dataDir}`);
      console.log(`Accounts that were deleted since, and stay deleted: ${accountsKeptDeleted}`);
    });
}
