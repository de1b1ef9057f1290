import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';

import { TRIDENTINA } from '../support/factories';
import { aReview, aTip, reputationOf } from '../support/posts';
import { NOON } from './support/clock';
import { expect, test } from './support/fixtures';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}`;

test('a guest signs in to write a review, then edits and deletes it', async ({ phone, server }) => {
  const ada = server.member('Ada');
  await server.member('Bea').call(reviewApi.create, { body: aReview({ rating: 4 }) });
  const words = 'Steep, <b>long</b> and worth it';

  await phone.page.clock.setSystemTime(NOON);
  await phone.open(ROUTE_PAGE);
  await phone.tab('Reviews').click();
  await phone.button('Write a review').click();
  await phone.chooseAccount('Ada');

  await phone.button('Post review').click();
  // Only now, since the stand-in for Google goes by the real clock.
  server.setTime(NOON);
  await expect(phone.text('Choose from 1 to 5 stars')).toBeVisible();
  await expect(phone.text('Use at least 10 characters')).toBeVisible();

  await phone.page.getByRole('radio', { name: '5 stars' }).click();
  await phone.page.getByLabel('Your review').fill(words);
  await phone.button('Close').click();
  await phone.button('Keep editing').click();
  await phone.button('Post review').click();
  await expect(phone.page.getByLabel('Rated 4.5 out of 5, 2 ratings')).toBeVisible();
  await expect(phone.text(words)).toBeVisible();

  await phone.button('Edit your review').click();
  await phone.page.getByRole('radio', { name: '2 stars' }).click();
  await phone.button('Save').click();
  await expect(phone.text('Today · edited')).toBeVisible();
  await expect.poll(() => reputationOf(ada)).toBe(5);

  await phone.button('Edit your review').click();
  await phone.button('Delete review').click();
  await phone.button('Delete').click();
  await expect(phone.page.getByLabel('Rated 4.0 out of 5, 1 rating')).toBeVisible();
  await expect.poll(() => reputationOf(ada)).toBe(0);
});

test('a tip written and changed with no signal shows at once, and arrives once', async ({
  phone,
  server,
}) => {
  const field = phone.page.getByRole('textbox', { name: 'Your tip' });
  await phone.signIn('Ada', ROUTE_PAGE);
  await phone.setOffline(true);

  await phone.tab('Tips').click();
  await phone.button('Add a tip').click();
  await field.fill('Bring water');
  await phone.button('Post tip').click();
  await phone.button('Edit your tip').click();
  await field.fill('Bring more water');
  await phone.button('Save').click();

  await expect(phone.text('Waiting to send')).toBeVisible();
  await expect(phone.text('Bring more water')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.text('Waiting to send')).toBeHidden();

  const { items } = await server.guest(tipApi.ofRoute, { params: TRIDENTINA, query: {} });
  expect(items).toMatchObject([{ text: 'Bring more water', author: { displayName: 'Ada' } }]);
});

test("a blocked member's tip goes, and is back once they are unblocked", async ({
  phone,
  server,
}) => {
  const tip = await server.member('Bea').call(tipApi.create, { body: aTip() });
  await phone.signIn('Ada', ROUTE_PAGE);
  await phone.tab('Tips').click();

  await phone.button('Report or block Bea').click();
  await phone.button(/^Block this member/).click();
  await phone.button('Block').click();
  await expect(phone.text('No tips yet')).toBeVisible();

  await phone.follow('/blocked');
  await phone.button('Unblock Bea').click();
  await expect(phone.text('You have blocked no one')).toBeVisible();

  await phone.follow(`${ROUTE_PAGE}?tab=tips`);
  await expect(phone.text(tip.text)).toBeVisible();
});
