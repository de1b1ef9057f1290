import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { accountApi } from '@cengia/core/account';
import { authApi } from '@cengia/core/auth';
import { blockApi } from '@cengia/core/blocks';
import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { localDay } from '@cengia/core/days';
import { groupApi } from '@cengia/core/groups';
import { listApi } from '@cengia/core/lists';
import { meApi } from '@cengia/core/members';
import { moderationApi } from '@cengia/core/moderation';
import { photoApi } from '@cengia/core/photos';
import { rankingApi } from '@cengia/core/rankings';
import type { TargetKey } from '@cengia/core/reports';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, describe, expect, it } from 'vitest';

import { createClient, createHttp } from '../../../mobile/src/lib/api/client';
import { aConditionReport } from '../../../test/support/conditions';
import { aCheckIn, TRIDENTINA } from '../../../test/support/factories';
import { byBackup } from '../../../test/support/goingBack';
import { joinGroup, startGroup } from '../../../test/support/groups';
import { makeList } from '../../../test/support/lists';
import { photosProcessed, sharePhoto } from '../../../test/support/photos';
import { aReview, aTip, reportBy, reputationOf } from '../../../test/support/posts';
import { recordsOf } from '../../../test/support/records';
import { runAdmin } from '../../../test/support/runAdmin';
import { serverForTest } from '../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../test/support/testServer';
import { DATABASE_FILE } from '../db/open';
import { inSteps } from '../db/transaction';
import { suspend } from '../features/account/suspension';
import { changeMember } from '../features/members/queries';
import { hidings } from '../tables/reports';
import { backUp } from './backUp';
import { restore } from './restore';

const onRoute = { params: TRIDENTINA, query: {} };

let server: TestServer;
let ada: TestMember;
let ben: TestMember;
let moderator: TestMember;

/** A member whose sign-in goes with them to the restored server. */
function member(...who: Parameters<TestServer['member']>): TestMember {
  const { token, ...rest } = server.member(...who);

  return {
    ...rest,
    token,
    call: (...call) => createClient(createHttp(server.url), () => token)(...call),
  };
}

async function restoreToBefore<Result>(meanwhile: () => Promise<Result>): Promise<Result> {
  const back = await byBackup(server.ctx);
  const result = await meanwhile();
  server = await back(server);

  return result;
}

async function hide(targetType: TargetKey['targetType'], { id }: { id: string }): Promise<void> {
  await reportBy([ben], { targetType, targetId: id });
  await moderator.call(moderationApi.decide, {
    body: { targetType, targetId: id, action: 'hide' },
  });
}

beforeEach(async () => {
  server = await serverForTest();
  [ada, ben, moderator] = [member('Ada'), member('Ben'), member('Moderator', 'moderator')];
});

