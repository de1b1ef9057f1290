import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { onTestFinished } from 'vitest';

import { packages } from '../../package-lock.json';
import { dependencies } from '../../server/package.json';

const ROOT = join(__dirname, '../..');

/**
 * Gives a folder outside the project, with the server's build and only its production dependencies.
 * It is removed when the running test ends.
 */
export function installServer(): string {
  const folder = mkdtempSync(join(tmpdir(), 'cengia-host-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));

  execFileSync(process.execPath, [join(ROOT, 'server/build.mjs'), join(folder, 'dist')]);

  for (const name of ['migrations', 'templates']) {
    cpSync(join(ROOT, 'server', name), join(folder, name), { recursive: true });
  }

  for (const name of Object.keys(dependencies).filter((name) => name !== '@cengia/core')) {
    const path = `node_modules/${name}`;
    const installed = `server/${path}` in packages ? `server/${path}` : path;

    mkdirSync(dirname(join(folder, path)), { recursive: true });
    symlinkSync(join(ROOT, installed), join(folder, path));
  }

  return folder;
}
