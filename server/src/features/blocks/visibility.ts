import { type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { blocks } from '../../tables/blocks';

/** A condition that leaves out authors whom the viewer has blocked. A guest's id is null. */
export function notBlockedBy(viewerId: string | Placeholder | null, author: SQLWrapper): SQL {
  return sql`${author} not in (select blocked_id from ${blocks} where user_id = ${viewerId})`;
}
