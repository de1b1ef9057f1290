import Fastify from 'fastify';
import { expect, it, vi } from 'vitest';

import { serverForTest } from '../../test/support/serverForTest';
import { SteadyClock } from './clock';
import { inSteps, type Steps } from './db/transaction';
import type { Feature } from './features/feature';
import { scheduleHousekeeping } from './housekeeping';

function* endlessSteps(): Steps {
  for (;;) yield;
}

it('breaks off long work when the server is told to stop, and does not take it as done', async () => {
  const { ctx } = await serverForTest();
  const app = Fastify();
  const finish = vi.fn();

  const endless: Feature = {
    async tidy() {
      await inSteps(ctx.db, endlessSteps());
      finish();
    },
  };

  scheduleHousekeeping(app, ctx, [endless], new SteadyClock(ctx.dataDir));
  await app.ready();
  await app.close();

  expect(finish).not.toHaveBeenCalled();
});
