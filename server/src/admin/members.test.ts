import { meApi } from '@cengia/core/members';
import { beforeEach, describe, expect, it } from 'vitest';

import { runAdmin } from '../../../test/support/runAdmin';
import { serverForTest } from '../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../test/support/testServer';

let server: TestServer;
let ada: TestMember;

function members(...args: string[]): ReturnType<typeof runAdmin> {
  return runAdmin(server.ctx.dataDir, 'members', ...args);
}

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
});

describe('an operator', () => {
  it('finds a member through accents, and the name cannot steer the terminal', () => {
    const { id } = server.member('Jörg\u001b[2J\nHuber');

    expect(members('find', 'jorg').stdout).toMatch(new RegExp(`^${id} .* Jörg\\[2J Huber\n$`));
  });

  it('finds a member by their names in any order', () => {
    const { id } = server.member('Łukasz Wałęsa');

    expect(members('find', 'walesa', 'lukasz').stdout).toContain(id);
  });

  it('grants the moderator role by id, and takes it away', async () => {
    expect(members('promote', 'Ada').stderr).toContain('No member has the id "Ada"');

    members('promote', ada.id);
    expect(await ada.call(meApi.get, {})).toMatchObject({ role: 'moderator' });

    members('demote', ada.id);
    expect(await ada.call(meApi.get, {})).toMatchObject({ role: 'member' });
  });

  it('suspends a member, who is signed out until they are reinstated', async () => {
    members('suspend', ada.id);
    await expect(ada.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
    expect(() => server.member('Ada')).toThrow('suspended');

    members('reinstate', ada.id);
    expect(server.member('Ada').id).toBe(ada.id);
  });

  it('replaces an offensive name', async () => {
    expect(members('rename', ada.id, ' ').stderr).toContain('A name has 1 to 40 characters');

    members('rename', ada.id, 'A', 'climber');
    expect(await ada.call(meApi.get, {})).toMatchObject({ displayName: 'A climber' });
  });

  it('deletes an account on request, but only when told twice', () => {
    expect(members('delete', ada.id).stderr).toContain('--yes');
    expect(server.member('Ada').id).toBe(ada.id);

    members('delete', ada.id, '--yes');
    expect(server.member('Ada').id).not.toBe(ada.id);
  });
});
