import type { Context } from '../context';

type Listener = (ctx: Context, userId: string) => void;

const listeners: Listener[] = [];

/** For records that show a member to others: `touch` them when that member is renamed or suspended. */
export function onAuthorChange(listener: Listener): void {
  listeners.push(listener);
}

export function authorChanged(ctx: Context, userId: string): void {
  for (const listener of listeners) listener(ctx, userId);
}
