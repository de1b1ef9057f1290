import { accountApi } from '@cengia/core/account';
import { type Group, groupApi } from '@cengia/core/groups';
import { listItemApi } from '@cengia/core/lists';
import { meApi } from '@cengia/core/members';
import { syncApi } from '@cengia/core/sync';
import { beforeEach, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { makeList } from '../../../../test/support/lists';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { inSteps } from '../../db/transaction';
import { suspend } from '../account/suspension';

const routeId = TRIDENTINA.id;

let server: TestServer;
let ada: TestMember;
let bea: TestMember;
let group: Group;
let cursor: number | undefined;

function setNote(member: TestMember, note: string | null, id = group.id): Promise<unknown> {
  return member.call(listItemApi.setOwnNote, { params: { id, routeId }, body: { note } });
}

/** The notes as Ada's next pull brings them. */
async function pulledNotes(): Promise<unknown> {
  const { items } = await ada.call(syncApi.pull, { query: { cursor } });

  return items.find(({ type }) => type === 'listItem')?.record;
}

beforeEach(async () => {
  server = await serverForTest();
  [ada, bea] = [server.member('Ada'), server.member('Bea')];
  group = await joinGroup(bea, await startGroup(ada));

  await ada.call(listItemApi.add, { params: group, body: { routeId, note: 'For all' } });
  await setNote(ada, 'I drive');
  await setNote(bea, 'I bring the rope');
  cursor = (await ada.call(syncApi.pull, { query: {} })).items.at(-1)?.seq;
});

it("keeps each member's note beside the others and the unowned one", async () => {
  await setNote(bea, 'I bring two ropes');

  expect(await pulledNotes()).toMatchObject({
    note: 'For all',
    memberNotes: [
      { author: { id: ada.id }, note: 'I drive' },
      { author: { displayName: 'Bea' }, note: 'I bring two ropes' },
    ],
  });
  expect(await recordsOf(ada, 'groupNote')).toEqual([
    { listId: group.id, routeId, note: 'I drive' },
  ]);
});

it("follows its author's new name", async () => {
  await bea.call(meApi.edit, { body: { displayName: 'Beatrice' } });

  expect(await pulledNotes()).toMatchObject({
    memberNotes: [{}, { author: { displayName: 'Beatrice' } }],
  });
});

it.each([
  ['clears it', () => setNote(bea, null)],
  ['leaves the group', () => bea.call(groupApi.leave, { params: group })],
  ['is suspended', () => inSteps(server.ctx.db, suspend(server.ctx, bea.id))],
  ['deletes their account', () => bea.call(accountApi.remove, {})],
])("takes a note off the others' phones when its author %s", async (_name, act) => {
  await act();

  expect(await pulledNotes()).toMatchObject({
    note: 'For all',
    memberNotes: [{ note: 'I drive' }],
  });
});

it('drops the notes with their route, and takes none for a route that is gone', async () => {
  await ada.call(listItemApi.remove, { params: { id: group.id, routeId } });

  expect(await recordsOf(bea, 'groupNote')).toEqual([]);
  await expect(setNote(bea, 'Too late')).rejects.toMatchObject({ code: 'deleted' });
  await expect(setNote(bea, null)).resolves.toEqual({});
});

it('takes none on a personal list', async () => {
  const { id } = await makeList(ada, 'Summer', [routeId]);

  await expect(setNote(ada, 'Mine', id)).rejects.toMatchObject({ status: 404 });
});
