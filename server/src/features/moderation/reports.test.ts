import { accountApi } from '@cengia/core/account';
import { moderationApi, type ReportedItem } from '@cengia/core/moderation';
import { photoApi } from '@cengia/core/photos';
import type { TargetKey } from '@cengia/core/reports';
import { reviewApi } from '@cengia/core/reviews';
import { syncApi } from '@cengia/core/sync';
import { tipApi } from '@cengia/core/tips';
import { beforeEach, describe, expect, it } from 'vitest';

import { TRIDENTINA } from '../../../../test/support/factories';
import { photosProcessed, sharePhoto } from '../../../../test/support/photos';
import { aReview, aTip, reportBy, reputationOf } from '../../../../test/support/posts';
import { serverForTest } from '../../../../test/support/serverForTest';
import type { TestMember, TestServer } from '../../../../test/support/testServer';
import { notices } from '../../tables/inbox';
import { reports } from '../../tables/reports';
import { reviews } from '../../tables/reviews';

let server: TestServer;
let author: TestMember;
let moderator: TestMember;
let reporters: TestMember[];
let review: TargetKey;

beforeEach(async () => {
  server = await serverForTest();
  author = server.member('Ada');
  moderator = server.member('Mo', 'moderator');
  reporters = ['Bea', 'Cleo', 'Dino'].map((name) => server.member(name));

  const { id } = await author.call(reviewApi.create, { body: aReview() });
  review = { targetType: 'review', targetId: id };
});

async function queue(): Promise<ReportedItem[]> {
  return (await moderator.call(moderationApi.queue, { query: {} })).items;
}

/** Whether the review is listed, votes and has its points: all three or none. */
async function expectReview(status: 'visible' | 'hidden'): Promise<void> {
  const { items, votes } = await server.guest(reviewApi.ofRoute, { params: TRIDENTINA, query: {} });
  const standing = [items.length, votes.length, await reputationOf(author)];

  expect(standing).toEqual(status === 'visible' ? [1, 1, 5] : [0, 0, 0]);
}

async function deleteAccounts(members: TestMember[]): Promise<void> {
  for (const member of members) await member.call(accountApi.remove, {});
}

describe('reporting', () => {
  it('hides a review at the third distinct reporter, and tells its author once', async () => {
    const firstTwo = reporters.slice(0, 2);
    await reportBy([...firstTwo, ...firstTwo], review);
    await expectReview('visible');

    await reportBy([...reporters, server.member('Elia')], review);
    await expectReview('hidden');

    const { items } = await author.call(syncApi.pull, { query: {} });
    expect(items.find(({ type }) => type === 'review')?.record).toMatchObject({ status: 'hidden' });
    expect(server.ctx.db.select().from(notices).all()).toMatchObject([
      {
        userId: author.id,
        news: { kind: 'content_hidden', targetType: 'review', routeId: TRIDENTINA.id },
      },
    ]);
  });

  it("refuses one's own post, and one that does not exist", async () => {
    await expect(reportBy([author], review)).rejects.toMatchObject({ code: 'own_content' });
    await expect(reportBy(reporters, { ...review, targetType: 'tip' })).rejects.toThrow(
      'Not found',
    );
  });

  it('keeps a review hidden and in the queue when it is edited', async () => {
    await reportBy(reporters, review);
    await author.call(reviewApi.create, { body: aReview({ text: 'Quite other words.' }) });

    await expectReview('hidden');
    expect(await queue()).toMatchObject([
      { content: { text: 'Quite other words.' }, hidden: true },
    ]);
  });

  it('brings a review back hidden, and into the queue, when it is deleted and posted again', async () => {
    await reportBy(reporters, review);
    await author.call(reviewApi.remove, { params: TRIDENTINA });
    expect(await queue()).toEqual([]);

    await author.call(reviewApi.create, { body: aReview() });
    await expectReview('hidden');
    expect(await queue()).toMatchObject([{ reportCount: 3 }]);
  });

  it('hides a photo and takes its points, and drops its reports when it is deleted', async () => {
    const photo = await sharePhoto(author);
    await photosProcessed(server);
    await reportBy(reporters, { targetType: 'photo', targetId: photo.id });

    expect(await reputationOf(author)).toBe(5);
    expect(await queue()).toMatchObject([{ content: { mediaId: photo.mediaId }, hidden: true }]);

    await author.call(photoApi.remove, { params: photo });
    expect(server.ctx.db.select().from(reports).all()).toEqual([]);
  });
});

