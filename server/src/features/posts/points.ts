import type { Post } from '@cengia/core/posts';

import type { Context } from '../../context';
import { award, withdraw } from '../scores/ledger';

/** A post has its points for as long as it is visible. */
export function settlePoints(ctx: Context, kind: 'review' | 'tip', post: Post): void {
  if (post.status === 'visible') award(ctx, kind, post);
  else withdraw(ctx, kind, post.id);
}
