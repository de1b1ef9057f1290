import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { journalAfter, listBackups, listJournals } from './backupFolders';

// The withdrawals since each backup, as lines of JSON in a file beside it. There they outlive the
// database, and expire with the backups that need them.

/** In a backup: how far the sequence had come. Tidying its database uses up further numbers. */
const LAST_SEQ_FILE = 'last-seq';

const entrySchema = z.object({
  seq: z.int(),
  /** Earlier than `seq` if a phone has sent it again after a restore. */
  stamp: z.int(),
  name: z.string(),
  args: z.array(z.unknown()),
});
export type JournalEntry = z.infer<typeof entrySchema>;

export function appendToJournal(dataDir: string, entries: JournalEntry[]): void {
  // Each starts a line, so that half a line from a power cut spoils no other.
  const lines = entries.map((entry) => `\n${JSON.stringify(entry)}`).join('');

  try {
    const [latest] = listBackups(dataDir);
    if (latest) appendFileSync(journalAfter(latest), lines, { flush: true, mode: 0o600 });
  } catch (error) {
    // A full or missing backup disk must not keep a member from deleting or signing out.
    process.emitWarning(`A change was not noted beside the backups: ${(error as Error).message}`);
  }
}

function parseLine(line: string): JournalEntry[] {
  try {
    return [entrySchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/** What these folders of backups have noted after a number of the sequence, oldest first. */
export function readJournal(folders: string[], after: number): JournalEntry[] {
  const bySeq = new Map<number, JournalEntry>();

  for (const { path } of folders.flatMap(listJournals)) {
    for (const entry of readFileSync(path, 'utf8').split('\n').flatMap(parseLine)) {
      if (entry.seq > after) bySeq.set(entry.seq, entry);
    }
  }

  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

export function noteLastSeq(backup: string, seq: number): void {
  writeFileSync(join(backup, LAST_SEQ_FILE), String(seq), { flush: true });
}

/** Nothing for one whose database was not tidied. */
export function lastSeqOf(backup: string): number | undefined {
  const file = join(backup, LAST_SEQ_FILE);

  return existsSync(file) ? Number(readFileSync(file, 'utf8')) : undefined;
}
