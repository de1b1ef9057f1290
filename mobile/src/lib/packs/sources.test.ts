import { randomUUID } from 'node:crypto';

import { bundledRoutes } from '@cengia/core/catalogue';
import { listApi, listItemApi } from '@cengia/core/lists';
import { type Massif, massifsOf } from '@cengia/core/massifs';
import { outingApi } from '@cengia/core/outings';
import { routeApi } from '@cengia/core/routes';
import { BENINI, TRIDENTINA } from '@test/support/factories';
import { answerOuting, joinOuting, planOuting } from '@test/support/outings';
import { serverForTest } from '@test/support/serverForTest';
import type { TestMember } from '@test/support/testServer';
import { WiredPhone } from '@test/support/wiredPhone';
import { beforeEach, expect, it } from 'vitest';

import type { Runtime } from '@/src/lib/wiring';

import { massifPack } from './sources';
import { ANYONE, type Pack } from './tables';

const params = { id: randomUUID() };
const NOTE = 'Take the first lift';

let phone: WiredPhone;
let ada: TestMember;
let bruno: TestMember;
let mia: TestMember;

beforeEach(async () => {
  const server = await serverForTest();
  phone = new WiredPhone(server.url);
  [ada, bruno] = [server.member('Ada'), server.member('Bruno')];
  mia = server.member('Mia', 'moderator');

  await ada.call(listApi.create, { body: { ...params, name: 'Hut week' } });
  await ada.call(listItemApi.add, { params, body: { routeId: TRIDENTINA.id, note: NOTE } });
  await ada.call(listApi.edit, { params, body: { shared: true } });
});

async function saveAs(member: TestMember, source: Pack['source']): Promise<Runtime> {
  const app = await phone.signIn(member);
  const pack = { ...params, source, name: 'Hut week', routeIds: [TRIDENTINA.id] };

  await app.packs.save({ ...pack, ownerId: member.id });
  await app.refresh();

  return app;
}

async function stored({ packs }: Runtime): Promise<{ names: string[]; subjects: string[] }> {
  await packs.maps.catchUp();
  const summary = packs.store.summary.getState();
  const subjects = [...summary.parts.values()].flat().map(({ subjectId }) => subjectId);

  return { names: summary.packs.map(({ name }) => name), subjects: [...new Set(subjects)] };
}

it('follows a list that is changed, and then deleted, on another phone', async () => {
  const app = await saveAs(ada, 'list');
  await ada.call(listItemApi.add, { params, body: { routeId: BENINI.id } });
  await ada.call(listApi.edit, { params, body: { name: 'Two huts' } });
  await app.refresh();

  expect(await stored(app)).toEqual({ names: ['Two huts'], subjects: [TRIDENTINA.id, BENINI.id] });

  await ada.call(listApi.remove, { params });
  await app.refresh();

  expect(await stored(app)).toEqual({ names: [], subjects: [] });
});

it("adds to a guest's saved massif a route that a moderator puts into it", async () => {
  const sella = massifPack(massifsOf(bundledRoutes).byId.get('sella') as Massif);
  const app = await phone.launch();
  await app.packs.save({ ...sella, ownerId: ANYONE });

  await mia.call(routeApi.edit, { params: BENINI, body: { massif: 'Sella' } });
  await app.packs.update();

  expect((await stored(app)).subjects.sort()).toEqual([...sella.routeIds, BENINI.id].sort());
});

it('saves an outing unasked, for as long as it is coming and the member may go', async () => {
  const outing = await joinOuting(bruno, await planOuting(ada));
  const app = await phone.signIn(bruno);

  async function savedAfter(change: Promise<unknown>): Promise<string[]> {
    await change;
    await app.refresh();

    return (await stored(app)).subjects;
  }

  const edit = (body: object): Promise<unknown> =>
    ada.call(outingApi.edit, { params: outing, body });

  expect(await savedAfter(edit({ routeIds: [BENINI.id] }))).toEqual([BENINI.id]);
  expect(await savedAfter(answerOuting(bruno, outing, { answer: 'cant' }))).toEqual([]);
  expect(await savedAfter(answerOuting(bruno, outing, { answer: 'maybe' }))).toEqual([BENINI.id]);
  expect(await savedAfter(edit({ date: '2025-07-12' }))).toEqual([]);
});

it("keeps a friend's list with its notes, and follows it on an update", async () => {
  const app = await saveAs(bruno, 'sharedList');
  await ada.call(listItemApi.add, { params, body: { routeId: BENINI.id } });
  await app.packs.update();

  const { packs, queries } = await phone.launch({ online: false });
  const { items } = await queries.query(packs.copies.sharedList(params.id));

  expect(items).toMatchObject([{ note: NOTE }, { routeId: BENINI.id }]);
  expect(packs.store.infoOf({ subjectId: BENINI.id, part: 'tips' })).toBeDefined();
});

it("does not ask for a friend's list at every round", async () => {
  await saveAs(bruno, 'sharedList');
  const app = await phone.launch();
  phone.asked.length = 0;
  await app.refresh();
  await app.refresh();

  expect(phone.asked.sort()).toEqual(['/routes', '/routes', '/sync', '/sync']);
});

it("lets go of a friend's list that is no longer shared", async () => {
  const app = await saveAs(bruno, 'sharedList');
  await ada.call(listApi.edit, { params, body: { shared: false } });
  await app.packs.update();

  expect(await stored(app)).toEqual({ names: [], subjects: [] });
});

it("shows a guest nothing of a locked member's packs, and erases them at sign-out", async () => {
  const app = await saveAs(bruno, 'sharedList');
  const { packs, queries, session } = app;
  const open = (): Promise<unknown> => queries.query(packs.copies.sharedList(params.id));
  phone.host.connection.setOnline(false);

  await session.setLockEnabled(true);
  await session.continueAsGuest();
  await expect(open()).rejects.toMatchObject({ code: 'unreachable' });

  await session.unlock();
  await expect(open()).resolves.toMatchObject({ name: 'Hut week' });

  await session.signOut();
  await expect(open()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await stored(app)).toEqual({ names: [], subjects: [] });
});
