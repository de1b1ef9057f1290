import { expect, it } from 'vitest';

import { serverForTest } from '../../../test/support/serverForTest';
import { openContext } from '../context';

// Drizzle cannot declare this, so a migration that it writes for one of them would drop it.
it('stores these tables WITHOUT ROWID, in the order of their key', async () => {
  const { ctx } = await serverForTest();
  const tables = ctx.db.$client.prepare('select name from pragma_table_list where wr order by 1');

  expect(tables.pluck().all()).toEqual([
    'changes',
    'favourites',
    'list_items',
    'photo_likes',
    'ranking_entries',
    'ranking_tiers',
    'score_events',
    'sessions',
    'user_badges',
    'users',
    'vote_counts',
    'votes',
  ]);
});

it('refuses a row that points nowhere, once it has migrated', async () => {
  const { ctx } = await serverForTest();
  const addStray = ctx.db.$client.prepare("insert into sessions values ('hash', 'no one', '')");

  expect(() => addStray.run()).toThrow('FOREIGN KEY');
});

it('refuses a database that a later release has migrated', async () => {
  const { ctx } = await serverForTest();
  ctx.db.$client.exec(`
    insert into __drizzle_migrations (hash, created_at)
    select 'later', max(created_at) + 1 from __drizzle_migrations`);

  expect(() => openContext(ctx.dataDir)).toThrow('from a later release');
});
