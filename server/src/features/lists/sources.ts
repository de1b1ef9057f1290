import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import { listItems, lists } from '../../tables/lists';
import { wanted } from '../sync/sources';
import { isKept } from './keepers';

// An item's id is its list's and its route's, with a slash between them.
const slash = sql`instr(${wanted.id}, '/')`;

export const listSource = {
  table: lists,
  fields: getTableColumns(lists),
  where: and(eq(lists.id, wanted.id), isKept),
};

export const itemSource = {
  table: listItems,
  fields: getTableColumns(listItems),
  where: and(
    eq(listItems.listId, sql`substr(${wanted.id}, 1, ${slash} - 1)`),
    eq(listItems.routeId, sql`substr(${wanted.id}, ${slash} + 1)`),
    sql`exists (select 1 from ${lists} where ${lists.id} = ${listItems.listId} and ${isKept})`,
  ),
};
