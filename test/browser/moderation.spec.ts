import { reviewApi } from '@cengia/core/reviews';
import { tipApi } from '@cengia/core/tips';

import { aReview, aTip, reportBy, reputationOf } from '../support/posts';
import { expect, test } from './support/fixtures';

test('a moderator restores a hidden review, hides a tip and undoes that', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  const reporters = ['Bea', 'Cleo', 'Dino'].map((name) => server.member(name));
  const review = await ada.call(reviewApi.create, { body: aReview() });
  const tip = await ada.call(tipApi.create, { body: aTip() });
  await reportBy(reporters, { targetType: 'review', targetId: review.id });
  await reportBy(reporters.slice(0, 1), { targetType: 'tip', targetId: tip.id }, 'Out of date');

  server.member('Greta', 'moderator');
  await phone.signIn('Greta', '/moderation');
  await expect(phone.text(review.text)).toBeVisible();
  await expect(phone.text('Spam × 3')).toBeVisible();
  await expect(phone.text('Out of date')).toBeVisible();

  await phone.setOffline(true);
  await expect(phone.text('This needs a connection')).toBeVisible();
  await phone.setOffline(false);

  await phone.button('Dismiss').first().click();
  await expect(phone.text(review.text)).toBeHidden();
  await expect.poll(() => reputationOf(ada)).toBe(7);

  await phone.button('Hide').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Hide' }).click();
  await expect(phone.text('No open reports')).toBeVisible();
  await expect.poll(() => reputationOf(ada)).toBe(5);

  await phone.tab('Hidden').click();
  await phone.button('Show again').click();
  await expect(phone.text('Nothing is hidden')).toBeVisible();
  await expect.poll(() => reputationOf(ada)).toBe(7);
});
