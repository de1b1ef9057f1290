import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { doEverything } from '../../test/support/busyMember';
import { serverForTest } from '../../test/support/serverForTest';
import { backupsFolder, listJournals } from './backupFolders';
import { backUp } from './recovery/backUp';

it("keeps none of a member's words beside the backups", async () => {
  const server = await serverForTest();
  await backUp(server.ctx);
  await doEverything(server, 'Quirinus');

  const [journal] = listJournals(backupsFolder(server.ctx.dataDir));
  const noted = readFileSync(String(journal?.path), 'utf8');

  expect(noted).toContain('hidden');
  expect(noted).not.toContain('Quirinus');
});
