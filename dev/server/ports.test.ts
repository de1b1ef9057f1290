import { expect, it } from 'vitest';

import { freePort } from './ports';

it('never gives one port to two who ask before either listens', async () => {
  const first = await freePort(8099);

  expect(await freePort(8099)).not.toBe(first);
});
