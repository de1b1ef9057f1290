import { checkInApi, NO_TIMES } from '@cengia/core/checkins';
import { meApi } from '@cengia/core/members';
import { moderationApi } from '@cengia/core/moderation';
import { profileApi } from '@cengia/core/profiles';
import { beforeEach, expect, it } from 'vitest';

import { expectTotalsToEqualRecount } from '../../../../test/simulation/recount';
import { aCheckIn, TRIDENTINA } from '../../../../test/support/factories';
import { joinGroup, startGroup } from '../../../../test/support/groups';
import { addOwnRoute, climbOwnRoute } from '../../../../test/support/ownRoutes';
import { aPicture, photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { reportBy } from '../../../../test/support/posts';
import { recordsOf } from '../../../../test/support/records';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { backUp } from '../../recovery/backUp';
import { restore } from '../../recovery/restore';

/** These tell that a route's record has changed, and not how. */
const CHANGE_MARKS = /,"(updatedAt|editions?)":({[^}]*}|[^,}]*)/g;

const EVERYTHING = { rating: 5, conditions: ['rockfall' as const] };

let server: TestServer;
let ada: TestMember;
let mara: TestMember;
let groupId: string;

beforeEach(async () => {
  server = await serverForTest();
  ada = server.member('Ada');
  mara = server.member('Mara', 'moderator');
  groupId = (await joinGroup(mara, await startGroup(ada))).id;
});

function read(url: string, { token }: TestMember): Promise<{ statusCode: number; body: string }> {
  return server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
}

/** Every reply that a moderator in her group can get about Ada, the group and the route. */
async function seenByOthers(): Promise<Record<string, string>> {
  const ids: Record<string, string> = { users: ada.id, groups: groupId, routes: TRIDENTINA.id };
  const paths: Record<string, object> = JSON.parse((await read('/openapi.json', mara)).body).paths;

  const urls = Object.keys(paths)
    .filter(
      (path) => 'get' in paths[path] && /^\/((users|groups|routes)\/{id}|moderation)/.test(path),
    )
    .map((path) => path.replace('{id}', ids[path.split('/')[1]]))
    .concat(['user', 'route'].map((type) => `/rankings?period=week&type=${type}`));

  const replies: Record<string, string> = {};
  for (const url of urls) replies[url] = (await read(url, mara)).body.replace(CHANGE_MARKS, '');

  return replies;
}

it('shows nobody a private check-in, its photo or its badge, until it is shared', async () => {
  const nothing = await seenByOthers();
  const params = aCheckIn({ ...EVERYTHING, keptPrivate: true });

  await ada.call(checkInApi.create, { body: params });
  const { mediaId } = await sharePhoto(ada, { checkInId: params.id });
  await photosProcessed(server);
  await climbOwnRoute(ada, await addOwnRoute(ada, { gainM: 500 }));

  expect(Object.keys(nothing)).toContain(`/groups/${groupId}/experience`);
  expect(await seenByOthers()).toEqual(nothing);
  expect(await read(`/media/${mediaId}`, mara)).toMatchObject({ statusCode: 404 });
  expect(await read(`/media/${mediaId}`, ada)).toMatchObject({ statusCode: 200 });

  const achieved = { stats: { completedCount: 1 }, badges: [{ code: 'first_via_ferrata' }] };
  expect(await ada.call(meApi.get, {})).toMatchObject({ ...achieved, reputation: 0 });

  await ada.call(checkInApi.edit, { params, body: { keptPrivate: false } });

  expect(await mara.call(profileApi.get, { params: ada })).toMatchObject({
    ...achieved,
    reputation: 13,
  });
  expectTotalsToEqualRecount(server.ctx);
});

it('takes back every trace of a check-in that is made private later', async () => {
  const nothing = await seenByOthers();
  const params = await ada.call(checkInApi.create, { body: aCheckIn(EVERYTHING) });
  const photo = await sharePhoto(ada, { checkInId: params.id });
  await photosProcessed(server);
  await reportBy([mara], { targetType: 'photo', targetId: photo.id });
  await reportBy([mara], { targetType: 'conditions', targetId: params.id });
  expect(await seenByOthers()).not.toEqual(nothing);

  await ada.call(checkInApi.edit, { params, body: { keptPrivate: true } });

  expect(await seenByOthers()).toEqual(nothing);
  expectTotalsToEqualRecount(server.ctx);
});

