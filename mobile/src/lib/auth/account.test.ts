import { listApi } from '@cengia/core/lists';
import type { Answer } from '@test/support/memoryHost';
import { MADE, noAnswer, ScriptedPhone } from '@test/support/scriptedPhone';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Database } from '@/src/lib/db/database';
import { memberMigrations } from '@/src/lib/db/migrations';
import { photoFileName } from '@/src/lib/photos/fileName';

const list = {
  id: 'summer',
  ownerId: MADE.userId,
  groupId: null,
  name: 'Summer',
  note: null,
  shared: true,
  position: 0,
  createdAt: MADE.createdAt,
};

let phone: ScriptedPhone;

beforeEach(() => {
  phone = new ScriptedPhone();
});

afterEach(() => phone.account.close());

function pageWithList(next: string | null = null): Answer {
  const items = [{ seq: 1, type: 'list', id: list.id, record: list }];

  return { status: 200, data: { items, next, epoch: 0 } };
}

it('is filled only once a pull has gone all the way through, and erases no file before', async () => {
  const { sync, store } = (await phone.launch()).account;
  await store.folder.keep('file:///cache/a.jpg', photoFileName('a'));
  phone.onPull = ({ params }) => (params.cursor ? noAnswer() : pageWithList('more'));
  await sync.now();
  await phone.account.close();

  await phone.launch();
  expect(phone.account.isFilled()).toBe(false);
  expect(await store.folder.names()).toHaveLength(1);

  phone.onPull = () => pageWithList();
  await phone.account.sync.now();
  await phone.account.close();
  expect((await phone.launch()).account.isFilled()).toBe(true);
});

it('is still filled after an update from the first release, whose put-off photos are due', async () => {
  const file = await phone.host.databases.open(`member-${MADE.userId}.db`);
  await Database.open(file, memberMigrations.slice(0, 1));
  await file.execute(`
    UPDATE sync_position SET cursor = 7;
    INSERT INTO pending_writes VALUES (1, 'w', 'uploadPhoto', '{}', '{}', 'failed', 1,
      '{"code":"photo_quota","message":""}', '${MADE.createdAt}');
  `);

  expect((await phone.launch()).account.isFilled()).toBe(true);
  expect(await phone.unsent()).toMatchObject([{ retryAt: MADE.createdAt }]);
});

it("shows a call's own reply, over an older pull that was under way and with no later one", async () => {
  const { account } = await phone.launch();
  let answerPull: ((answer: Answer) => void) | undefined;
  phone.onPull = () => (answerPull ? noAnswer() : new Promise((resolve) => (answerPull = resolve)));
  phone.onSend = () => ({ status: 200, data: { ...list, shared: false } });

  void account.sync.now();
  await vi.waitUntil(() => answerPull);
  const unsharing = account.changeNow('list', list.id, (call) =>
    call(listApi.edit, { params: list, body: { shared: false } }),
  );
  answerPull?.(pageWithList());
  await unsharing;

  expect(await account.store.read((draft) => draft.all('list'))).toMatchObject([{ shared: false }]);
});
