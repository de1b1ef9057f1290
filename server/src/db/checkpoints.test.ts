import { expect, it } from 'vitest';

import { serverForTest } from '../../../test/support/serverForTest';
import { LONG_LOG_PAGES, pagesToCopyBack } from './checkpoints';

it('copies a long log back into the database, after the write that made it long', async () => {
  const { db } = (await serverForTest()).ctx;

  db.$client.exec(`create table ballast as select zeroblob(${LONG_LOG_PAGES * 4096})`);
  expect(pagesToCopyBack(db)).toBeGreaterThan(LONG_LOG_PAGES);

  await expect.poll(() => pagesToCopyBack(db), { timeout: 20_000 }).toBe(0);
});
