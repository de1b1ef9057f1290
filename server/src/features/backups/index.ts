import { rmSync } from 'node:fs';

import { removeExpiredBackups } from '../../backupFolders';
import type { Feature } from '../feature';
import { noteDeletion } from './deletions';
import { stagingFolder } from './folderLock';

export const backupsFeature: Feature = {
  forget: noteDeletion,

  tidy(ctx) {
    removeExpiredBackups(ctx);

    // What a killed restore left is a copy of a backup, and must not outlive it.
    rmSync(stagingFolder(ctx.dataDir), { recursive: true, force: true });
  },
};
