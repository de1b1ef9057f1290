import { checkInApi } from '@cengia/core/checkins';

import { aCheckIn, TRIDENTINA } from '../support/factories';
import { expectAccessible } from './support/axe';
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
  await expectAccessible(phone, 'crash');

  await phone.button('Open the map').click();
  await phone.tab('Profile').click();
  await expect(page.getByRole('heading', { name: 'Ada' })).toBeVisible();
});

/** The browser's SQLite keeps each database behind a page that holds its name. */
async function damageMemberDatabase(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite');

  for await (const name of pool.keys()) {
    const handle = await pool.getFileHandle(name);
    const label = await (await handle.getFile()).slice(0, 512).text();
    if (!label.includes('member-')) continue;

    const file = await handle.createWritable({ keepExistingData: true });
    await file.write({ type: 'write', position: 4096, data: 'damage'.repeat(100) });
    await file.close();
  }
}

test('a damaged database can be reset, and signing in refills it', async ({ page, server }) => {
  const phone = new Phone(page, server);
  await server.member('Ada').call(checkInApi.create, { body: aCheckIn() });
  await phone.signIn('Ada');

  // On a page without the app, once that has let go of its files.
  await page.goto(`${server.appUrl}/basemap/style.json`);
  await expect(() => page.evaluate(damageMemberDatabase)).toPass();

  await phone.launch('/profile');
  await phone.button('Retry').click();
  await expect(phone.text('Data on this phone is damaged')).toBeVisible();
  await expectAccessible(phone, 'damaged data');

  await phone.button('Reset the damaged data').click();
  await phone.tab('Profile').click();
  await phone.chooseAccount('Ada');
  await expect(phone.figure('Routes')).toHaveText('Routes1');
});
