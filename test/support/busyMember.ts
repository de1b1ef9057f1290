import { randomUUID } from 'node:crypto';

import { blockApi } from '@cengia/core/blocks';
import { checkInApi } from '@cengia/core/checkins';
import { conditionApi } from '@cengia/core/conditions';
import { correctionApi } from '@cengia/core/corrections';
import { favouriteApi } from '@cengia/core/favourites';
import { groupApi } from '@cengia/core/groups';
import { lineOfferApi } from '@cengia/core/lineOffers';
import { listApi, listItemApi } from '@cengia/core/lists';
import { moderationApi } from '@cengia/core/moderation';
import { outingApi } from '@cengia/core/outings';
import { photoApi } from '@cengia/core/photos';
import type { TargetKey } from '@cengia/core/reports';
import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';

import { aConditionReport } from './conditions';
import { aCorrection } from './corrections';
import { aCheckIn, TRIDENTINA } from './factories';
import { joinGroup, startGroup } from './groups';
import { beginImport } from './imports';
import { aLineOffer } from './lineOffers';
import { joinOuting, planOuting } from './outings';
import { addOwnRoute, climbOwnRoute } from './ownRoutes';
import { photosProcessed, sharePhoto } from './photos';
import { aReview, aTip, reportBy } from './posts';
import type { TestMember, TestServer } from './testServer';

/** Sends an `Idempotency-Key` with each call, as a phone does. */
function withKeys(member: TestMember): TestMember {
  return {
    ...member,
    call: (endpoint, input, options) =>
      member.call(endpoint, input, {
        ...options,
        headers: { ...options?.headers, 'Idempotency-Key': randomUUID() },
      }),
  };
}

async function reportAndHide(moderator: TestMember, target: TargetKey): Promise<void> {
  await reportBy([moderator], target);
  await moderator.call(moderationApi.decide, { body: { ...target, action: 'hide' } });
}

async function climbAndPlan({ call, name }: TestMember, moderator: TestMember): Promise<string[]> {
  const routeId = TRIDENTINA.id;
  const checkIn = aCheckIn({ note: name, rating: 5, conditions: ['dry'] });
  const list = { id: randomUUID(), name, note: name };

  await call(checkInApi.create, { body: checkIn });
  await beginImport({ call }, { name });
  await climbOwnRoute({ call }, await addOwnRoute({ call }, { name }), { partners: [name] });
  const conditions = await call(conditionApi.create, { body: aConditionReport() });
  await call(correctionApi.create, { body: { ...aCorrection(), note: name } });
  await call(lineOfferApi.create, { body: aLineOffer() });
  await call(favouriteApi.add, { body: { routeId } });
  await call(listApi.create, { body: list });
  await call(listItemApi.add, { params: list, body: { routeId, note: name } });
  await call(listApi.edit, { params: list, body: { shared: true } });

  await reportAndHide(moderator, { targetType: 'conditions', targetId: checkIn.id });
  await reportAndHide(moderator, { targetType: 'conditions', targetId: conditions.id });
  await reportAndHide(moderator, { targetType: 'list', targetId: list.id });

  return [checkIn.id, conditions.id, list.id];
}

async function postAndReport(member: TestMember, moderator: TestMember): Promise<void> {
  const text = `Written by ${member.name}`;
  const review = await member.call(reviewApi.create, { body: aReview({ text }) });
  const tip = await member.call(tipApi.create, { body: aTip({ text }) });
  const otherTip = await moderator.call(tipApi.create, { body: aTip() });

  const { id } = await member.call(conditionApi.create, { body: aConditionReport() });
  await moderator.call(conditionApi.hide, { body: { id, source: 'conditionReport' } });

  await reportBy([member], { targetType: 'tip', targetId: otherTip.id }, text);
  await reportBy([moderator], { targetType: 'tip', targetId: tip.id });
  await reportAndHide(moderator, { targetType: 'review', targetId: review.id });
}

async function swapLikes(
  server: TestServer,
  member: TestMember,
  other: TestMember,
): Promise<string[]> {
  const photo = await sharePhoto(member);
  const otherPhoto = await sharePhoto(other);
  await photosProcessed(server);

  await member.call(photoApi.setLike, { params: otherPhoto, body: { liked: true } });
  await other.call(photoApi.setLike, { params: photo, body: { liked: true } });

  return [photo.mediaId];
}

async function goOnOutings(member: TestMember, other: TestMember): Promise<void> {
  const answer = { answer: 'going', note: member.name } as const;

  await joinOuting(other, await planOuting(member, { meetingPlace: member.name }));

  const { id } = await joinOuting(member, await planOuting(other));
  await member.call(outingApi.answer, { params: { id }, body: answer });
  await member.call(outingApi.tickKit, { params: { id, item: 'helmet' }, body: { packed: true } });

  const theirs = await joinOuting(member, await planOuting(other));
  await other.call(outingApi.removeMember, { params: { id: theirs.id, userId: member.id } });
}

async function meetAndFallOut(member: TestMember, other: TestMember): Promise<void> {
  await startGroup(member, member.name);

  const { id } = await joinGroup(other, await startGroup(member));
  const params = { id, routeId: TRIDENTINA.id };
  await other.call(listItemApi.add, { params, body: params });
  await member.call(listItemApi.setOwnNote, { params, body: { note: member.name } });

  const theirs = await joinGroup(member, await startGroup(other));
  await other.call(groupApi.removeMember, { params: { id: theirs.id, userId: member.id } });

  await member.call(blockApi.create, { body: { blockedId: other.id } });
  await other.call(blockApi.create, { body: { blockedId: member.id } });
}

/**
 * Takes a member through every feature, with their name in all that they type. Gives the strings
 * that would betray them. A feature that stores something of a member adds its step here.
 */
export async function doEverything(server: TestServer, name: string): Promise<string[]> {
  const member = withKeys(server.member(name));
  const other = withKeys(server.member('Moderator', 'moderator'));

  const ids = [...(await climbAndPlan(member, other)), ...(await swapLikes(server, member, other))];
  await postAndReport(member, other);
  await goOnOutings(member, withKeys(server.member('Companion')));
  await meetAndFallOut(member, other);
  await reportAndHide(other, { targetType: 'profile', targetId: member.id });

  return [member.id, name, name.toLowerCase(), ...ids];
}