describe('before any phone calls, a restore', () => {
  it('keeps deleted what was deleted, with its points and files', async () => {
    const tip = await ada.call(tipApi.create, { body: aTip() });
    const climb = await ada.call(checkInApi.create, { body: aCheckIn({ note: 'With Ben' }) });
    const photo = await sharePhoto(ada);
    await photosProcessed(server);

    await restoreToBefore(async () => {
      await ada.call(tipApi.remove, { params: tip });
      await ada.call(photoApi.remove, { params: photo });
      await ada.call(checkInApi.edit, { params: climb, body: { note: null } });
    });

    expect((await server.guest(tipApi.ofRoute, onRoute)).items).toEqual([]);
    expect(readdirSync(join(server.ctx.dataDir, 'media/full'))).toEqual([]);
    expect(await recordsOf(ada, 'checkIn')).toMatchObject([{ note: null }]);
    expect(await reputationOf(ada)).toBe(10);
  });

  it('keeps a name and a list hidden, until a moderator shows them again', async () => {
    const list = await makeList(ada, 'Summer');
    await ada.call(listApi.edit, { params: list, body: { shared: true } });

    await restoreToBefore(async () => {
      await hide('profile', ada);
      await hide('list', list);
    });
    await expect(server.guest(listApi.get, { params: list })).rejects.toMatchObject({
      status: 403,
    });
    expect(await recordsOf(ada, 'me')).toMatchObject([{ displayName: 'Climber' }]);

    for (const item of (await moderator.call(moderationApi.hidden, { query: {} })).items) {
      await moderator.call(moderationApi.decide, { body: { ...item, action: 'dismiss' } });
    }
    expect((await server.guest(listApi.get, { params: list })).owner.displayName).toBe('Ada');
  });

  it('lists nothing as hidden that has been deleted, so that no erased member is named', async () => {
    await restoreToBefore(async () => {
      await hide('tip', await ada.call(tipApi.create, { body: aTip() }));
      await hide('profile', ada);
      await ada.call(accountApi.remove, {});
    });

    expect(server.ctx.db.select().from(hidings).all()).toEqual([]);
  });

  it('keeps a list private, a member blocked, a sign-in ended and a role taken away', async () => {
    const list = await makeList(ada, 'Summer');
    await ada.call(listApi.edit, { params: list, body: { shared: true } });

    await restoreToBefore(async () => {
      await ada.call(listApi.edit, { params: list, body: { shared: false } });
      await ada.call(blockApi.create, { body: { blockedId: ben.id } });
      await ben.call(authApi.signOut, {});
      changeMember(server.ctx, moderator.id, { role: 'member' });
    });

    await expect(server.guest(listApi.get, { params: list })).rejects.toThrow('private');
    expect(await recordsOf(ada, 'block')).toMatchObject([{ blockedId: ben.id }]);
    await expect(ben.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
    expect(await moderator.call(meApi.get, {})).toMatchObject({ role: 'member' });
  });

  it('keeps out of a group those who left or were removed, and its old invite', async () => {
    const removedFrom = await joinGroup(ben, await startGroup(ada));
    const passedOn = await joinGroup(ada, await startGroup(ben));

    const renewed = await restoreToBefore(async () => {
      await ada.call(groupApi.removeMember, { params: { id: removedFrom.id, userId: ben.id } });
      await ben.call(groupApi.leave, { params: passedOn });

      return ada.call(groupApi.renewInvite, { params: passedOn });
    });

    expect(await recordsOf(ben, 'group')).toEqual([]);
    expect(await recordsOf(ada, 'group')).toContainEqual(renewed);
    await expect(joinGroup(ben, removedFrom)).rejects.toThrow('You were removed');
    await expect(joinGroup(ben, passedOn)).rejects.toMatchObject({ status: 404 });
  });

  it('keeps hidden what a moderator hid', async () => {
    const body = aConditionReport({ date: localDay(new Date()) });
    const { id } = await ada.call(conditionApi.create, { body });
    const review = await ada.call(reviewApi.create, { body: aReview() });
    const tip = await ada.call(tipApi.create, { body: aTip() });

    await restoreToBefore(async () => {
      await hide('review', review);
      await hide('tip', tip);
      await moderator.call(conditionApi.hide, { body: { id, source: 'conditionReport' } });
    });

    for (const { ofRoute } of [reviewApi, tipApi, conditionApi]) {
      expect((await server.guest(ofRoute, onRoute)).items).toEqual([]);
    }
  });

  it('keeps a member suspended and out of the rankings, and an offensive name away', async () => {
    await ben.call(tipApi.create, { body: aTip() });

    await restoreToBefore(async () => {
      await inSteps(server.ctx.db, suspend(server.ctx, ben.id));
      runAdmin(server.ctx.dataDir, 'members', 'rename', ada.id, 'Someone');
    });

    const query = { period: 'month', type: 'user' } as const;
    expect(() => server.member('Ben')).toThrow('suspended');
    expect((await server.guest(rankingApi.list, { query })).items).toEqual([]);
    expect(await ada.call(meApi.get, {})).toMatchObject({ displayName: 'Climber' });
  });

  it('knows what came after a later backup, though that one is thrown away', async () => {
    await restoreToBefore(async () => {
      const later = await backUp(server.ctx);
      await ada.call(authApi.signOut, {});
      rmSync(later.folder, { recursive: true });
    });

    await expect(ada.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
  });
});

describe('what the backup never held', () => {
  it('stays deleted or hidden when a phone that has not heard sends it again', async () => {
    const tip = aTip();

    const photo = await restoreToBefore(async () => {
      await ada.call(tipApi.remove, { params: await ada.call(tipApi.create, { body: tip }) });
      const { id } = await sharePhoto(ada);
      await photosProcessed(server);
      await hide('photo', { id });

      return { id };
    });

    await sharePhoto(ada, photo);
    await photosProcessed(server);

    await expect(ada.call(tipApi.create, { body: tip })).rejects.toMatchObject({ status: 410 });
    expect(await recordsOf(ada, 'photo')).toMatchObject([{ status: 'hidden' }]);
  });

  it('is an account that is still suspended, or removed from its group', async () => {
    const group = await startGroup(ada);

    await restoreToBefore(async () => {
      await inSteps(server.ctx.db, suspend(server.ctx, member('Spammer').id));
      await joinGroup(member('Stranger'), group);
      const params = { id: group.id, userId: member('Stranger').id };
      await ada.call(groupApi.removeMember, { params });
    });

    expect(() => member('Spammer')).toThrow('suspended');
    await expect(joinGroup(member('Stranger'), group)).rejects.toThrow('You were removed');
  });

  it('is a group that returns with its invite, which keeps out those who were removed', async () => {
    const group = await restoreToBefore(async () => {
      const made = await joinGroup(ben, await startGroup(ada));
      await ada.call(groupApi.removeMember, { params: { id: made.id, userId: ben.id } });

      return made;
    });

    await ada.call(groupApi.create, { body: group });

    await expect(joinGroup(ben, group)).rejects.toThrow('You were removed');
  });
});

it('also holds when only the database is put back, and in a restore after that', async () => {
  const { dataDir } = server.ctx;
  const { folder } = await backUp(server.ctx);
  await ada.call(authApi.signOut, {});
  await ben.call(accountApi.remove, {});

  await server.app.close();
  cpSync(join(folder, DATABASE_FILE), join(dataDir, DATABASE_FILE));
  server = await serverForTest({ dataDir });
  await expect(ada.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });

  await server.app.close();
  await restore(dataDir, folder);
  server = await serverForTest({ dataDir });
  await expect(ada.call(meApi.get, {})).rejects.toMatchObject({ status: 401 });
});
