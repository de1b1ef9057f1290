import { listApi } from '@cengia/core/lists';
import type { Answer } from '@test/support/memoryHost';
import { MADE, noAnswer, ScriptedPhone } from '@test/support/scriptedPhone';
import { afterEach, beforeEach, expect, it } from 'vitest';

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

it('keeps the true dates of ticks through an update from 0.1.3, and sends its queue', async () => {
  const file = await phone.host.databases.open(`member-${MADE.userId}.db`);
  await Database.open(file, memberMigrations.slice(0, 4));

  const [plain, edited, beingEdited, unsent] = [1, 2, 3, 4].map((number) => ({
    id: `00000000-0000-4000-8000-00000000000${number}`,
    routeId: `it-route-${number}`,
    date: '2025-07-01',
    note: null,
    rating: null,
    conditions: [],
    imported: true,
  }));
  const changes = { date: '2019-07-03' };

  const json = (value: object): string => `'${JSON.stringify(value)}'`;
  const record = (tick: { id: string }, stamps: object, shown = {}): string =>
    `('checkIn', '${tick.id}', ${json({ ...tick, ...MADE, ...shown })}, ${json({ ...tick, ...MADE })}, 1, ${json(stamps)})`;
  const write = (kind: string, payload: object): string =>
    `('${kind}', '${kind}', ${json(payload)}, '{}', 'queued', 0, '${MADE.createdAt}')`;

  await file.execute(`
    INSERT INTO records (type, id, shown, confirmed, seq, stamps) VALUES
      ${record(plain, { created: 1 })},
      ${record(edited, { created: 1, date: 2 })},
      ${record(beingEdited, { created: 1 }, changes)};
    INSERT INTO pending_writes (id, kind, payload, subject, state, attempts, created_at) VALUES
      ${write('editCheckIn', { id: beingEdited.id, changes })},
      ${write('createCheckIn', unsent)};
  `);

  const precisions = async (): Promise<string[]> =>
    (await phone.logbook()).map(({ datePrecision }) => datePrecision);

  await phone.launch();
  expect(await precisions()).toEqual(['unknown', 'day', 'day']);

  // A pull that breaks off lays the queue on the server's records anew.
  phone.onPull = ({ params }) => (params.cursor ? noAnswer() : pageWithList('more'));
  await phone.account.sync.now();

  expect(await precisions()).toEqual(['unknown', 'day', 'day', 'unknown']);
  expect(phone.sent.map(({ data }) => JSON.parse(data))).toEqual([changes, unsent]);
});

it("shows a call's own reply, over an older pull that was under way and with no later one", async () => {
  const { account } = await phone.launch();
  let answerPull: ((answer: Answer) => void) | undefined;
  phone.onPull = () => (answerPull ? noAnswer() : new Promise((resolve) => (answerPull = resolve)));
  phone.onSend = () => ({ status: 200, data: { ...list, shared: false } });

  void account.sync.now();
  await expect.poll(() => answerPull).toBeDefined();
  const unsharing = account.changeNow('list', list.id, (call) =>
    call(listApi.edit, { params: list, body: { shared: false } }),
  );
  answerPull?.(pageWithList());
  await unsharing;

  expect(await account.store.read((draft) => draft.all('list'))).toMatchObject([{ shared: false }]);
});
