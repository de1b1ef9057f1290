import { expect, it } from 'vitest';

import { serverForTest } from '../../../test/support/serverForTest';
import { beforeCommit, inSteps, inTransaction, type Steps } from './transaction';

const LONGER_THAN_A_SLICE_MS = 25;

it('lets others in after each slice, however many long jobs there are', async () => {
  const { ctx } = await serverForTest();
  const turns: string[] = [];

  function* job(): Steps {
    for (let slice = 0; slice < 3; slice++) {
      const end = performance.now() + LONGER_THAN_A_SLICE_MS;
      while (performance.now() < end);

      // The first runs at once, as part of its request.
      if (slice > 0) {
        turns.push('job');
        setImmediate(() => turns.push('others'));
      }
      yield;
    }
  }

  await Promise.all([job(), job(), job()].map((steps) => inSteps(ctx.db, steps)));

  expect(turns.join(' ')).toBe('job others '.repeat(6).trim());
});

it('does what is left for the commit once, last, and not for a part that was rolled back', async () => {
  const { db } = (await serverForTest()).ctx;
  const done: string[] = [];
  const leave = (key: string): void => beforeCommit(key, () => done.push(key));

  function refusedPart(): never {
    leave('refused');
    throw new Error('Refused');
  }

  inTransaction(db, () => {
    leave('totals');
    inTransaction(db, () => leave('totals'));
    expect(() => inTransaction(db, refusedPart)).toThrow('Refused');
    done.push('work');
  });

  expect(done).toEqual(['work', 'totals']);
});
