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
