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
