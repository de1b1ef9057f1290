import { sql as raw } from 'drizzle-orm';

import type { Draft } from './draft';
import { syncPosition } from './tables';

export type Position = typeof syncPosition.$inferSelect;

export async function readPosition({ sql }: Draft): Promise<Position> {
  const [position] = await sql.select().from(syncPosition);
  if (!position) throw new Error('The first migration stores a position');

  return position;
}

export async function savePosition({ sql }: Draft, changes: Partial<Position>): Promise<void> {
  await sql.update(syncPosition).set(changes);
}

/** The phone has yet to find what a restored server lacks, or holds less than the server sent. */
export type Shortfall = 'recovering' | 'unread';

/** The most pressing first. */
export async function shortfallsOf(draft: Draft): Promise<Shortfall[]> {
  const { recovering, unreadAfter } = await readPosition(draft);
  const shortfalls: Shortfall[] = recovering ? ['recovering'] : [];

  return unreadAfter === null ? shortfalls : [...shortfalls, 'unread'];
}

/** At launch: goes back for the records that the last run could not read, since this one may. */
export async function rewindToUnread(draft: Draft): Promise<void> {
  const { cursor, unreadAfter } = await readPosition(draft);
  if (unreadAfter === null) return;

  await savePosition(draft, { cursor: Math.min(cursor, unreadAfter), unreadAfter: null });
}

/** A server that never gave this number out has lost data. */
export async function noteSeen({ sql }: Draft, seq: number): Promise<void> {
  await sql.update(syncPosition).set({ latestSeen: raw`max(${syncPosition.latestSeen}, ${seq})` });
}
