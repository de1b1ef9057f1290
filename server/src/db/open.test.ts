import { expect, it } from 'vitest';

import { serverForTest } from '../../../test/support/serverForTest';
import { openContext } from '../context';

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
