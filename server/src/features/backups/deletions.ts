import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listBackups } from '../../backupFolders';
import type { Context } from '../../context';
import { sha256 } from '../../sha256';

/** In a backup's folder: a hash of the id of each account that has been deleted since. */
const DELETIONS_FILE = 'deleted-since';

/** Written into the backups themselves, so that it outlives the database and expires with them. */
export function noteDeletion(ctx: Context, userId: string): void {
  try {
    for (const { path } of listBackups(ctx.dataDir)) {
      appendFileSync(join(path, DELETIONS_FILE), `${sha256(userId)}\n`, { flush: true });
    }
  } catch (error) {
    // A full or missing backup disk must not keep a member from leaving.
    process.emitWarning(`A deletion was not noted in the backups: ${(error as Error).message}`);
  }
}

/** Gives a test of whether any of these backups has heard that an account was deleted. */
export function readDeletions(folders: string[]): (userId: string) => boolean {
  const files = folders.map((folder) => join(folder, DELETIONS_FILE)).filter(existsSync);
  const hashes = new Set(files.flatMap((file) => readFileSync(file, 'utf8').split('\n')));

  return (userId) => hashes.has(sha256(userId));
}