it('takes a hidden photo from moderators too', async () => {
  const nothing = await seenByOthers();
  const params = await ada.call(checkInApi.create, { body: aCheckIn() });
  const photo = await sharePhoto(ada, { checkInId: params.id });
  const target = { targetType: 'photo', targetId: photo.id } as const;
  await photosProcessed(server);
  await mara.call(moderationApi.decide, { body: { ...target, action: 'hide' } });

  await ada.call(checkInApi.edit, { params, body: { keptPrivate: true } });

  expect(await seenByOthers()).toEqual(nothing);
  expect(await read(`/media/${photo.mediaId}`, mara)).toMatchObject({ statusCode: 404 });
});

it('shows no photo that was still on its way when its private check-in was deleted', async () => {
  const nothing = await seenByOthers();
  const params = await ada.call(checkInApi.create, { body: aCheckIn({ keptPrivate: true }) });

  await sharePhoto(ada, { checkInId: params.id, bytes: await aPicture(2048, 1536).toBuffer() });
  await ada.call(checkInApi.remove, { params });
  await sharePhoto(ada, { checkInId: params.id });
  await photosProcessed(server);

  expect(await seenByOthers()).toEqual(nothing);
  expect(await recordsOf(ada, 'photo')).toMatchObject([
    { status: 'private' },
    { status: 'private' },
  ]);
});

it('keeps private what a restore has lost, though an earlier app sends it back', async () => {
  const { dataDir } = server.ctx;
  const { folder } = await backUp(server.ctx);
  const [kept, shared] = [aCheckIn(), aCheckIn()];

  for (const body of [kept, shared]) {
    await ada.call(checkInApi.create, { body: { ...body, keptPrivate: true } });
  }
  await ada.call(checkInApi.edit, { params: shared, body: { keptPrivate: false } });
  const orphan = await sharePhoto(ada, { checkInId: aCheckIn().id });

  await server.app.close();
  await restore(dataDir, folder);
  server = await serverForTest({ dataDir });
  ada = server.member('Ada');

  for (const body of [kept, shared]) await ada.call(checkInApi.create, { body });
  await sharePhoto(ada, orphan);
  await photosProcessed(server);

  expect(await recordsOf(ada, 'photo')).toMatchObject([{ status: 'private' }]);
  expect(await recordsOf(ada, 'checkIn')).toMatchObject([
    { keptPrivate: true },
    { keptPrivate: false },
  ]);
  expectTotalsToEqualRecount(server.ctx);
});

it('tells nobody the times or partners of a public check-in', async () => {
  const body = aCheckIn({
    ...EVERYTHING,
    partners: ['Zeno'],
    times: { ...NO_TIMES, back: '17:43' },
  });
  await ada.call(checkInApi.create, { body });

  const seen = JSON.stringify(await seenByOthers());

  expect(seen).toContain(body.id);
  expect(seen).not.toMatch(/Zeno|17:43/);
});

it.each(['month', 'year', 'unknown'] as const)(
  'makes up no day for a date of precision %s',
  async (datePrecision) => {
    server.setTime('2025-09-10T10:00:00Z');
    const body = aCheckIn({ ...EVERYTHING, date: '2025-09-09', datePrecision });
    await ada.call(checkInApi.create, { body });

    const { reputation, checkInsPerMonth } = await mara.call(profileApi.get, { params: ada });

    expect(JSON.stringify(await seenByOthers())).not.toMatch(/2025-(09-01|01-01|09-09)/);
    expect(reputation).toBe(0);
    expect(checkInsPerMonth.filter(({ count }) => count > 0)).toEqual(
      datePrecision === 'month' ? [{ month: '2025-09', count: 1 }] : [],
    );
  },
);
