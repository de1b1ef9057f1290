import { LIST_NOTE_MAX, listApi } from '@cengia/core/lists';
import { joinGroup, startGroup } from '@test/support/groups';
import { serverForTest } from '@test/support/serverForTest';
import { SessionOnPhone } from '@test/support/sessionOnPhone';
import type { TestMember } from '@test/support/testServer';
import { beforeEach, describe, expect, it } from 'vitest';

import type { Account } from '@/src/lib/auth/account';

describe("a group's note", () => {
  let ada: Account;
  let bea: TestMember;
  let id: string;

  function beaWrites(note: string, seen: string | null): Promise<unknown> {
    return bea.call(listApi.edit, { params: { id }, body: { note, basedOn: { note: seen } } });
  }

  /** Gives the note that her phone shows afterwards. */
  async function adaWrites(note: string | null, seen: string): Promise<unknown> {
    await ada.write({
      kind: 'editList',
      payload: { id, changes: { note }, basedOn: { note: seen } },
    });
    await ada.sync.now();

    return (await ada.store.read((draft) => draft.get('list', id)))?.note;
  }

  beforeEach(async () => {
    const server = await serverForTest();
    bea = server.member('Bea');
    ({ id } = await joinGroup(server.member('Ada'), await startGroup(bea)));
    ada = (await new SessionOnPhone(server).signIn('Ada')).account as Account;

    await beaWrites('Meet at 7\nI drive', null);
  });

  it('keeps the lines that its editor has not seen', async () => {
    expect(await adaWrites('Meet at 8', 'Meet at 7')).toBe('Meet at 8\n\nI drive');
    expect(await adaWrites(null, 'Meet at 8')).toBe('I drive');
    expect(await adaWrites(null, 'I drive')).toBeNull();
  });

  it('does not grow without end', async () => {
    for (const letter of 'abcd') await beaWrites(letter.repeat(LIST_NOTE_MAX), null);

    await expect(beaWrites('e'.repeat(LIST_NOTE_MAX), null)).rejects.toMatchObject({
      code: 'note_full',
    });
  });
});
