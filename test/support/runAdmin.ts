import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

/** Runs `npm run admin` as an operator who stands in the data folder, with no other setting. */
export function runAdmin(dataDir: string, ...args: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'server/src/admin/main.ts', ...args], {
    cwd: ROOT,
    env: { DATA_DIR: dataDir, INIT_CWD: dataDir },
    encoding: 'utf8',
  });
}
