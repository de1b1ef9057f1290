import type { Route } from '@cengia/core/routes';
import { max, sql as raw } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Sql } from '@/src/lib/db/database';

import { carryOver } from './carryOver';

const routes = sqliteTable('routes', {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  route: text({ mode: 'json' }).$type<Route>().notNull(),
});

/** Each was checked as it arrived. Checking them all again would be the longest step of a launch. */
export async function readRoutes(sql: Sql): Promise<Route[]> {
  // As one string, which crosses from SQLite far faster than a thousand rows.
  const [result] = await sql
    .select({ list: raw<string | null>`group_concat(${routes.route})` })
    .from(routes);

  return JSON.parse(`[${result?.list ?? ''}]`) as Route[];
}

/** For routes that a release with another schema has stored. It is safe to run twice. */
export async function carryRoutesOver(sql: Sql): Promise<void> {
  const carried = carryOver(await readRoutes(sql));

  await sql.delete(routes);
  await saveRoutes(sql, carried);
}

/** The server's own time of the latest change that this phone holds. */
export async function latestUpdate(sql: Sql): Promise<string | undefined> {
  const [latest] = await sql.select({ at: max(routes.updatedAt) }).from(routes);

  return latest?.at || undefined;
}

/** For a route that came outside a sync. It has no time, which would pass over others' changes. */
export async function saveAhead(sql: Sql, route: Route): Promise<void> {
  await sql
    .insert(routes)
    .values({ id: route.id, updatedAt: '', route })
    .onConflictDoUpdate({ target: routes.id, set: { route } });
}

export async function saveRoutes(sql: Sql, changed: Route[]): Promise<void> {
  // One statement: each crossing to SQLite costs more than the insert itself.
  await sql.run(raw`
    insert or replace into ${routes} (id, updated_at, route)
    select value ->> 'id', value ->> 'updatedAt', value from json_each(${JSON.stringify(changed)})
  `);
}
