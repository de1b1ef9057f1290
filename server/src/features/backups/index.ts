import { rmSync } from 'node:fs';

import type { Feature } from '../feature';
import { noteDeletion } from './deletions';
import { stagingFolder } from './folderLock';
import { removeExpiredBackups } from './folders';

export const backupsFeature: Feature = {
  forget: noteDeletion,

  tidy(ctx) {
    removeExpiredBackups(ctx);

    // What a killed restore left is a copy of a backup, and must not outlive it.
    rmSync(stagingFolder(ctx.dataDir), { recursive: true, force: true });
  },
};
