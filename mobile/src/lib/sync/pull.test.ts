import type { Change } from '@cengia/core/sync';
import { aCheckIn } from '@test/support/factories';
import type { Answer } from '@test/support/memoryHost';
import { accepted, MADE, noAnswer, refusal, ScriptedPhone } from '@test/support/scriptedPhone';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { Database } from '@/src/lib/db/database';
import { memberMigrations } from '@/src/lib/db/migrations';

import { shortfallsOf } from './position';
import { QUEUE } from './store';

let phone: ScriptedPhone;

beforeEach(async () => {
  vi.useFakeTimers();
  phone = await new ScriptedPhone().launch();
});

afterEach(() => void vi.useRealTimers());

function climbAt(seq: number, changes: object = {}): Change {
  const record = { ...aCheckIn(), ...MADE, ...changes };

  return { seq, type: 'checkIn', id: record.id, record };
}

function page(items: Change[], { more = false, epoch = 0 } = {}): Answer {
  return { status: 200, data: { items, next: more ? 'more' : null, epoch } };
}

async function pull(...items: Change[]): Promise<void> {
  phone.onPull = () => page(items);
  await phone.account.sync.now();
}

it('keeps the pages that came before the signal went, and goes on from there', async () => {
  phone.onPull = ({ params }) => (params.cursor ? noAnswer() : page([climbAt(7)], { more: true }));
  await phone.account.sync.now();
  expect(await phone.logbook()).toHaveLength(1);

  await phone.launch();
  phone.onPull = ({ params }) => (params.cursor === 7 ? page([climbAt(8)]) : noAnswer());
  await phone.account.sync.now();
  expect(await phone.logbook()).toHaveLength(2);
});

it('shows a delivered write until a pull has gone all the way through', async () => {
  phone.onPull = ({ params }) => (params.cursor ? noAnswer() : page([climbAt(1)], { more: true }));
  await phone.write({ kind: 'createCheckIn', payload: aCheckIn() });

  expect(await phone.unsent()).toEqual([]);
  expect(await phone.logbook()).toHaveLength(2);
});

it("keeps an unsent edit on top of another phone's, until that phone deletes the record", async () => {
  const { id } = climbAt(1);
  await pull(climbAt(1, { id }));
  phone.onSend = () => refusal(422);
  await phone.write({ kind: 'editCheckIn', payload: { id, changes: { note: 'Mine' } } });

  await pull(climbAt(2, { id, rating: 2 }));
  expect(await phone.logbook()).toMatchObject([{ note: 'Mine', rating: 2 }]);

  await pull({ seq: 3, type: 'checkIn', id, record: null });
  expect(await phone.logbook()).toEqual([]);
  expect(await phone.unsent()).toMatchObject([{ subject: { text: 'Mine' } }]);
});

it('is not held up by a record that only a later release can read', async () => {
  await pull(climbAt(1, { date: 'summer' }), climbAt(2, { note: 'Readable', conditions: ['fog'] }));

  expect(await phone.logbook()).toMatchObject([{ note: 'Readable', conditions: [] }]);
});

it('says that it lacks such a record, and goes back for it at the next launch', async () => {
  const climb = climbAt(4);
  await pull(climbAt(1));
  await pull(climbAt(4, { id: climb.id, date: 'summer' }));
  await pull(climbAt(5));
  expect(await phone.account.store.read(shortfallsOf)).toEqual(['unread']);

  phone.onPull = ({ params }) => page(params.cursor < climb.seq ? [climb] : []);
  await (await phone.launch()).account.sync.now();

  expect(await phone.logbook()).toHaveLength(3);
  expect(await phone.account.isUpToDate()).toBe(true);
});

it('is not up to date with no signal, or after a pull that failed', async () => {
  await pull();
  phone.host.connection.setOnline(false);
  expect(await phone.account.isUpToDate()).toBe(false);

  phone.host.connection.setOnline(true);
  phone.onPull = noAnswer;
  await phone.account.sync.now();
  expect(await phone.account.isUpToDate()).toBe(false);
});

it('tells screens that it has yet to find what a restored server lacks', async () => {
  const onChange = vi.spyOn(phone.account.store, 'announce');
  const answers = [page([], { epoch: 9 })];
  phone.onPull = () => answers.pop() ?? noAnswer();
  await phone.account.sync.now();

  expect(onChange).toHaveBeenCalledWith([QUEUE]);
  expect(await phone.account.store.read(shortfallsOf)).toEqual(['recovering']);
});

it('gives a restored server a lost check-in first, and then the edit that waited', async () => {
  const lost = climbAt(5);
  await pull(lost);

  phone.onPull = () => page([], { epoch: 9 });
  phone.onSend = ({ headers }) => (headers['sync-epoch'] === '9' ? accepted : refusal(412));
  await phone.write({ kind: 'editCheckIn', payload: { id: lost.id, changes: { rating: 3 } } });
  expect(await phone.logbook()).toMatchObject([{ id: lost.id, rating: 3 }]);

  await vi.advanceTimersByTimeAsync(1);
  expect(phone.sent.map(({ method }) => method)).toEqual(['put', 'post', 'put']);
  expect(await phone.unsent()).toEqual([]);
});

it('gives back what the first release pulled, unless the server has removed it since', async () => {
  phone = new ScriptedPhone();
  const file = await phone.host.databases.open(`member-${MADE.userId}.db`);
  await Database.open(file, memberMigrations.slice(0, 1));

  for (const routeId of ['lost', 'added-again', 'removed-since']) {
    const json = JSON.stringify({ routeId, ...MADE });
    await file.execute(
      `INSERT INTO records VALUES ('favourite', '${routeId}', '${json}', '${json}', 5, 0)`,
    );
  }

  const removal = (id: string, seq: number): Change => ({
    seq,
    type: 'favourite',
    id,
    record: null,
  });
  phone.onPull = () =>
    page([removal('added-again', 4), removal('removed-since', 10)], { epoch: 9 });
  await (await phone.launch()).account.sync.now();

  expect(await phone.unsent()).toMatchObject([
    { payload: { routeId: 'lost' } },
    { payload: { routeId: 'added-again' } },
  ]);
});
