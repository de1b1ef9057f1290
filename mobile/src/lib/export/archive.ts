import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { Account } from '@/src/lib/auth/account';
import { ExplainedError } from '@/src/lib/i18n/lookUp';
import type { WriteBytes } from '@/src/lib/services/share';

import { everythingAsJson, photoPath } from './everything';
import type { ExportContext } from './exporter';
import { logbookAsCsv } from './logbook';
import { PhotoSource } from './photoSource';

const PHOTOS_AT_ONCE = 4;

/** A plain zip cannot point past 4 GiB, and its index comes at the end. */
const MAX_BYTES = 4_000_000_000;

interface Options {
  write: WriteBytes;
  signal: AbortSignal;
  onProgress: (progress: { done: number; total: number }) => void;
  /** As for `PhotoSource`. */
  onUnreachable: () => Promise<void>;
}

/** Writes one zip of all the member's records and photos. Only a few photos are in memory at once. */
export async function writeArchive(
  account: Account,
  context: ExportContext,
  { write, signal, onProgress, onUnreachable }: Options,
): Promise<void> {
  const { t } = context;
  const source = new PhotoSource(account, signal, onUnreachable);
  const missing: string[] = [];
  let size = 0;

  const zip = new Zip((error, bytes) => {
    if (error) throw error;

    size += bytes.length;
    if (size > MAX_BYTES) throw new ExplainedError(t('account.export.tooLarge'));
    write(bytes);
  });

  function add(entry: ZipDeflate, bytes: Uint8Array): void {
    zip.add(entry);
    entry.push(bytes, true);
  }

  const { json, csv, photos } = await account.store.read(async (draft) => ({
    json: await everythingAsJson(draft, context),
    csv: await logbookAsCsv(draft, context),
    photos: await draft.all('photo'),
  }));

  // First, so that a reader of the stream knows each photo as it comes.
  add(new ZipDeflate('data.json'), strToU8(json));
  add(new ZipDeflate('logbook.csv'), strToU8(csv));

  for (let done = 0; done < photos.length; done += PHOTOS_AT_ONCE) {
    onProgress({ done, total: photos.length });

    const some = photos.slice(done, done + PHOTOS_AT_ONCE);
    const files = await Promise.all(some.map((photo) => source.bytesOf(photo)));
    if (signal.aborted) throw new Error('The export was cancelled');

    some.map(photoPath).forEach((path, index) => {
      // Deflated at level 0: as quick as storing, and a reader of the stream can tell where it ends.
      if (files[index]) add(new ZipDeflate(path, { level: 0 }), files[index]);
      else missing.push(path);
    });
  }

  if (missing.length > 0) {
    const lines = [t('account.export.missing'), ...missing];
    add(new ZipDeflate('missing-photos.txt'), strToU8(lines.join('\n')));
  }

  zip.end();
}
