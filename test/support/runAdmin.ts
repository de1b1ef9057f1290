import { spawnSync, type SpawnSyncReturns } from 'node:child_process';

import { onTestFinished } from 'vitest';

import { installServer } from './installServer';

let installed: string | undefined;

/** Runs `npm run admin` as an operator who stands in the data folder, with no other setting. */
export function runAdmin(dataDir: string, ...args: string[]): SpawnSyncReturns<string> {
  installed ??= installServer();
  onTestFinished(() => void (installed = undefined));

  return spawnSync(process.execPath, ['dist/admin.js', ...args], {
    cwd: installed,
    env: { DATA_DIR: dataDir, INIT_CWD: dataDir },
    encoding: 'utf8',
  });
}
