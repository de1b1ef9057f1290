import { randomUUID } from 'node:crypto';

import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { listApi, listItemApi } from '@cengia/core/lists';
import { meApi } from '@cengia/core/members';
import { moderationApi, type Verdict } from '@cengia/core/moderation';
import { photoApi } from '@cengia/core/photos';
import { profileApi } from '@cengia/core/profiles';
import type { ReportTarget, TargetKey } from '@cengia/core/reports';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, expect, it } from 'vitest';

import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { makeList } from '../../../../test/support/lists';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { aReview, aTip, reportBy, reputationOf } from '../../../../test/support/posts';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';

const onRoute = { params: TRIDENTINA, query: {} };

let server: TestServer;
let ada: TestMember;
let mara: TestMember;
let reporters: TestMember[];

async function listed(list: 'queue' | 'hidden'): Promise<unknown[]> {
  return (await mara.call(moderationApi[list], { query: {} })).items;
}

async function decide(target: TargetKey, action: Verdict['action']): Promise<void> {
  await mara.call(moderationApi.decide, { body: { ...target, action } });
}

async function shareList(): Promise<{ id: string }> {
  const params = await makeList(ada, 'Summer');

  return ada.call(listApi.edit, { params, body: { shared: true, note: 'Test note' } });
}

const hasItems = async (page: Promise<{ items: unknown[] }>): Promise<boolean> =>
  (await page).items.length > 0;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  mara = server.member('Mara', 'moderator');
  reporters = ['Ben', 'Cleo', 'Dino'].map((name) => server.member(name));
});

it.each<[ReportTarget, () => Promise<{ id: string }>, () => Promise<boolean>]>([
  ['photo', () => sharePhoto(ada), () => hasItems(server.guest(photoApi.gallery, onRoute))],
  [
    'review',
    () => ada.call(reviewApi.create, { body: aReview() }),
    () => hasItems(server.guest(reviewApi.ofRoute, onRoute)),
  ],
  [
    'tip',
    () => ada.call(tipApi.create, { body: aTip() }),
    () => hasItems(server.guest(tipApi.ofRoute, onRoute)),
  ],
  [
    'conditions',
    () => ada.call(conditionApi.create, { body: aCheckIn({ conditions: ['dry'] }) }),
    () => hasItems(server.guest(conditionApi.ofRoute, onRoute)),
  ],
  [
    'profile',
    async () => ada,
    async () => (await server.guest(profileApi.get, { params: ada })).displayName === 'Ada',
  ],
  [
    'list',
    shareList,
    async () => {
      const [params] = await recordsOf(ada, 'list');

      return server.guest(listApi.get, { params }).then(Boolean, () => false);
    },
  ],
])(
  'hides a reported %s, and brings it back with its points',
  async (targetType, post, isPublic) => {
    const target = { targetType, targetId: (await post()).id };
    await photosProcessed(server);
    const points = await reputationOf(ada);

    await reportBy(reporters, target);
    expect(await isPublic()).toBe(false);
    expect(await listed('queue')).toMatchObject([{ ...target, content: { type: targetType } }]);
    expect(await listed('hidden')).toEqual([]);

    await decide(target, 'hide');
    expect(await listed('hidden')).toMatchObject([{ ...target, reasons: [{ count: 3 }] }]);
    expect(await recordsOf(ada, 'notice')).toMatchObject([{ news: { targetType } }]);

    await decide(target, 'dismiss');
    expect(await isPublic()).toBe(true);
    expect(await listed('hidden')).toEqual([]);
    expect(await recordsOf(ada, 'notice')).toEqual([]);
    expect(await reputationOf(ada)).toBe(points);
  },
);

it("leaves a check-in's hazard up until a moderator decides, and never shows its note", async () => {
  const body = aCheckIn({ conditions: ['rockfall'], note: 'Private words' });
  const { id } = await ada.call(checkInApi.create, { body });

  await reportBy(reporters, { targetType: 'conditions', targetId: id });
  expect((await server.guest(conditionApi.ofRoute, onRoute)).hazards).toHaveLength(1);
  expect(JSON.stringify(await listed('queue'))).not.toContain('Private');

  await mara.call(conditionApi.hide, { body: { id, source: 'checkIn' } });
  expect(await listed('queue')).toEqual([]);
  expect(await listed('hidden')).toMatchObject([{ content: { conditions: ['rockfall'] } }]);
});

