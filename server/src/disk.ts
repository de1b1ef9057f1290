import { accessSync, constants, existsSync } from 'node:fs';
import { lstat, open, opendir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';

/** Makes the names in a folder survive a power cut. */
export async function flushFolder(path: string): Promise<void> {
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Returns once the bytes, and the folder's entry for them, would survive a power cut. */
export async function writeDurably(path: string, bytes: Buffer | Readable): Promise<void> {
  await writeFile(path, bytes, { flush: true });
  await flushFolder(dirname(path));
}

/** Throws an error that names the first of these that is there and cannot be changed. */
export function checkWritable(paths: string[]): void {
  for (const path of paths.filter(existsSync)) {
    try {
      accessSync(path, constants.W_OK);
    } catch {
      throw new Error(`Cannot write to ${path}. Check who owns it, and how it is mounted`);
    }
  }
}

/** A file at a time. A backup has two for each photo, and `rm` alone would start on all at once. */
export async function removeGently(path: string): Promise<void> {
  const stats = await lstat(path).catch(() => undefined);

  if (stats?.isDirectory()) {
    for await (const { name } of await opendir(path)) await removeGently(join(path, name));
  }

  await rm(path, { recursive: true, force: true });
}
