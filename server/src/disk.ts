import { accessSync, constants, existsSync } from 'node:fs';
import { open, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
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