it('takes no report of what is private, and shows no list that has become so', async () => {
  const checkIn = await ada.call(checkInApi.create, { body: aCheckIn() });
  const unseen: TargetKey[] = [
    { targetType: 'list', targetId: (await makeList(ada, 'Secret')).id },
    { targetType: 'conditions', targetId: checkIn.id },
    { targetType: 'profile', targetId: randomUUID() },
  ];
  for (const target of unseen) {
    await expect(reportBy(reporters, target)).rejects.toMatchObject({ status: 404 });
  }

  const params = await shareList();
  await reportBy(reporters, { targetType: 'list', targetId: params.id });
  await ada.call(listApi.edit, { params, body: { shared: false } });
  expect(await listed('queue')).toEqual([]);

  await ada.call(listApi.edit, { params, body: { shared: true } });
  await expect(server.guest(listApi.get, { params })).rejects.toMatchObject({ status: 403 });
  expect(await listed('queue')).toMatchObject([{ content: { notes: ['Test note'] } }]);
});

it('lets no record of the same id keep an item from the moderators', async () => {
  const tip = await ada.call(tipApi.create, { body: aTip() });
  await ada.call(listApi.create, { body: { id: tip.id, name: 'Private' } });
  await reportBy(reporters, { targetType: 'tip', targetId: tip.id });
  expect(await listed('queue')).toMatchObject([{ targetId: tip.id }]);

  for (const [first, second] of [
    [checkInApi, conditionApi],
    [conditionApi, checkInApi],
  ]) {
    const body = aCheckIn({ conditions: ['rockfall'] });

    await ada.call(first.create, { body });
    await expect(ada.call(second.create, { body })).rejects.toMatchObject({ code: 'id_taken' });
  }
});

it('fills no page of the queue with conditions that their author has cleared', async () => {
  for (let year = 2000; year <= 2020; year++) {
    const body = aCheckIn({ date: `${year}-07-01`, conditions: ['dry'] });
    const params = await ada.call(checkInApi.create, { body });

    await reportBy([mara], { targetType: 'conditions', targetId: params.id });
    await ada.call(checkInApi.edit, { params, body: { conditions: [] } });
  }

  expect(await mara.call(moderationApi.queue, { query: {} })).toEqual({ items: [], next: null });
});

it('takes new reports of a list or of conditions that changed after a dismissal', async () => {
  const list = await shareList();
  const checkIn = await ada.call(checkInApi.create, { body: aCheckIn({ conditions: ['dry'] }) });
  const ofList = { targetType: 'list', targetId: list.id } as const;
  const ofConditions = { targetType: 'conditions', targetId: checkIn.id } as const;
  const item = { routeId: TRIDENTINA.id, note: 'Other words' };

  const rewordings: [TargetKey, () => Promise<unknown>][] = [
    [ofList, () => ada.call(listApi.edit, { params: list, body: { name: 'Autumn' } })],
    [ofList, () => ada.call(listItemApi.add, { params: list, body: item })],
    [
      ofConditions,
      () => ada.call(checkInApi.edit, { params: checkIn, body: { conditions: ['rockfall'] } }),
    ],
  ];

  for (const [target, reword] of rewordings) {
    await reportBy(reporters, target);
    await decide(target, 'dismiss');

    await reword();
    await reportBy(reporters, target);
    expect(await listed('queue')).toContainEqual(expect.objectContaining(target));
  }
});

it('lets a member replace a hidden name, with another that can be reported anew', async () => {
  const target = { targetType: 'profile', targetId: ada.id } as const;
  const rename = (displayName: string): Promise<unknown> =>
    ada.call(meApi.edit, { body: { displayName } });

  await reportBy(reporters, target);
  await decide(target, 'hide');
  await expect(rename('ADA')).rejects.toMatchObject({ code: 'name_hidden' });

  await rename('Adele');
  expect(await listed('hidden')).toEqual([]);

  await reportBy(reporters.slice(0, 1), target);
  expect(await listed('queue')).toMatchObject([
    { content: { displayName: 'Adele' }, hidden: false },
  ]);
});
