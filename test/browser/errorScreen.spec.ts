import { TRIDENTINA } from '../support/factories';
import { expect, test } from './support/fixtures';
import { Phone } from './support/phone';

// These phones are not watched for logged errors: the tests bring them about.

test('a launch that fails can be tried again', async ({ page, server }) => {
  const phone = new Phone(page, server);

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;

    Storage.prototype.getItem = function failOnce(key) {
      if (!key.startsWith('keychain.')) return getItem.call(this, key);

      Storage.prototype.getItem = getItem;
      throw new Error('The keychain is not available');
    };
  });

  await page.goto(server.appUrl);
  await expect(phone.text('Error: The keychain is not available')).toBeVisible();

  await phone.button('Retry').click();
  await expect(phone.button('Skip').or(phone.tab('Map'))).toBeVisible();
});

test('a screen that keeps crashing can be left for the map', async ({ page, server }) => {
  const phone = new Phone(page, server);
  await phone.signIn('Ada');

  // The check-in form is the first to need an id.
  await page.addInitScript(() => {
    crypto.randomUUID = () => {
      throw new Error('No randomness');
    };
  });

  await page.goto(`${server.appUrl}/route/${TRIDENTINA.id}/check-in`);
  await expect(phone.text('Something went wrong')).toBeVisible();

  await phone.button('Open the map').click();
  await phone.tab('Profile').click();
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
});
