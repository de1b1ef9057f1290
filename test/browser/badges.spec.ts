import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';

test('a first climb with no signal is celebrated at once, and only once', async ({ phone }) => {
  await phone.signIn('Ada', `/route/${TRIDENTINA.id}`);
  await phone.setOffline(true);

  await phone.button('Check in').click();
  await phone.button('Save check-in').click();
  await phone.button(/^New badge First Via Ferrata/i).click();
  await expect(phone.text('New badge')).toBeHidden();

  await phone.setOffline(false);
  await phone.open('/profile');
  await phone.button('First Via Ferrata: earned').click();
  await expect(phone.text(/^Earned on /)).toBeVisible();
  expect(await phone.page.getByText('New badge').count()).toBe(0);
});
