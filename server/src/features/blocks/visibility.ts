import { sql } from 'drizzle-orm';

import { blocks } from '../../tables/blocks';
import { isActive, users } from '../../tables/members';

/**
 * For a query that joins `users` as the author, and is given `viewerId` (null for a guest). It
 * leaves out members who are suspended or deleted, and those whom the viewer has blocked.
 */
export const authorIsShown = sql<number>`(${isActive} and ${users.id} not in (
  select blocked_id from ${blocks} where user_id = ${sql.placeholder('viewerId')}
))`;
