import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { Host } from './host';
import { expectWhole, Load } from './load';

const KILLS = Number(process.env.SERVER_KILLS ?? 4);

it(
  `loses no acknowledged write when it is killed ${KILLS} times`,
  { timeout: 60_000 + KILLS * 20_000 },
  async () => {
    const host = await Host.install();
    const load = new Load(host);

    for (let kills = 0; kills < KILLS; kills++) {
      await load.runDuring(await host.start(), () => Promise.resolve());
    }

    await expectWhole(host, await host.start(), load.acknowledged);
  },
);

it('restores whole a backup that was taken under load', { timeout: 180_000 }, async () => {
  const host = await Host.install();
  const load = new Load(host);

  const beforeTheBackup = await load.runDuring(await host.start(), async () => {
    const acknowledged = [...load.acknowledged];
    await host.admin('backup');

    return acknowledged;
  });

  rmSync(join(host.dataDir, 'media'), { recursive: true });
  await host.admin('restore', 'latest');
  const server = await host.start();

  await expectWhole(host, server, beforeTheBackup);
  await expect(host.admin('restore', 'latest')).rejects.toThrow('Stop it first');
});
