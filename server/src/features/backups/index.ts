import { removeExpiredBackups } from '../../backupFolders';
import { removeGently } from '../../disk';
import type { Feature } from '../feature';
import { noteDeletion } from './deletions';
import { stagingFolder } from './folderLock';

export const backupsFeature: Feature = {
  forget: noteDeletion,

  async tidy(ctx) {
    await removeExpiredBackups(ctx);

    // What a killed restore left is a copy of a backup, and must not outlive it.
    await removeGently(stagingFolder(ctx.dataDir));
  },
};
