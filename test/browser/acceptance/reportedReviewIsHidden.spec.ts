import { reviewApi } from '@cengia/core/reviews';

import { TRIDENTINA } from '../../support/factories';
import { aReview, reportBy, reputationOf } from '../../support/posts';
import { expect, test } from '../support/fixtures';

test('a review that three members report is hidden, and costs its author 5 points', async ({
  phone,
  newPhone,
  server,
}) => {
  const ada = server.member('Ada');
  const review = await ada.call(reviewApi.create, { body: aReview() });
  const firstTwo = [server.member('Bea'), server.member('Cleo')];
  await reportBy(firstTwo, { targetType: 'review', targetId: review.id });

  await phone.signIn('Dino', `/route/${TRIDENTINA.id}`);
  await phone.tab('Reviews').click();
  await expect(phone.text(review.text)).toBeVisible();
  await expect.poll(() => reputationOf(ada)).toBe(5);

  await phone.button('Report or block Ada').click();
  await phone.page.getByRole('radio', { name: 'Spam' }).click();
  await phone.button('Report').click();
  await expect(phone.text('No reviews yet')).toBeVisible();

  const adasPhone = await newPhone();
  await adasPhone.signIn('Ada');
  await expect(adasPhone.text('0 reputation')).toBeVisible();

  await adasPhone.follow(`/route/${TRIDENTINA.id}`);
  await adasPhone.tab('Reviews').click();
  await expect(adasPhone.text('Hidden after reports. Others cannot see it.')).toBeVisible();
});