describe('moderating', () => {
  it('shows an item once, with its reasons and without its reporters', async () => {
    await reportBy(reporters.slice(0, 1), review, 'Copied from a guidebook');
    await reportBy(reporters, review, 'spam');

    expect(await queue()).toEqual([
      {
        ...review,
        routeId: TRIDENTINA.id,
        author: { id: author.id, displayName: 'Ada', avatarUrl: null },
        content: { type: 'review', rating: 4, text: aReview().text },
        hidden: true,
        reasons: [
          { reason: 'spam', count: 2 },
          { reason: 'Copied from a guidebook', count: 1 },
        ],
        reportCount: 3,
        firstReportedAt: expect.any(String),
      },
    ]);
  });

  it('restores item and points on Dismiss, and hears its reporters again only on new words', async () => {
    await reportBy(reporters, review);
    await moderator.call(moderationApi.decide, { body: { ...review, action: 'dismiss' } });
    await reportBy(reporters, review);

    await expectReview('visible');
    expect(await queue()).toEqual([]);
    expect(server.ctx.db.select().from(notices).all()).toEqual([]);

    await author.call(reviewApi.edit, { params: TRIDENTINA, body: { text: 'Buy my ropes here.' } });
    await reportBy(reporters, review);
    await expectReview('hidden');
  });

  it('does not undo a Hide from a queue that was read before it', async () => {
    await reportBy(reporters, review);
    await moderator.call(moderationApi.decide, { body: { ...review, action: 'hide' } });

    const late = moderator.call(moderationApi.decide, {
      body: { ...review, action: 'dismiss', onlyIfOpen: true },
    });

    await expect(late).rejects.toMatchObject({ code: 'already_decided' });
    await expectReview('hidden');
  });

  it('hides an item after one report, and is not asked again by a late one', async () => {
    await reportBy(reporters.slice(0, 1), review);
    await moderator.call(moderationApi.decide, { body: { ...review, action: 'hide' } });
    await reportBy(reporters, review);

    await expectReview('hidden');
    expect(await queue()).toEqual([]);
  });

  it('pages the queue with the longest waiting first', async () => {
    const tips = Array.from({ length: 23 }, () => aTip());

    for (const [index, body] of tips.entries()) {
      server.setTime(`2025-07-01T08:${10 + index}:00Z`);
      await server.member(`Author ${index}`).call(tipApi.create, { body });
      await reportBy(reporters.slice(0, 2), { targetType: 'tip', targetId: body.id });
    }

    const first = await moderator.call(moderationApi.queue, { query: {} });
    const last = await moderator.call(moderationApi.queue, { query: { cursor: first.next ?? '' } });

    expect([...first.items, ...last.items]).toMatchObject(tips.map(({ id }) => ({ targetId: id })));
    expect(last.next).toBeNull();
  });
});

describe('deleting an account', () => {
  it('keeps a hidden item in the queue while a reporter remains, and then restores it', async () => {
    await reportBy(reporters, review);

    await deleteAccounts(reporters.slice(0, 2));
    expect(await queue()).toMatchObject([{ hidden: true, reportCount: 1 }]);

    await deleteAccounts(reporters.slice(2));
    await expectReview('visible');
  });

  it("does not undo a moderator's Hide", async () => {
    await reportBy(reporters, review);
    await moderator.call(moderationApi.decide, { body: { ...review, action: 'hide' } });

    await deleteAccounts(reporters);
    await expectReview('hidden');
  });

  it("leaves nothing of an author's hidden and deleted review, or of its reports", async () => {
    await reportBy(reporters, review);
    await author.call(reviewApi.remove, { params: TRIDENTINA });

    await deleteAccounts([author]);
    expect(server.ctx.db.select().from(reviews).all()).toEqual([]);
    expect(server.ctx.db.select().from(reports).all()).toEqual([]);
  });
});
