import { randomUUID } from 'node:crypto';

import type { News } from '@cengia/core/inbox';

import type { Context } from '../../context';
import { markChanged } from '../sync/changes';
import { notices } from './tables';

/** Puts news in a member's inbox. `actorId` is the member who did it, where one did. */
export function notify(ctx: Context, userId: string, news: News, actorId?: string): void {
  const id = randomUUID();
  const createdAt = ctx.now().toISOString();

  ctx.db.insert(notices).values({ id, userId, news, actorId, createdAt }).run();
  markChanged(ctx, userId, 'notice', id);
}
