import { checkInApi } from '@cengia/core/checkins';
import { reviewApi } from '@cengia/core/reviews';

import { aCheckIn, TRIDENTINA } from '../support/factories';
import { makeList } from '../support/lists';
import { aReview } from '../support/posts';
import { expect, test } from './support/fixtures';

const PULL = /\/sync\?/;

test('a new phone whose first pull fails calls nothing empty, and overwrites nothing', async ({
  phone,
  server,
}) => {
  const ada = server.member('Ada');
  const notHere = phone.text('Your data is not on this phone yet');
  await ada.call(checkInApi.create, { body: aCheckIn() });
  const review = await ada.call(reviewApi.create, { body: aReview() });

  await phone.page.route(PULL, (route) => route.abort());
  await phone.open('/profile');
  await phone.chooseAccount('Ada');
  await expect(notHere).toBeVisible();

  await phone.button('Settings').click();
  await expect(notHere).toHaveCount(2);
  await expect(phone.button(/as (CSV|ZIP)/)).toHaveCount(0);

  await phone.follow(`/route/${review.routeId}/review`);
  await expect(notHere).toBeVisible();
  await phone.setOffline(true);
  await expect(phone.button('Retry')).toBeHidden();
  await phone.page.unroute(PULL);
  await phone.setOffline(false);
  await expect(phone.page.getByRole('textbox')).toHaveValue(review.text);
});

test("the map forgets a member's private list when they sign out", async ({ phone, server }) => {
  await makeList(server.member('Ada'), 'Secret plans', [TRIDENTINA.id]);
  await phone.signIn('Ada');
  await phone.tab('Lists').click();
  await phone.button(/Secret plans/).click();
  await phone.button('Show on map').click();
  await expect(phone.tab('Map')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.text(/Secret plans/)).toBeVisible();

  await phone.tab('Profile').click();
  await phone.button('Settings').click();
  await phone.button('Sign out').click();
  await expect(phone.text('Sign out?')).toBeVisible();
  await phone.button('Sign out').last().click();

  await phone.expectToast('You are signed out');
  await expect(phone.tab('Map')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.page.getByText('Secret plans')).toHaveCount(0);
});
