import { blockApi } from '@cengia/core/blocks';
import { photoApi } from '@cengia/core/photos';
import { beforeEach, expect, it } from 'vitest';

import { BENINI, TRIDENTINA } from '../../../../test/support/factories';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestServer } from '../../../../test/support/testServer';
import { inSteps } from '../../db/transaction';
import { notices } from '../../tables/inbox';
import { reinstate, suspend } from '../account/suspension';
import { photoRecords } from './records';

const NEW_YEAR = Date.parse('2026-01-01T00:00:00Z');
const HOUR_MS = 3_600_000;
const GALLERY = { params: TRIDENTINA, query: {} };

let server: TestServer;
let hours: number;

beforeEach(async () => {
  server = await serverForTest();
  hours = 0;
});

/** Each is an hour younger than the last. */
async function share(routeId = TRIDENTINA.id): Promise<string> {
  hours += 1;
  server.setTime(new Date(NEW_YEAR + hours * HOUR_MS).toISOString());

  const { id } = await sharePhoto(server.member('Ada'), { routeId });
  await photosProcessed(server);

  return id;
}

async function like(id: string, fans: string[], liked = true): Promise<void> {
  for (const fan of fans) {
    await server.member(fan).call(photoApi.setLike, { params: { id }, body: { liked } });
  }
}

it('orders by all likes, and features by those of the last 90 days', async () => {
  const [unliked, classic, fresh] = [await share(), await share(), await share()];
  await share(BENINI.id);
  server.setTime('2026-02-01T00:00:00Z');
  await like(classic, ['Bea', 'Carlo']);

  server.setTime('2026-05-02T00:00:00Z');
  await like(fresh, ['Bea']);
  expect((await server.guest(photoApi.gallery, GALLERY)).items[0]?.featured).toBe(true);

  server.setTime('2026-05-02T00:00:01Z');
  expect((await server.guest(photoApi.gallery, GALLERY)).items).toMatchObject([
    { id: classic, likeCount: 2, featured: false },
    { id: fresh, likeCount: 1, featured: true },
    { id: unliked, likeCount: 0, featured: false },
  ]);
});

it('takes as the cover the photo with the most likes of the last 90 days', async () => {
  const [classic, fresh] = [await share(), await share()];
  await like(classic, ['Bea', 'Carlo', 'Dora']);

  server.setTime('2026-06-01T00:00:00Z');
  await like(classic, ['Emil']);
  await like(fresh, ['Bea', 'Carlo']);

  expect(await server.guest(photoApi.gallery, GALLERY)).toMatchObject({
    items: [{ id: classic, featured: true }, { id: fresh }],
    cover: { id: fresh },
  });
});

it("leaves out a suspended member's likes, until they are reinstated", async () => {
  const { ctx } = server;
  const bea = server.member('Bea');
  await like(await share(), ['Bea']);

  await inSteps(ctx.db, suspend(ctx, bea.id));
  expect((await server.guest(photoApi.gallery, GALLERY)).items).toMatchObject([
    { likeCount: 0, featured: false },
  ]);

  await inSteps(ctx.db, reinstate(ctx, bea.id));
  expect((await server.guest(photoApi.gallery, GALLERY)).items).toMatchObject([
    { likeCount: 1, featured: true },
  ]);
});

it("counts an author's own like, but features nothing for it", async () => {
  await like(await share(), ['Ada']);
  const { items, cover } = await server.guest(photoApi.gallery, GALLERY);

  expect(items).toMatchObject([{ likeCount: 1, featured: false }]);
  expect(cover).toBeUndefined();
});

it('keeps a photo featured when a like too old to count is taken back', async () => {
  const id = await share();
  await like(id, ['Bea']);

  server.setTime('2026-06-01T00:00:00Z');
  await server.guest(photoApi.gallery, GALLERY);
  await like(id, ['Carlo']);
  await like(id, ['Bea'], false);

  const { items } = await server.guest(photoApi.gallery, GALLERY);
  expect(items).toMatchObject([{ likeCount: 1, featured: true }]);
});

it('features the three oldest of a tie, and passes on the place of a hidden one', async () => {
  const ids = [await share(), await share(), await share(), await share()] as const;
  for (const id of ids) await like(id, ['Bea']);

  async function featured(): Promise<string[]> {
    const { items } = await server.guest(photoApi.gallery, GALLERY);

    return items.filter((photo) => photo.featured).map(({ id }) => id);
  }

  expect(await featured()).toEqual(ids.slice(0, 3));
  photoRecords.update(server.ctx, { id: ids[0] }, { status: 'hidden' });
  expect(await featured()).toEqual(ids.slice(1));
});

it('counts one like a member, and tells the author of each admirer once', async () => {
  const id = await share();

  await like(id, ['Ada', 'Bea', 'Bea']);
  await like(id, ['Bea', 'Carlo'], false);
  await like(id, ['Bea']);

  for (const [name, liked] of Object.entries({ Bea: true, Carlo: false })) {
    const { items } = await server.member(name).call(photoApi.gallery, GALLERY);
    expect(items).toMatchObject([{ likeCount: 2, liked }]);
  }
  expect(server.ctx.db.select().from(notices).all()).toMatchObject([
    { actorId: server.member('Bea').id, news: { kind: 'photo_liked', photoId: id } },
  ]);
});

it("pages a gallery and a member's photos with no gap and no repeat", async () => {
  const ids: string[] = [];
  while (ids.length < 52) ids.push(await share());
  const favourite = await share();
  await like(favourite, ['Bea']);

  const lists = [
    { endpoint: photoApi.gallery, params: TRIDENTINA, order: [favourite, ...ids] },
    {
      endpoint: photoApi.ofMember,
      params: server.member('Ada'),
      order: [...ids, favourite].reverse(),
    },
  ];

  for (const { endpoint, params, order } of lists) {
    const first = await server.guest(endpoint, { params, query: {} });
    const second = await server.guest(endpoint, { params, query: { cursor: first.next ?? '' } });

    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(order);
    expect(second.next).toBeNull();
  }
});

it('leaves out the photos of a blocked member', async () => {
  await share();
  const bea = server.member('Bea');

  await bea.call(blockApi.create, { body: { blockedId: server.member('Ada').id } });

  expect((await bea.call(photoApi.gallery, GALLERY)).items).toEqual([]);
  expect((await server.guest(photoApi.gallery, GALLERY)).items).toHaveLength(1);
});
